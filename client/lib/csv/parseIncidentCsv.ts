import { runTaskSync } from "@/lib/batches";

import { CsvFileError } from "./import/CsvFileError";
import { parseTable } from "./import/parseTable";
import { readTable } from "./import/readTable";
import { surveyTable } from "./import/surveyTable";
import type { FileErrorReason, ParseOptions, RowError, TableParseResult } from "./import/types";

export interface FileError {
  lineNumber: null;
  reason: FileErrorReason;
  message: string;
}

export interface ParseResult extends Omit<TableParseResult, "errors"> {
  /** The rows that cannot be read, or the one reason why the file cannot. */
  errors: (RowError | FileError)[];
}

/**
 * Parses a whole file synchronously. An ambiguous file yields `questions` and no `rows`; pass each
 * answer in the option that the question's `kind` names. The import screen runs the same three
 * tasks in time slices.
 */
export function parseIncidentCsv(bytes: Uint8Array, options: ParseOptions): ParseResult {
  try {
    const detectedTable = runTaskSync(readTable(bytes));
    const table = { ...detectedTable, fields: options.fields ?? detectedTable.fields };
    const survey = runTaskSync(surveyTable(table, options.region));
    return runTaskSync(parseTable(table, survey, options));
  } catch (error) {
    if (error instanceof CsvFileError) {
      return {
        rows: [],
        errors: [{ lineNumber: null, reason: error.reason, message: error.message }],
        questions: [],
      };
    }
    throw error;
  }
}
