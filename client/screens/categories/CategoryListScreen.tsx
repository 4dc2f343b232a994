import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CategoryListScreen(): ReactElement {
  return <Screen title="CategoryList">{null}</Screen>;
}
