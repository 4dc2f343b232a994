import { type BatchedTask, visitItems } from "@/lib/batches";

import { CsvFileError } from "./CsvFileError";
import { parseRecord } from "./parseRecord";
import { createRowContext } from "./rowContext";
import type { TableSurvey } from "./surveyTable";
import type { CsvTable, IncidentCsvRow, ParseOptions, TableParseResult } from "./types";

export function* parseTable(
  table: CsvTable,
  survey: TableSurvey,
  options: ParseOptions,
): BatchedTask<TableParseResult> {
  if (!table.fields.includes("date")) {
    throw new CsvFileError(
      "noDateColumn",
      `fields must include date, received ${table.fields.join(", ")}`,
    );
  }
  const rows: IncidentCsvRow[] = [];
  const errors = [...table.errors];
  const questions = survey.questions.filter(
    ({ kind, isRequired }) => isRequired && options[kind] === undefined,
  );
  if (questions.length > 0) {
    return { rows, errors, questions };
  }

  const context = createRowContext(table, survey, options);
  yield* visitItems(table.records, (record) => {
    const result = parseRecord(record, context);
    if ("reason" in result) {
      errors.push({ lineNumber: record.lineNumber, ...result });
    } else {
      rows.push(result);
    }
  });
  return {
    rows,
    errors: errors.sort((first, second) => first.lineNumber - second.lineNumber),
    questions,
  };
}
