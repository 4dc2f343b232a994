import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function FactorDetailScreen(): ReactElement {
  return <Screen title="FactorDetail">{null}</Screen>;
}
