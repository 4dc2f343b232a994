import type { LocalDate, LocalTime } from "@/types/dates";
import type { Category, CategoryKind, IntakeLevel, Severity } from "@/types/entities";
import type { Region } from "@/types/settings";

import type { DateOrder } from "../cells/date";
import type { DurationFormat } from "../cells/duration";
import type { DoseValues } from "../cells/medications";
import type { DayPeriod } from "../cells/time";

export type ColumnField =
  | "individual"
  | "date"
  | "time"
  | "endTime"
  | "duration"
  | "severity"
  | CategoryKind
  | "gluten"
  | "casein"
  | "medications"
  | "note"
  | "ignored";

export type FileErrorReason =
  | "fileTooLarge"
  | "tooManyRows"
  | "workbook"
  | "notUtf8"
  | "noRows"
  | "noDateColumn"
  | "dayExport"
  | "malformed";

type RowErrorReason =
  | "unbalancedQuote"
  | "extraCells"
  | "missingDate"
  | "missingYear"
  | "invalidDate"
  | "invalidTime"
  | "futureStart"
  | "durationOutOfRange"
  | "missingSeverity"
  | "unknownSeverity"
  | "noDetails"
  | "noteTooLong";

export interface RowProblem {
  reason: RowErrorReason;
  /** The text that could not be read. */
  value: string;
}

export interface RowError extends RowProblem {
  /** One-based line of the file on which the row starts. */
  lineNumber: number;
}

export interface CsvRecord {
  lineNumber: number;
  /** Trimmed, and at least one is not empty. */
  cells: string[];
}

export interface CsvTable {
  /** One per column; empty for a column without a header. */
  headers: string[];
  /** The detected field of each column. */
  fields: ColumnField[];
  records: CsvRecord[];
  errors: RowError[];
  /** Title rows, repeated headers and totals. */
  skippedRowCount: number;
  /** True when the file has the distinctive headers of Ebbnote's incident export. */
  isOwnExport: boolean;
}

export interface SeverityValue {
  /** Key in `severityScale`. */
  key: string;
  text: string;
  rowCount: number;
  /** False for text that is neither a number nor a known severity word. */
  isRecognized: boolean;
  suggestion: Severity | null;
}

/** `kind` names the field of `ImportAnswers` that answers the question. */
export type ImportQuestion = { isRequired: boolean } & (
  | {
      kind: "dateOrder";
      example: string;
      choices: { order: DateOrder; date: LocalDate | null }[];
      suggestion: DateOrder;
    }
  | { kind: "dayPeriod"; example: string }
  | { kind: "durationFormat"; example: string }
  | { kind: "severityScale"; values: SeverityValue[] }
  | { kind: "defaultSeverity"; rowCount: number }
);

export interface ImportAnswers {
  dateOrder?: DateOrder;
  /** Applies to times from 1:00 to 6:59 without am, pm or a leading zero. */
  dayPeriod?: DayPeriod;
  /** Applies to durations such as 1:05. */
  durationFormat?: DurationFormat;
  severityScale?: ReadonlyMap<string, Severity>;
  /** Applies to rows without a severity. */
  defaultSeverity?: Severity;
}

export interface ParseOptions extends ImportAnswers {
  region: Region;
  /** Replaces the detected field of each column. */
  fields?: ColumnField[];
  /** Labels that are never split at their commas, in addition to the default ones. */
  categories?: Pick<Category, "kind" | "label">[];
}

export type LabelLists = Record<`${CategoryKind}Labels`, string[]>;

export interface DailyValues {
  gluten: IntakeLevel;
  casein: IntakeLevel;
  medicationDoses: DoseValues[];
}

export interface IncidentCsvRow extends LabelLists, DailyValues {
  lineNumber: number;
  /** Hash of the source cells. */
  checksum: number;
  /** Empty when the row names nobody. */
  individualName: string;
  localDate: LocalDate;
  /** Null when unknown. */
  localTime: LocalTime | null;
  durationMin: number | null;
  severity: Severity;
  note: string;
  /** True when `note` holds a value that did not fit its own field. */
  hasOverflowText: boolean;
}

export interface TableParseResult {
  /** Empty while `questions` is not. */
  rows: IncidentCsvRow[];
  errors: RowError[];
  /** The required questions that have no answer. */
  questions: ImportQuestion[];
}
