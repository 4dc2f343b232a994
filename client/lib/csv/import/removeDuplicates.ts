import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { type BatchedTask, forEachBatch, runTask, scaleTask, visitItems } from "@/lib/batches";
import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { getStartTime } from "@/lib/dates/incidentStart";
import { scaleProgress } from "@/lib/scaleProgress";
import type { DateRange } from "@/types/dates";
import type { ProgressOptions } from "@/types/progress";
import type { Repositories } from "@/types/repositories";

import type { IncidentCsvRow } from "./types";
import { createLabelKey } from "../cells/labels";
import { normalizeCell } from "../cells/normalizeCell";
import { createExcerpt } from "../exportFormat";

/** A row with the individual that it is imported for. */
export interface AssignedRow {
  row: IncidentCsvRow;
  individualId: string;
  /** The distinct results of `createLabelKey` for its labels. */
  labelKeys: string[];
}

/** One way in which a row can equal a stored incident. */
interface MatchRule {
  incidentIdsByKey: Map<string, string[]>;
  /** Null when the rule does not apply to the row. */
  createRowKey: (assignedRow: AssignedRow) => string | null;
}

type ComparedValues = Pick<
  IncidentCsvRow,
  "localDate" | "localTime" | "severity" | "durationMin" | "note"
>;

export function createFingerprint({ individualId, row }: AssignedRow): string {
  return `${individualId} ${row.localDate} ${row.checksum}`;
}

function createStartKey(ownerKey: string, { localDate, localTime }: ComparedValues): string {
  return `${ownerKey}\n${localDate} ${localTime}`;
}

function createContentKey(ownerKey: string, values: ComparedValues, labelKeys: string[]): string {
  const excerpt = createExcerpt(values.note).replace(/[\s\p{Cf}\p{Cc}]+/gu, "");
  return [
    createStartKey(ownerKey, values),
    values.severity,
    values.durationMin,
    excerpt,
    ...[...new Set(labelKeys)].sort(),
  ].join("\n");
}

function createRule(createRowKey: MatchRule["createRowKey"]): MatchRule {
  return { incidentIdsByKey: new Map(), createRowKey };
}

/** Matches a row to the incidents that `rule` indexes without a note. */
function ignoreRowNote({ incidentIdsByKey, createRowKey }: MatchRule): MatchRule {
  return {
    incidentIdsByKey,
    createRowKey: ({ row, ...assignment }) =>
      createRowKey({ ...assignment, row: { ...row, note: "" } }),
  };
}

function indexIncident({ incidentIdsByKey }: MatchRule, key: string, incidentId: string): void {
  const incidentIds = incidentIdsByKey.get(key) ?? [];
  incidentIds.push(incidentId);
  incidentIdsByKey.set(key, incidentIds);
}

/** A stored incident matches at most one row, so equal rows within a file all survive. */
function* applyRules(rows: AssignedRow[], rules: MatchRule[]): BatchedTask<AssignedRow[]> {
  const matchedIds = new Set<string>();
  let remainingRows = rows;
  for (const [index, { incidentIdsByKey, createRowKey }] of rules.entries()) {
    const unmatchedRows: AssignedRow[] = [];
    const task = visitItems(remainingRows, (row) => {
      const candidateIds = incidentIdsByKey.get(createRowKey(row) ?? "") ?? [];
      let incidentId = candidateIds.pop();
      while (incidentId !== undefined && matchedIds.has(incidentId)) {
        incidentId = candidateIds.pop();
      }
      if (incidentId === undefined) {
        unmatchedRows.push(row);
      } else {
        matchedIds.add(incidentId);
      }
    });
    yield* scaleTask(task, index / rules.length, (index + 1) / rules.length);
    remainingRows = unmatchedRows;
  }
  return remainingRows;
}

/** Returns the rows that no stored incident accounts for. `dateRange` spans `rows`. */
export async function removeDuplicates(
  repositories: Repositories,
  {
    rows,
    dateRange,
    isOwnExport,
  }: { rows: AssignedRow[]; dateRange: DateRange; isOwnExport: boolean },
  options: ProgressOptions,
): Promise<AssignedRow[]> {
  const categories = await repositories.categories.listCategories();
  const labelKeysById = new Map(
    categories.map(({ id, kind, label }) => [id, createLabelKey(kind, label)]),
  );
  const storedLabelKeys = new Set(labelKeysById.values());
  const customizedCategoryIds = new Set(
    categories.filter(({ revisionIds }) => revisionIds.length > 0).map(({ id }) => id),
  );
  const individuals = await repositories.individuals.listIndividuals();
  // An export cannot distinguish two individuals who have the same name.
  const nameKeys = new Map(
    isOwnExport ? individuals.map(({ id, name }) => [id, normalizeCell(name)]) : [],
  );
  const getOwnerKey = (individualId: string): string => nameKeys.get(individualId) ?? individualId;

  const sameSourceRule = createRule(createFingerprint);
  const sameContentRule = createRule(({ individualId, row, labelKeys }) =>
    createContentKey(getOwnerKey(individualId), row, labelKeys),
  );
  const renamedCategoryRule = createRule(({ individualId, row, labelKeys }) =>
    labelKeys.every((key) => storedLabelKeys.has(key))
      ? null
      : createContentKey(getOwnerKey(individualId), row, []),
  );
  const editedIncidentRule = createRule(({ individualId, row }) =>
    createStartKey(getOwnerKey(individualId), row),
  );

  const fingerprints = await repositories.csvImport.getFingerprints();
  fingerprints.forEach((fingerprint, id) => indexIncident(sameSourceRule, fingerprint, id));

  const incidentIds = await repositories.csvExport.listIncidentIds({ dateRange });
  await forEachBatch(incidentIds, scaleProgress(options, 0, 0.7), async (ids) => {
    for (const incident of await repositories.csvExport.listIncidentsById(ids)) {
      const ownerKey = getOwnerKey(incident.individualId);
      const values = { ...incident, localTime: getStartTime(incident), note: incident.noteText };
      const categoryIds = CATEGORY_KINDS.flatMap((kind) => getCategoryIds(incident, kind));
      const labelKeys = categoryIds.map((id) => labelKeysById.get(id) ?? id);
      const isEdited = incident.revisionIds.length > 1;
      const shouldIgnoreNote = isOwnExport && (isEdited || incident.hasEditedNote);
      for (const variant of shouldIgnoreNote ? [values, { ...values, note: "" }] : [values]) {
        indexIncident(sameContentRule, createContentKey(ownerKey, variant, labelKeys), incident.id);
        if (isOwnExport && categoryIds.some((id) => customizedCategoryIds.has(id))) {
          indexIncident(renamedCategoryRule, createContentKey(ownerKey, variant, []), incident.id);
        }
      }
      if (isOwnExport && incident.isTimeKnown && isEdited) {
        indexIncident(editedIncidentRule, createStartKey(ownerKey, values), incident.id);
      }
    }
  });

  const contentRules = [sameContentRule, renamedCategoryRule];
  const changedNoteRules = isOwnExport ? contentRules.map(ignoreRowNote) : [];
  const rules = [sameSourceRule, ...contentRules, ...changedNoteRules, editedIncidentRule];
  const task = applyRules(
    rows,
    rules.filter(({ incidentIdsByKey }) => incidentIdsByKey.size > 0),
  );
  return runTask(task, scaleProgress(options, 0.7, 1));
}
