import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function InterventionEditorScreen(): ReactElement {
  return <Screen title="InterventionEditor">{null}</Screen>;
}
