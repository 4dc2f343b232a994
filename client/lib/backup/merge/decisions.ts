import type { MergeDecisions, MergeSummary } from "@/types/merge";

export const NO_DECISIONS: MergeDecisions = {
  individualIds: {},
  conflictSides: {},
  restoredIds: [],
};

export function countUndecidedConflicts(summary: MergeSummary, decisions: MergeDecisions): number {
  return summary.conflicts.filter(({ key }) => decisions.conflictSides[key] === undefined).length;
}

export function hasUndecidedIndividuals(summary: MergeSummary, decisions: MergeDecisions): boolean {
  return summary.individualMatches.some(
    ({ incoming, candidates }) =>
      candidates.length > 0 && decisions.individualIds[incoming.id] === undefined,
  );
}
