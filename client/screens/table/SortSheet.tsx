import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import type { IncidentSortColumn } from "@/types/incidentQuery";

import { TABLE_COLUMNS } from "./tableLayout";

interface SortSheetProps {
  selectedColumn: IncidentSortColumn;
  onChange: (column: IncidentSortColumn) => void;
  onClose: () => void;
}

export function SortSheet({ selectedColumn, onChange, onClose }: SortSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectColumn(column: IncidentSortColumn): void {
    onClose();
    if (column !== selectedColumn) {
      onChange(column);
    }
  }

  return (
    <Sheet title={t("table.sortBar.title")} onClose={onClose}>
      {TABLE_COLUMNS.map((column) => (
        <ListRow
          key={column}
          title={t(`table.sortBar.${column}.name`)}
          isSelected={column === selectedColumn}
          onPress={() => selectColumn(column)}
        />
      ))}
    </Sheet>
  );
}
