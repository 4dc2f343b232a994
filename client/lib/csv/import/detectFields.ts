import type { ColumnField } from "./types";

const MAX_HEADER_LENGTH = 200;

/** Headers that contain a field's keyword but hold something else. */
const UNRELATED_HEADER =
  /\b(birth|dob|id|function|frequency|count|number of times|replacement|entered|logged|recorded|reported|submitted|created|updated|modified|signed|notified|contacted|review(ed)?|follow up|time out|(student|child|pupil|client)( s)? (response|reaction))\b/;

/** A form adds these for its submission time and its submitter. */
const FORM_HEADER = /^(time ?stamp|name)$/;

/** The first match wins: "Behaviour intensity" is a severity and "Time of behaviour" a time. */
const FIELD_PATTERNS: [ColumnField, RegExp][] = [
  ["note", /\b(notes?|comments?|remarks?)\b|^(description|details|observations?)$/],
  ["severity", /\b(severity|intensity)\b|^(level|rating)$/],
  ["duration", /\b(duration|length|how long|total time)\b|^(min(ute)?s?|sec(ond)?s)$/],
  ["endTime", /\b(end|finish|stop) time\b|^(time )?(end(ed)?|finish(ed)?|stop(ped)?)$/],
  ["date", /\b(dates?|datetime|time ?stamp)\b|^when$/],
  ["time", /\btimes?\b|^start(ed)?( at)?$/],
  [
    "precipitator",
    /\b(ante?c[ei]+d[ea]nts?|triggers?|precipitators?|causes?|before|setting events?)\b|^a$/,
  ],
  ["mitigator", /\b(mitigators?|helped)\b|\bseemed to help\b/],
  ["resolution", /\b(resolutions?|outcomes?|how did it end)\b/],
  [
    "response",
    /\b(con[sc]equen[cs]es?|respon[sc]es?|interventions?|actions? taken|after|what did you do)\b|^c$/,
  ],
  ["location", /\b(locations?|settings?|places?|where)\b|^room$/],
  ["behaviour", /\b(behaviou?rs?|what did you see)\b|^(b|what happened)$/],
  [
    "individual",
    /^(name of )?(individual|student|client|child|pupil|learner|person|patient)( ?s)?( (full |first )?name| initials)?$|^((full|first) |fore)?name$/,
  ],
];

const OWN_EXPORT_FIELDS: ColumnField[] = ["gluten", "casein", "medications"];
const REPEATABLE_FIELDS: ColumnField[] = [
  "behaviour",
  "precipitator",
  "response",
  "mitigator",
  "note",
  "ignored",
];

/** True when several columns can map to `field`. */
function isRepeatableField(field: ColumnField): boolean {
  return REPEATABLE_FIELDS.includes(field);
}

/** Lower-case words separated by single spaces. */
export function normalizeHeader(header: string): string {
  return header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/([a-z]{3})([A-Z][a-z]{2})/g, "$1 $2")
    .toLowerCase()
    .replace(/[^a-z]+/g, " ")
    .trim();
}

/** The words before an explanation, as in "Antecedent (note the time and place)". */
function getHeaderTitle(header: string): string {
  return normalizeHeader(header.split(/[(:\n]| [-–] /, 1)[0] ?? "");
}

function matchWords(words: string): ColumnField | null {
  return FIELD_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export function matchHeader(header: string): ColumnField | null {
  const title = getHeaderTitle(header);
  if (UNRELATED_HEADER.test(title)) {
    return null;
  }
  return matchWords(title) ?? matchWords(normalizeHeader(header));
}

/** Of the headers that match one field, the lowest rank takes it: "Time" precedes "Bed time". */
function rankHeader(header: string): number {
  const title = getHeaderTitle(header);
  return FORM_HEADER.test(title) ? MAX_HEADER_LENGTH : title.split(" ").length;
}

/** A column that matches no field, or one that another column has taken, goes into the note. */
export function detectFields(headers: string[], isOwnExport: boolean): ColumnField[] {
  const fields = headers.map((header): ColumnField => {
    const ownField = OWN_EXPORT_FIELDS.find((field) => field === normalizeHeader(header));
    return (isOwnExport ? ownField : undefined) ?? matchHeader(header) ?? "note";
  });

  function findBestIndex(field: ColumnField): number {
    const ranks = headers.map((header, index) =>
      fields[index] === field ? rankHeader(header) : Infinity,
    );
    return ranks.indexOf(Math.min(...ranks));
  }

  const bestIndexes = [...new Set(fields)].map(findBestIndex);
  return fields.map((field, index) =>
    isRepeatableField(field) || bestIndexes.includes(index) ? field : "note",
  );
}

/** Maps one column, and moves the column that held a non-repeatable `field` into the note. */
export function assignField(
  fields: ColumnField[],
  columnIndex: number,
  field: ColumnField,
): ColumnField[] {
  return fields.map((currentField, index) => {
    if (index === columnIndex) {
      return field;
    }
    return currentField === field && !isRepeatableField(field) ? "note" : currentField;
  });
}
