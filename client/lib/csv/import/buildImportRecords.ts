import { CATEGORY_KINDS, FALLBACK_CATEGORY_ICON } from "@/constants/categoryKinds";
import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { type BatchedTask, visitItems } from "@/lib/batches";
import { buildCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { createId } from "@/lib/createId";
import { createStartFromWallClock } from "@/lib/dates/incidentStart";
import { truncateText } from "@/lib/text";
import type { Timestamp } from "@/types/dates";
import type { Category, CategoryKind, DailyLog, RevisionedRecord } from "@/types/entities";
import type { ImportRecords } from "@/types/repositories/csvImport";

import type { PlannedDailyLog } from "./planDailyLogs";
import type { ImportPlan, NewLabel } from "./planImport";
import { createFingerprint } from "./removeDuplicates";
import { createLabelKey } from "../cells/labels";

function createRevisionedRecord(): RevisionedRecord {
  return { id: createId(), revisionIds: [createId()] };
}

function buildCategories(newLabels: NewLabel[], storedCategories: Category[]): Category[] {
  const firstOrder =
    storedCategories.reduce((highest, { order }) => Math.max(highest, order), 0) + 1;
  return newLabels.map(({ kind, label }, index) => ({
    ...createRevisionedRecord(),
    kind,
    label,
    icon: FALLBACK_CATEGORY_ICON,
    order: firstOrder + index,
    archived: false,
  }));
}

function buildDailyLog(values: PlannedDailyLog, updatedAt: Timestamp): DailyLog {
  const revisionId = createId();
  return {
    ...values,
    id: createId(),
    revisionIds: [revisionId],
    sleep: "unknown",
    medicationDoses: values.medicationDoses.map((dose) => ({
      ...dose,
      id: createId(),
      revisionId,
    })),
    updatedAt,
  };
}

/** Prefers the exact label, because two stored labels may differ only in spacing. */
function createCategoryLookup(
  categories: Category[],
): (kind: CategoryKind, label: string) => string | undefined {
  const idsByLabel = new Map(CATEGORY_KINDS.map((kind) => [kind, new Map<string, string>()]));
  categories.forEach(({ id, kind, label }) => idsByLabel.get(kind)?.set(label, id));
  const idsByKey = new Map(
    categories.map(({ id, kind, label }) => [createLabelKey(kind, label), id]),
  );
  return (kind, label) =>
    idsByLabel.get(kind)?.get(label) ?? idsByKey.get(createLabelKey(kind, label));
}

/** Text beyond the note limit continues in a further note. */
function splitNoteText(text: string): string[] {
  if (text.trim() === "") {
    return [];
  }
  const body = truncateText(text, MAX_NOTE_LENGTH);
  return [body, ...splitNoteText(text.slice(body.length))];
}

/** A label that is neither stored nor in `plan.newLabels` goes into the incident's note. */
export function* buildImportRecords(
  plan: ImportPlan,
  storedCategories: Category[],
): BatchedTask<ImportRecords> {
  const now = Date.now();
  const { headers, fields } = plan.table;
  const records: ImportRecords = {
    individuals: plan.newIndividuals.map((individual) => ({
      ...createRevisionedRecord(),
      ...individual,
      photoUri: null,
      contactId: null,
      birthDate: null,
      severityDescriptions: {},
      createdAt: now,
    })),
    categories: buildCategories(plan.newLabels, storedCategories),
    dailyLogs: plan.newDailyLogs.map((values) => buildDailyLog(values, now)),
    incidents: [],
    notes: [],
    fingerprints: [],
  };
  const findCategoryId = createCategoryLookup([...storedCategories, ...records.categories]);

  yield* visitItems(plan.newRows, (assignedRow) => {
    const { row, individualId } = assignedRow;
    const noteLines = [row.note];
    const categoryIds = buildCategoryIds((kind) =>
      row[`${kind}Labels`].flatMap((label) => {
        const id = findCategoryId(kind, label);
        if (id === undefined) {
          noteLines.push([headers[fields.indexOf(kind)], label].filter(Boolean).join(": "));
        }
        return id ?? [];
      }),
    );
    const incident = {
      ...createRevisionedRecord(),
      ...createStartFromWallClock(row.localDate, row.localTime),
      ...categoryIds,
      individualId,
      localDate: row.localDate,
      durationMin: row.durationMin,
      severity: row.severity,
      receivedFrom: null,
      createdAt: now,
      updatedAt: now,
    };
    records.incidents.push(incident);
    records.fingerprints.push({ id: incident.id, fingerprint: createFingerprint(assignedRow) });
    for (const body of splitNoteText(noteLines.filter(Boolean).join("\n"))) {
      // The Notes tab sorts by createdAt, so imported history keeps its order there.
      records.notes.push({
        ...createRevisionedRecord(),
        individualId,
        incidentId: incident.id,
        body,
        createdAt: incident.startAt,
        updatedAt: now,
      });
    }
  });
  return records;
}
