import { matchHeader } from "./detectFields";
import type { CsvRecord, CsvTable } from "./types";

const LABELLED_TEXT = /^([a-z'’ ]{4,30}):(.*)$/i;

/** A row such as "Student: Maya", which names the individual of the rows below it. */
export interface SectionTitle {
  label: string;
  name: string;
  /** Index of the section's first record. */
  recordIndex: number;
}

export function parseSectionTitle(cells: string[], recordIndex: number): SectionTitle | null {
  const [, label, text = ""] = LABELLED_TEXT.exec(cells.find(Boolean) ?? "") ?? [];
  if (label === undefined || matchHeader(label) !== "individual") {
    return null;
  }
  return { label, name: text.trim() || (cells.filter(Boolean)[1] ?? ""), recordIndex };
}

/** Prepends a column of names to a table that has several sections and no such column. */
export function addSectionColumn(table: CsvTable, titles: SectionTitle[]): CsvTable {
  const laterTitle = titles.find(({ recordIndex }) => recordIndex > 0);
  if (!laterTitle || table.fields.includes("individual")) {
    return table;
  }
  const namesByIndex = new Map(titles.map(({ recordIndex, name }) => [recordIndex, name]));
  const records: CsvRecord[] = [];
  let name = "";
  for (const { lineNumber, cells } of table.records) {
    name = namesByIndex.get(records.length) ?? name;
    records.push({ lineNumber, cells: [name, ...cells] });
  }
  return {
    ...table,
    headers: [laterTitle.label, ...table.headers],
    fields: ["individual", ...table.fields],
    records,
  };
}
