import { millisecondsInMinute } from "date-fns/constants";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { DEFAULT_CATEGORIES } from "@/constants/defaultCategories";
import { MAX_FUTURE_START_MIN } from "@/constants/limits";
import { createStartFromInstant, getStartDate, getStartTime } from "@/lib/dates/incidentStart";
import type { CategoryKind, Severity } from "@/types/entities";

import { createIncidentPredicate } from "./createIncidentPredicate";
import { matchHeader } from "./detectFields";
import { memoizeParser } from "./memoizeParser";
import { createSeverityKey, getSuggestedScale } from "./severityQuestions";
import type { TableSurvey } from "./surveyTable";
import type { ColumnField, CsvTable, LabelLists, ParseOptions } from "./types";
import { detectDurationFormat, detectDurationUnit, parseDuration } from "../cells/duration";
import {
  createLabelKey,
  type LabelCell,
  parseExportedLabels,
  parseTypedLabels,
  resolveTick,
} from "../cells/labels";
import { type DoseValues, parseMedications } from "../cells/medications";
import type { DayPeriod } from "../cells/time";

const EASTERNMOST_OFFSET_MIN = 14 * 60;

/** The table's columns, the user's answers and the cell parsers that follow from both. */
export interface RowContext extends Omit<TableSurvey, "questions"> {
  fields: ColumnField[];
  /** Per column, the text that introduces its value in a note. */
  notePrefixes: string[];
  labelColumns: {
    kind: CategoryKind;
    fieldName: keyof LabelLists;
    columnIndex: number;
    parseLabels: (cell: string) => LabelCell;
  }[];
  dayPeriod: DayPeriod | undefined;
  /** Formatted `YYYY-MM-DD HH:mm`. */
  latestStart: string;
  isIncident: (cells: string[]) => boolean;
  parseDuration: (cell: string) => number | null;
  parseMedications: (cell: string) => DoseValues[] | null;
  parseSeverity: (cell: string) => Severity | null;
}

function listLabelColumns(
  { headers, fields, isOwnExport }: CsvTable,
  { categories = [] }: ParseOptions,
): RowContext["labelColumns"] {
  const knownKeys = new Set([
    ...CATEGORY_KINDS.flatMap((kind) =>
      DEFAULT_CATEGORIES[kind].map(([label]) => createLabelKey(kind, label)),
    ),
    ...categories.map(({ kind, label }) => createLabelKey(kind, label)),
  ]);
  return fields.flatMap((field, columnIndex) =>
    CATEGORY_KINDS.filter((kind) => kind === field).map((kind) => ({
      kind,
      fieldName: `${kind}Labels` as const,
      columnIndex,
      parseLabels: memoizeParser((cell) =>
        isOwnExport
          ? parseExportedLabels(cell, kind)
          : parseTypedLabels(resolveTick(cell, headers[columnIndex] ?? ""), kind, knownKeys),
      ),
    })),
  );
}

/** An export holds the wall-clock time where each incident happened, which may be further east. */
function getLatestStart(isOwnExport: boolean): string {
  const deviceStart = createStartFromInstant(
    Date.now() + MAX_FUTURE_START_MIN * millisecondsInMinute,
  );
  const start = isOwnExport
    ? { ...deviceStart, utcOffsetMin: EASTERNMOST_OFFSET_MIN }
    : deviceStart;
  return `${getStartDate(start)} ${getStartTime(start)}`;
}

export function createRowContext(
  table: CsvTable,
  survey: TableSurvey,
  options: ParseOptions,
): RowContext {
  const { headers, fields } = table;
  const durationHeader = headers[fields.indexOf("duration")] ?? "";
  const durationUnitMin = detectDurationUnit(durationHeader);
  const durationFormat = detectDurationFormat(durationHeader) ?? options.durationFormat;
  const severityScale = options.severityScale ?? getSuggestedScale(survey.questions);
  const mainNoteIndex = headers.findIndex((header) => matchHeader(header) === "note");

  return {
    ...survey,
    fields,
    notePrefixes: headers.map((header, index) =>
      header === "" || index === mainNoteIndex
        ? ""
        : `${header.replace(/\s+/g, " ").replace(/([^?:])$/, "$1:")} `,
    ),
    labelColumns: listLabelColumns(table, options),
    dateOrder: options.dateOrder ?? survey.dateOrder,
    dayPeriod: options.dayPeriod,
    latestStart: getLatestStart(table.isOwnExport),
    isIncident: createIncidentPredicate(table),
    parseDuration: memoizeParser((cell) => parseDuration(cell, durationUnitMin, durationFormat)),
    parseMedications: memoizeParser(parseMedications),
    parseSeverity: memoizeParser((cell) => {
      const key = createSeverityKey(cell);
      return (key === "" ? options.defaultSeverity : severityScale.get(key)) ?? null;
    }),
  };
}
