import { SEVERITIES } from "@/constants/severities";
import { severity as severityStrings } from "@/locales/en/severity";
import type { Severity } from "@/types/entities";

import { type ColumnValue, listColumnValues } from "./columnValues";
import type { CsvTable, ImportQuestion, SeverityValue } from "./types";
import { normalizeCell } from "../cells/normalizeCell";
import { removePlaceholder } from "../cells/placeholder";

const MAX_VALUE_COUNT = 30;
const OWN_MAXIMUM = 5;
const NUMBER = /\d+(\.\d+)?/;
const HEADER_MAXIMUM = /(?:\b[01] ?(?:[-–]|to) ?|out of |\/ ?)(\d+)/i;
// The header defines its own levels, as in "Intensity (1 = low, 10 = high)".
const HEADER_LEGEND = /\d ?=.*\b(\d+) ?=/s;
const VALUE_MAXIMUM = /\d ?(?:\/|(?:out )?of) ?(\d+)/;

const OWN_NAMES = new Map(
  SEVERITIES.map((level) => [severityStrings.names[`level${level}`].toLowerCase(), level]),
);
const OTHER_NAMES = new Map<string, Severity>([
  ["low", 1],
  ["minor", 1],
  ["slight", 1],
  ["med", 2],
  ["medium", 2],
  ["high", 3],
  ["major", 4],
  ["serious", 4],
  ["severe", 4],
  ["very high", 4],
  ["extreme", 5],
  ["very severe", 5],
]);

interface ScaleValue extends ColumnValue {
  numeral: number | null;
  name: string;
  /** The level that the value denotes, if the file uses Ebbnote's scale. */
  ownLevel: Severity | undefined;
}

/** "3.0" and "3" share a key. Empty for a missing severity. */
export function createSeverityKey(cell: string): string {
  const text = normalizeCell(removePlaceholder(cell));
  const numeral = Number(text.replace(/^'/, "").replace(/,0+$/, ""));
  return text === "" || Number.isNaN(numeral) ? text : String(numeral);
}

function parseScaleValue(value: ColumnValue): ScaleValue {
  const numeralText = NUMBER.exec(value.key)?.[0];
  const numeral = numeralText === undefined ? null : Number(numeralText);
  const name = value.key.replace(/\b(level|severity|out|of)\b|[^a-z]+/g, " ").trim();
  const level = name ? OWN_NAMES.get(name) : SEVERITIES.find((severity) => severity === numeral);
  const isRangeOrNegative = /^-|\d ?[-–,+] ?\d/.test(value.key);
  const isConsistent = !isRangeOrNegative && (numeral === null || numeral === level);
  const text = value.key === String(numeral) ? value.key : value.text;
  return { ...value, text, numeral, name, ownLevel: isConsistent ? level : undefined };
}

/** The top of the scale according to "Intensity (1-3)" or "2/3". */
function findDeclaredMaximum(header: string, values: ScaleValue[]): number | undefined {
  const text =
    HEADER_MAXIMUM.exec(header)?.[1] ??
    HEADER_LEGEND.exec(header)?.[1] ??
    values.map(({ key }) => VALUE_MAXIMUM.exec(key)?.[1]).find(Boolean);
  return text === undefined ? undefined : Number(text);
}

/** The numerals of a scale shorter than Ebbnote's have no evident equivalent. */
function suggestSeverity({ numeral, name }: ScaleValue, maximum: number): Severity | null {
  if (numeral !== null && maximum >= OWN_MAXIMUM) {
    return SEVERITIES.find((level) => level >= (numeral * OWN_MAXIMUM) / maximum) ?? null;
  }
  return OWN_NAMES.get(name) ?? OTHER_NAMES.get(name) ?? null;
}

function buildScaleQuestion(
  values: ScaleValue[],
  header: string,
  isOwnExport: boolean,
): ImportQuestion {
  const recognizedValues = values.filter(
    ({ numeral, name }) => numeral !== null || OWN_NAMES.has(name) || OTHER_NAMES.has(name),
  );
  const declaredMaximum = findDeclaredMaximum(header, values);
  const highestNumeral = Math.max(0, ...values.map(({ numeral }) => numeral ?? 0));
  const maximum =
    declaredMaximum ??
    (highestNumeral > OWN_MAXIMUM ? Math.max(10, highestNumeral) : highestNumeral);
  const hasOwnName =
    declaredMaximum === undefined && values.some(({ name }) => OWN_NAMES.has(name));
  const isOwnScale =
    isOwnExport ||
    ((maximum === OWN_MAXIMUM || hasOwnName) && recognizedValues.every(({ ownLevel }) => ownLevel));

  const sortedValues = values
    .map((value) => ({
      ...value,
      suggestion: isOwnScale ? (value.ownLevel ?? null) : suggestSeverity(value, maximum),
      isRecognized: recognizedValues.includes(value),
    }))
    .sort(
      (first, second) =>
        (first.numeral ?? first.suggestion ?? Number.MAX_VALUE) -
        (second.numeral ?? second.suggestion ?? Number.MAX_VALUE),
    );
  return {
    kind: "severityScale",
    isRequired: !isOwnScale || HEADER_LEGEND.test(header),
    values: sortedValues.map(({ key, text, rowCount, isRecognized, suggestion }) => ({
      key,
      text,
      rowCount,
      isRecognized,
      suggestion,
    })),
  };
}

export function listSeverityQuestions(table: CsvTable): ImportQuestion[] {
  const columnIndex = table.fields.indexOf("severity");
  const columnValues = listColumnValues(table, columnIndex, createSeverityKey);
  const values = columnValues
    .filter(({ key }) => key !== "")
    .sort((first, second) => second.rowCount - first.rowCount)
    .slice(0, MAX_VALUE_COUNT)
    .map(parseScaleValue);
  const emptyValue = columnValues.find(({ key }) => key === "");

  const questions: ImportQuestion[] = [];
  if (values.length > 0) {
    questions.push(buildScaleQuestion(values, table.headers[columnIndex] ?? "", table.isOwnExport));
  }
  if (emptyValue) {
    questions.push({
      kind: "defaultSeverity",
      isRequired: values.length === 0,
      rowCount: emptyValue.rowCount,
    });
  }
  return questions;
}

export function getSuggestedScale(questions: ImportQuestion[]): Map<string, Severity> {
  const values = questions.flatMap((question): SeverityValue[] =>
    question.kind === "severityScale" ? question.values : [],
  );
  return new Map(
    values.flatMap(({ key, suggestion }) => (suggestion === null ? [] : [[key, suggestion]])),
  );
}
