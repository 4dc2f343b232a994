import type { MergePlan } from "@/types/merge";
import type { ProgressOptions } from "@/types/progress";

import { createRowIterator } from "../createRowIterator";
import { indexById } from "../snapshot";
import { planAliases } from "./aliases";
import { isFreshRestore, type MergeContext, type MergeInput } from "./context";
import { matchCategories, planNewCategories } from "./planCategories";
import { planDailyLogs } from "./planDailyLogs";
import { planIncidents } from "./planIncidents";
import { planIndividuals } from "./planIndividuals";
import { planInterventions } from "./planInterventions";
import { planMedia } from "./planMedia";
import { planNotes } from "./planNotes";

function createContext({ backup, ...input }: MergeInput, options: ProgressOptions): MergeContext {
  return {
    ...input,
    manifest: backup.manifest,
    incoming: backup.snapshot,
    localIds: new Map(),
    tombstoneIds: new Set(input.local.tombstones.map(({ id }) => id)),
    restoredIds: new Set(input.decisions.restoredIds),
    iterateRows: createRowIterator(backup.snapshot, options),
    summary: {
      counts: { new: {}, updated: {}, unchanged: {} },
      individualMatches: [],
      conflicts: [],
      deletedRecords: [],
      missingMedia: [],
      splitNoteCount: 0,
      labels: new Map(),
      isFreshRestore: isFreshRestore(backup.manifest, input.local),
    },
  };
}

/** Computes the rows to write, without I/O. An undecided conflict leaves its record unchanged. */
export async function planMerge(
  input: MergeInput,
  options: ProgressOptions = {},
): Promise<MergePlan> {
  const isFresh = isFreshRestore(input.backup.manifest, input.local);
  const replacedCategoryIds = input.local.categories
    .filter(({ revisionIds }) => isFresh && revisionIds.length === 0)
    .map(({ id }) => id);
  const local = {
    ...input.local,
    categories: input.local.categories.filter(({ id }) => !replacedCategoryIds.includes(id)),
  };
  const context = createContext({ ...input, local }, options);

  // Each step reads the IDs and incidents that the steps before it resolved.
  const individuals = planIndividuals(context);
  const { updatedCategories, unmatchedCategories } = matchCategories(context);
  const incidents = await planIncidents(context);
  const newCategories = planNewCategories(context, unmatchedCategories, incidents);
  const categories = [...updatedCategories, ...newCategories];
  const storedIncidents = indexById([...local.incidents, ...incidents]);

  const { labels } = context.summary;
  [...local.individuals, ...individuals].forEach(({ id, name }) => labels.set(id, name));
  [...local.categories, ...categories].forEach(({ id, label }) => labels.set(id, label));
  const aliases = planAliases(context, new Set(labels.keys()));
  // A conflict can show a category that is added only when the user chooses the incoming version.
  unmatchedCategories.forEach(({ id, label }) => labels.set(id, label));

  return {
    summary: context.summary,
    changes: {
      replacedCategoryIds,
      individuals,
      categories,
      incidents,
      dailyLogs: await planDailyLogs(context),
      notes: await planNotes(context, storedIncidents),
      media: await planMedia(context, storedIncidents),
      interventions: planInterventions(context),
      aliases,
      tombstones: isFresh ? context.incoming.tombstones : [],
      importFingerprints: context.incoming.importFingerprints.filter(({ id }) =>
        storedIncidents.has(id),
      ),
    },
  };
}
