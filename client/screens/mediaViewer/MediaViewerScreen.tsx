import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function MediaViewerScreen(): ReactElement {
  return <Screen title="MediaViewer">{null}</Screen>;
}
