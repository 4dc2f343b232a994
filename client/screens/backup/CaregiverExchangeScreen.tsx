import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CaregiverExchangeScreen(): ReactElement {
  return <Screen title="CaregiverExchange">{null}</Screen>;
}
