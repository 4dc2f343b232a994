import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function IncidentEditorScreen(): ReactElement {
  return <Screen title="IncidentEditor">{null}</Screen>;
}
