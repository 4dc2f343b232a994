import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function IndividualEditorScreen(): ReactElement {
  return <Screen title="IndividualEditor">{null}</Screen>;
}
