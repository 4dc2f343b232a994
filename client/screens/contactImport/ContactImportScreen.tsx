import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function ContactImportScreen(): ReactElement {
  return <Screen title="ContactImport">{null}</Screen>;
}
