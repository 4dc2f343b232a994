import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import type { Category, Incident } from "@/types/entities";

import { getCategoryKey } from "../getCategoryKey";
import { indexById } from "../snapshot";
import { createLinkLookup } from "./aliases";
import { countOutcome, getLocalId, type MergeContext } from "./context";
import { mergeRecord, type MergeRules, mergeVersions } from "./mergeRecord";

const RULES: MergeRules<"categories"> = {
  table: "categories",
  getContent: ({ label, icon, archived }) => [label, icon, archived],
};

interface CategoryMatches {
  /** In write order: a rename can free the label that a later one takes. */
  updatedCategories: Category[];
  unmatchedCategories: Category[];
}

function isReferenced({ id, kind }: Category, incidents: Incident[]): boolean {
  return incidents.some((incident) => getCategoryIds(incident, kind).includes(id));
}

/** The local incidents of the individuals that the file does not cover. */
function listUnrelatedIncidents(context: MergeContext): Incident[] {
  const coveredIds = new Set(context.incoming.individuals.map(({ id }) => getLocalId(context, id)));
  return context.local.incidents.filter(({ individualId }) => !coveredIds.has(individualId));
}

/**
 * Matches by ID, then by an earlier link, then by kind and label. Only an ID match is updated, and
 * only when that relabels no incident of an individual outside the file.
 */
export function matchCategories(context: MergeContext): CategoryMatches {
  const localCategories = indexById(context.local.categories);
  const idsByKey = new Map(context.local.categories.map((row) => [getCategoryKey(row), row.id]));
  const findLinked = createLinkLookup(context, localCategories);
  const unrelatedIncidents = listUnrelatedIncidents(context);
  const matches: CategoryMatches = { updatedCategories: [], unmatchedCategories: [] };

  function updateCategory(local: Category, incoming: Category): void {
    const isLabelTaken = (idsByKey.get(getCategoryKey(incoming)) ?? local.id) !== local.id;
    // A skipped edit keeps its revision IDs out of `local`, which would otherwise supersede it.
    if (isLabelTaken || isReferenced(local, unrelatedIncidents)) {
      countOutcome(context, "categories", "unchanged");
      return;
    }
    const merged = mergeVersions(context, RULES, local, {
      ...incoming,
      kind: local.kind,
      order: local.order,
    });
    if (merged) {
      idsByKey.delete(getCategoryKey(local));
      idsByKey.set(getCategoryKey(merged), merged.id);
      matches.updatedCategories.push(merged);
    }
  }

  for (const incoming of context.incoming.categories) {
    const local = localCategories.get(incoming.id);
    if (local) {
      updateCategory(local, incoming);
    }
  }
  for (const incoming of context.incoming.categories.filter(({ id }) => !localCategories.has(id))) {
    const localId = findLinked(incoming.id)?.id ?? idsByKey.get(getCategoryKey(incoming));
    if (localId === undefined) {
      matches.unmatchedCategories.push(incoming);
    } else {
      context.localIds.set(incoming.id, localId);
      countOutcome(context, "categories", "unchanged");
    }
  }
  return matches;
}

/** A locally deleted category that one of `incidents` references is added as archived. */
export function planNewCategories(
  context: MergeContext,
  unmatchedCategories: Category[],
  incidents: Incident[],
): Category[] {
  const orderOffset = context.summary.isFreshRestore
    ? 0
    : Math.max(0, ...context.local.categories.map(({ order }) => order + 1));

  return unmatchedCategories.flatMap((incoming) => {
    const category = { ...incoming, order: orderOffset + incoming.order };
    const added = mergeRecord(context, RULES, undefined, category);
    return added ?? (isReferenced(category, incidents) ? { ...category, archived: true } : []);
  });
}
