import { type BatchedTask, scaleTask } from "@/lib/batches";

import { alignReorderedColumns } from "./alignReorderedColumns";
import { CsvFileError } from "./CsvFileError";
import { decodeFile } from "./decodeFile";
import { detectFields, normalizeHeader } from "./detectFields";
import { detectLayout } from "./detectLayout";
import { joinSplitColumns } from "./joinSplitColumns";
import { MAX_ROW_COUNT } from "./limits";
import { readRecords } from "./readRecords";
import { addSectionColumn, parseSectionTitle, type SectionTitle } from "./sectionTitles";
import type { ColumnField, CsvRecord, CsvTable, RowError } from "./types";
import { isDateCell } from "../cells/date";
import { DAY_HEADERS, removeFormulaGuard } from "../exportFormat";

const TOTALS_LABEL = /^((grand|sub|daily|weekly|monthly)[ -]?)?(totals?|average|sum|count)\b/i;
// Only some of the 15, because senders delete columns such as the note before passing a file on.
const OWN_EXPORT_HEADERS = ["date", "severity", "behaviours", "precipitators", "mitigators"];
const PROGRESS_INTERVAL = 500;

function includesHeaders(headers: string[], expectedHeaders: string[]): boolean {
  const normalizedHeaders = headers.map(normalizeHeader);
  return expectedHeaders.every((header) => normalizedHeaders.includes(header));
}

function isRepeatedHeader(cells: string[], headers: string[]): boolean {
  return cells.every((cell, index) => cell.toLowerCase() === (headers[index] ?? "").toLowerCase());
}

function isTotalsRow(cells: string[]): boolean {
  return TOTALS_LABEL.test(cells.find(Boolean) ?? "") && !cells.some(isDateCell);
}

/** Without a date header, the first column that holds a date is the date column. */
function addDateField(fields: ColumnField[], firstRecord: CsvRecord | undefined): ColumnField[] {
  const dateIndex = fields.includes("date") ? -1 : firstRecord?.cells.findIndex(isDateCell);
  return fields.map((field, index) => (index === dateIndex ? "date" : field));
}

/** Finds the header and the data rows. Throws a `CsvFileError`. */
export function* readTable(bytes: Uint8Array): BatchedTask<CsvTable> {
  const text = decodeFile(bytes);
  yield 0.05;
  const { delimiter, header } = detectLayout(text);
  let headers = header?.cells ?? [];
  if (includesHeaders(headers, DAY_HEADERS)) {
    throw new CsvFileError("dayExport", "headers are those of the per-day export");
  }

  const headerLineNumber = header?.lineNumber ?? 0;
  const records: CsvRecord[] = [];
  const errors: RowError[] = [];
  const titles: SectionTitle[] = [];
  let skippedRowCount = 0;
  for (const { lineNumber, cells, hasQuoteError, fraction } of readRecords(text, delimiter)) {
    if (!header && cells.length > headers.length) {
      headers = cells.map(() => "");
    }
    const extraCell = cells.slice(headers.length).find(Boolean);
    const title = parseSectionTitle(cells, records.length);
    if (title && !cells.some(isDateCell) && !isRepeatedHeader(cells, headers)) {
      titles.push(title);
      skippedRowCount += 1;
    } else if (
      lineNumber <= headerLineNumber ||
      isRepeatedHeader(cells, headers) ||
      isTotalsRow(cells)
    ) {
      skippedRowCount += Number(lineNumber !== headerLineNumber);
    } else if (hasQuoteError) {
      errors.push({ lineNumber, reason: "unbalancedQuote", value: cells.join("") });
    } else if (extraCell !== undefined) {
      errors.push({ lineNumber, reason: "extraCells", value: extraCell });
    } else {
      records.push({ lineNumber, cells: cells.map(removeFormulaGuard) });
    }

    const rowCount = records.length + errors.length;
    if (Math.max(rowCount, skippedRowCount) > MAX_ROW_COUNT) {
      throw new CsvFileError("tooManyRows", `rowCount must be at most ${MAX_ROW_COUNT}`);
    }
    if (rowCount % PROGRESS_INTERVAL === 0) {
      yield 0.1 + 0.8 * fraction;
    }
  }
  if (records.length + errors.length === 0) {
    throw new CsvFileError("noRows", "text has no row below its header");
  }

  const isOwnExport = includesHeaders(headers, OWN_EXPORT_HEADERS);
  const fields = addDateField(detectFields(headers, isOwnExport), records[0]);
  const table = { headers, fields, records, errors, skippedRowCount, isOwnExport };
  const alignedTable = yield* scaleTask(alignReorderedColumns(table), 0.9, 1);
  return addSectionColumn(joinSplitColumns(alignedTable), titles);
}
