import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function RegionScreen(): ReactElement {
  return <Screen title="Region">{null}</Screen>;
}
