import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { IntakeLevel } from "@/types/entities";

import { parseTiming } from "./parseTiming";
import type { RowContext } from "./rowContext";
import type {
  ColumnField,
  CsvRecord,
  DailyValues,
  IncidentCsvRow,
  LabelLists,
  RowProblem,
} from "./types";
import { removePlaceholder } from "../cells/placeholder";

const KNOWN_INTAKE_LEVELS: IntakeLevel[] = ["none", "some", "high"];

/** 32-bit FNV-1a over UTF-16 code units. */
function computeChecksum(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function parseIntakeLevel(cell: string): IntakeLevel | null {
  const text = removePlaceholder(cell).toLowerCase();
  return text === "" ? "unknown" : (KNOWN_INTAKE_LEVELS.find((level) => level === text) ?? null);
}

function parseDailyValues(
  cells: string[],
  context: RowContext,
): { values: DailyValues; overflowFields: ColumnField[] } {
  const getCell = (field: ColumnField): string => cells[context.fields.indexOf(field)] ?? "";
  const results = {
    gluten: parseIntakeLevel(getCell("gluten")),
    casein: parseIntakeLevel(getCell("casein")),
    medications: context.parseMedications(removePlaceholder(getCell("medications"))),
  };
  return {
    values: {
      gluten: results.gluten ?? "unknown",
      casein: results.casein ?? "unknown",
      medicationDoses: results.medications ?? [],
    },
    overflowFields: (["gluten", "casein", "medications"] as const).filter(
      (field) => results[field] === null,
    ),
  };
}

export function parseRecord(
  { lineNumber, cells }: CsvRecord,
  context: RowContext,
): IncidentCsvRow | RowProblem {
  const { fields } = context;
  const timing = parseTiming(cells, context);
  if ("reason" in timing) {
    return timing;
  }
  if (!context.isIncident(cells)) {
    return { reason: "noDetails", value: "" };
  }
  const severityText = removePlaceholder(cells[fields.indexOf("severity")] ?? "");
  const severity = context.parseSeverity(severityText);
  if (severity === null) {
    return {
      reason: severityText === "" ? "missingSeverity" : "unknownSeverity",
      value: severityText,
    };
  }

  const daily = parseDailyValues(cells, context);
  const overflowFields = [...timing.overflowFields, ...daily.overflowFields];
  const noteTexts = fields.map((field, index) =>
    field === "note" || overflowFields.includes(field) ? cells[index] : "",
  );
  const labelLists: LabelLists = {
    behaviourLabels: [],
    precipitatorLabels: [],
    locationLabels: [],
    responseLabels: [],
    mitigatorLabels: [],
    resolutionLabels: [],
  };
  for (const { kind, fieldName, columnIndex, parseLabels } of context.labelColumns) {
    const { labels, overflowTexts } = parseLabels(cells[columnIndex] ?? "");
    labelLists[fieldName] = labelLists[fieldName].concat(labels);
    if (overflowTexts.length > 0) {
      noteTexts[columnIndex] = overflowTexts.join("; ");
      overflowFields.push(kind);
    }
  }

  const note = noteTexts
    .map((text, index) => text && `${context.notePrefixes[index]}${text}`)
    .filter(Boolean)
    .join("\n");
  if (note.length > MAX_NOTE_LENGTH) {
    return { reason: "noteTooLong", value: "" };
  }
  return {
    lineNumber,
    checksum: computeChecksum(cells.filter(Boolean).join("\n")),
    individualName: cells[fields.indexOf("individual")] ?? "",
    localDate: timing.localDate,
    localTime: timing.localTime,
    durationMin: timing.durationMin,
    severity,
    ...labelLists,
    ...daily.values,
    note,
    hasOverflowText: overflowFields.length > 0,
  };
}
