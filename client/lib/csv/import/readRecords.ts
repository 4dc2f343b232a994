import Papa from "papaparse";

import { CsvFileError } from "./CsvFileError";
import type { CsvRecord } from "./types";

// In UTF-16 code units. A row must fit into one window.
const WINDOW_LENGTH = 200_000;
const MAX_QUOTE_ERROR_COUNT = 200;
const NON_BREAKING_SPACES = /[\u00A0\u2007\u2009\u202F]/g;
const INVISIBLE_CHARACTERS = /[\x1A\u200B\u200E\u200F\u2060]/g;

interface SourceRecord extends CsvRecord {
  /** When true, `cells` holds only the unparsed line. */
  hasQuoteError: boolean;
  /** Fraction of the text that precedes the record. */
  fraction: number;
}

interface WindowRow {
  cells: string[];
  sourceText: string;
  hasQuoteError: boolean;
}

function cleanCell(cell: string): string {
  return cell && cell.replace(NON_BREAKING_SPACES, " ").replace(INVISIBLE_CHARACTERS, "").trim();
}

/** Ends a row with a quote error at its first line, so that it cannot absorb the following rows. */
function parseWindow(windowText: string, delimiter: string, isLastWindow: boolean): WindowRow[] {
  const rows: WindowRow[] = [];
  let rowOffset = 0;
  Papa.parse<string[]>(windowText, {
    delimiter,
    newline: "\n",
    fastMode: false,
    step: ({ data, errors, meta: { cursor } }, parser) => {
      const sourceText = windowText.slice(rowOffset, cursor);
      const isTruncated = !isLastWindow && cursor >= windowText.length;
      if (errors.length > 0 && (!isTruncated || rowOffset === 0)) {
        const [line = ""] = sourceText.split("\n", 1);
        rows.push({ cells: [line], sourceText: `${line}\n`, hasQuoteError: true });
        parser.abort();
      } else if (!isTruncated) {
        rows.push({ cells: data, sourceText, hasQuoteError: false });
        rowOffset = cursor;
      }
    },
  });
  return rows;
}

// Excel writes every formatted row, so a million empty ones can follow the data.
function removeTrailingEmptyCells(text: string, delimiter: string): string {
  const emptyCharacters = `${delimiter} \n`;
  let length = text.length;
  while (length > 0 && emptyCharacters.includes(text.charAt(length - 1))) {
    length -= 1;
  }
  return text.slice(0, length);
}

// papaparse recognizes an opening quote only as the first character of a cell.
function removeQuotePadding(text: string, delimiter: string): string {
  return text.replace(new RegExp(`(^|[${delimiter}\\n])[ \\u00A0]+"(?!"[^"])`, "g"), '$1"');
}

/** Lazily yields the rows of `fileText` that are not empty. */
export function* readRecords(fileText: string, delimiter: string): Generator<SourceRecord, void> {
  const text = removeQuotePadding(removeTrailingEmptyCells(fileText, delimiter), delimiter);
  let offset = 0;
  let lineNumber = 1;
  let quoteErrorCount = 0;

  while (offset < text.length) {
    const endOffset = offset + WINDOW_LENGTH;
    const rows = parseWindow(text.slice(offset, endOffset), delimiter, endOffset >= text.length);
    if (rows.length === 0 || quoteErrorCount > MAX_QUOTE_ERROR_COUNT) {
      throw new CsvFileError("malformed", `text is not valid CSV at lineNumber ${lineNumber}`);
    }
    for (const { cells: rawCells, sourceText, hasQuoteError } of rows) {
      const cells = rawCells.map(cleanCell);
      if (cells.some(Boolean)) {
        yield { lineNumber, cells, hasQuoteError, fraction: offset / text.length };
      }
      offset += sourceText.length;
      lineNumber += sourceText.split("\n").length - 1;
      quoteErrorCount += Number(hasQuoteError);
    }
  }
}
