import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function NoteEditorScreen(): ReactElement {
  return <Screen title="NoteEditor">{null}</Screen>;
}
