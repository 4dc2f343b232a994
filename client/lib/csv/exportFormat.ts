import Papa from "papaparse";

import { truncateText } from "@/lib/text";

export const INCIDENT_HEADERS = [
  "individual",
  "date",
  "time",
  "duration",
  "severity",
  "location",
  "behaviours",
  "precipitators",
  "responses",
  "mitigators",
  "resolution",
  "gluten",
  "casein",
  "medications",
  "note excerpt",
];

export const DAY_HEADERS = [
  "individual",
  "date",
  "logged",
  "incidents",
  "highest severity",
  "gluten",
  "casein",
  "sleep",
  "medications",
  "changes",
];

const MAX_EXCERPT_LENGTH = 200;
const RECORD_SEPARATOR = "\r\n";
// Excel reads a file without a byte-order mark in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/g;
// Text that already starts with a guard gets another, so that removing one restores it.
const FORMULA_START = /^'*[=+\-@]/;

/** Null is an unknown value. */
export type ExportCell = string | number | null;

function flattenText(text: string): string {
  return text.replace(LINE_BREAKS, " ").trim();
}

export function createExcerpt(noteText: string): string {
  return truncateText(flattenText(noteText), MAX_EXCERPT_LENGTH).trimEnd();
}

export function joinValues(values: string[]): string {
  return values.map((value) => value.replace(/;/g, ",")).join("; ");
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Serializes each row as one line. */
export function serializeRows(rows: ExportCell[][]): string {
  return Papa.unparse(
    rows.map((row) => row.map((cell) => (typeof cell === "string" ? flattenText(cell) : cell))),
    { newline: RECORD_SEPARATOR, escapeFormulae: FORMULA_START },
  );
}

/** `chunks` are results of `serializeRows`. */
export function assembleFile(headers: string[], chunks: string[]): string {
  return (
    BYTE_ORDER_MARK + [serializeRows([headers]), ...chunks].filter(Boolean).join(RECORD_SEPARATOR)
  );
}
