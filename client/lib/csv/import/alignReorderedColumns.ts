import { type BatchedTask, visitItems } from "@/lib/batches";

import type { CsvRecord, CsvTable } from "./types";

/** The index in `cells` of each header, or null unless `cells` holds exactly the headers. */
function findHeaderIndexes(cells: string[], headerKeys: string[]): number[] | null {
  if (!cells.every((cell) => cell === "" || headerKeys.includes(cell.toLowerCase()))) {
    return null;
  }
  const cellKeys = headerKeys.map((_, index) => cells[index]?.toLowerCase() ?? "");
  const indexes: number[] = [];
  for (const headerKey of headerKeys) {
    indexes.push(cellKeys.findIndex((key, index) => key === headerKey && !indexes.includes(index)));
  }
  return indexes.includes(-1) ? null : indexes;
}

/** A sheet pasted below another can repeat the headers in a different order. */
export function* alignReorderedColumns(table: CsvTable): BatchedTask<CsvTable> {
  const headerKeys = table.headers.map((header) => header.toLowerCase());
  const records: CsvRecord[] = [];
  let columnIndexes: number[] | null = null;
  yield* visitItems(table.records, (record) => {
    const { lineNumber, cells } = record;
    const headerIndexes = findHeaderIndexes(cells, headerKeys);
    if (headerIndexes) {
      columnIndexes = headerIndexes;
    } else if (columnIndexes) {
      records.push({ lineNumber, cells: columnIndexes.map((index) => cells[index] ?? "") });
    } else {
      records.push(record);
    }
  });
  const skippedRowCount = table.skippedRowCount + table.records.length - records.length;
  return { ...table, records, skippedRowCount };
}
