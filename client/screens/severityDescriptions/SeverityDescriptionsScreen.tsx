import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function SeverityDescriptionsScreen(): ReactElement {
  return <Screen title="SeverityDescriptions">{null}</Screen>;
}
