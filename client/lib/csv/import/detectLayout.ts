import { matchHeader } from "./detectFields";
import { readRecords } from "./readRecords";
import type { CsvRecord } from "./types";
import { isDateCell } from "../cells/date";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_RECORD_COUNT = 50;

interface TableLayout {
  delimiter: string;
  /** Undefined when the file has no header row. */
  header: CsvRecord | undefined;
}

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countFields({ cells }: CsvRecord): number {
  return new Set(cells.map(matchHeader).filter(Boolean)).size;
}

function countValues({ cells }: CsvRecord): number {
  return cells.filter(Boolean).length;
}

function hasDate({ cells }: CsvRecord): boolean {
  return cells.some(isDateCell);
}

function readSample(text: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  for (const record of readRecords(text.slice(0, SAMPLE_LENGTH), delimiter)) {
    records.push(record);
    if (records.length === SAMPLE_RECORD_COUNT) {
      break;
    }
  }
  return records;
}

/** The row that names the most fields, or else the row above the first dated row. */
function findHeader(records: CsvRecord[]): CsvRecord | undefined {
  const candidate = findMaximum(
    records.filter((record) => !hasDate(record)),
    countFields,
  );
  if (candidate && countFields(candidate) >= 2) {
    return candidate;
  }
  const firstDatedIndex = records.findIndex(hasDate);
  return firstDatedIndex < 0 ? candidate : records[firstDatedIndex - 1];
}

/** papaparse's own detection counts cells per line, which title rows and "; " lists mislead. */
export function detectLayout(text: string): TableLayout {
  const layouts = DELIMITERS.map((delimiter) => {
    const records = readSample(text, delimiter);
    const header = findHeader(records);
    const scoredRecord = header ?? records[0];
    const score = scoredRecord ? countFields(scoredRecord) + countValues(scoredRecord) : 0;
    return { delimiter, header, score };
  });
  return findMaximum(layouts, ({ score }) => score) ?? { delimiter: ",", header: undefined };
}
