import { normalizeHeader } from "./detectFields";
import type { ColumnField, CsvTable } from "./types";

const LAST_NAME_HEADER = /^((student|client|child|pupil)( s)? )?(last name|family name|surname)$/;
const DAY_PERIOD_HEADER = /^am (or )?pm$/;

/** Appends to the column of `field` the adjacent column whose header matches `suffixHeader`. */
function joinColumns(table: CsvTable, field: ColumnField, suffixHeader: RegExp): CsvTable {
  const { headers, fields, records } = table;
  const fieldIndex = fields.indexOf(field);
  const suffixIndex = [fieldIndex + 1, fieldIndex - 1].find((index) =>
    suffixHeader.test(normalizeHeader(headers[index] ?? "")),
  );
  if (fieldIndex < 0 || suffixIndex === undefined) {
    return table;
  }
  const joinCells = (cells: string[], separator: string): string[] =>
    headers
      .map((_, index) =>
        index === fieldIndex
          ? [cells[index], cells[suffixIndex]].filter(Boolean).join(separator)
          : (cells[index] ?? ""),
      )
      .filter((_, index) => index !== suffixIndex);
  return {
    ...table,
    headers: joinCells(headers, " + "),
    fields: fields.filter((_, index) => index !== suffixIndex),
    records: records.map(({ lineNumber, cells }) => ({ lineNumber, cells: joinCells(cells, " ") })),
  };
}

/** A first name alone can denote two individuals, and a time without its am or pm two times. */
export function joinSplitColumns(table: CsvTable): CsvTable {
  return joinColumns(joinColumns(table, "individual", LAST_NAME_HEADER), "time", DAY_PERIOD_HEADER);
}
