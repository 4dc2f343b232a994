import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function IncidentListScreen(): ReactElement {
  return <Screen title="IncidentList">{null}</Screen>;
}
