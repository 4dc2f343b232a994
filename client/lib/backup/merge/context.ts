import type { BackupContent, BackupManifest, Snapshot } from "@/types/backup";
import type { MergeDecisions, MergeOutcome, MergeSummary, RecordTable } from "@/types/merge";

import type { RowIterator } from "../createRowIterator";

export interface MergeInput {
  backup: BackupContent;
  local: Snapshot;
  decisions: MergeDecisions;
  /** Local path of each available incoming file, by its path in the backup. */
  localPaths: Map<string, string>;
}

/** The state that the planners of one merge share. They append to `summary` and `localIds`. */
export interface MergeContext extends Omit<MergeInput, "backup"> {
  manifest: BackupManifest;
  incoming: Snapshot;
  summary: MergeSummary;
  /** Local ID by incoming ID, for the individuals and categories that match a local one. */
  localIds: Map<string, string>;
  tombstoneIds: Set<string>;
  restoredIds: Set<string>;
  iterateRows: RowIterator;
}

export function isFreshRestore(
  manifest: BackupManifest,
  local: Pick<Snapshot, "individuals">,
): boolean {
  return manifest.kind === "full" && local.individuals.length === 0;
}

export function getLocalId(context: MergeContext, incomingId: string): string {
  return context.localIds.get(incomingId) ?? incomingId;
}

/** Null when the incoming file is unavailable. */
export function getLocalPath(context: MergeContext, incomingPath: string | null): string | null {
  return incomingPath === null ? null : (context.localPaths.get(incomingPath) ?? null);
}

export function countOutcome(
  { summary }: MergeContext,
  table: RecordTable,
  outcome: MergeOutcome,
): void {
  summary.counts[outcome][table] = (summary.counts[outcome][table] ?? 0) + 1;
}
