import type { CsvTable } from "./types";

export interface ColumnValue {
  key: string;
  /** The first spelling in the file. */
  text: string;
  rowCount: number;
}

/** The distinct values of a column, in order of appearance. A `columnIndex` of -1 is all empty. */
export function listColumnValues(
  { records }: CsvTable,
  columnIndex: number,
  createKey: (text: string) => string = (text) => text,
): ColumnValue[] {
  const rowCounts = new Map<string, number>();
  for (const { cells } of records) {
    const text = cells[columnIndex] ?? "";
    rowCounts.set(text, (rowCounts.get(text) ?? 0) + 1);
  }
  const values = new Map<string, ColumnValue>();
  rowCounts.forEach((rowCount, text) => {
    const key = createKey(text);
    const value = values.get(key) ?? { key, text, rowCount: 0 };
    value.rowCount += rowCount;
    values.set(key, value);
  });
  return [...values.values()];
}
