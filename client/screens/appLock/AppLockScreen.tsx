import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function AppLockScreen(): ReactElement {
  return <Screen title="AppLock">{null}</Screen>;
}
