import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function InterventionsScreen(): ReactElement {
  return <Screen title="Interventions">{null}</Screen>;
}
