import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CsvImportScreen(): ReactElement {
  return <Screen title="CsvImport">{null}</Screen>;
}
