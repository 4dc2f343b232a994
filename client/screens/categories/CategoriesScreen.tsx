import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CategoriesScreen(): ReactElement {
  return <Screen title="Categories">{null}</Screen>;
}
