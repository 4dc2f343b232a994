import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function HelpPageScreen(): ReactElement {
  return <Screen title="HelpPage">{null}</Screen>;
}
