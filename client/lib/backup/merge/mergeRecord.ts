import type { SnapshotRow } from "@/types/backup";
import type { RecordTable, TableRecord } from "@/types/merge";

import { countOutcome, type MergeContext } from "./context";
import { hasAllRevisions, supersedeRevisions, unionRevisions } from "./revisions";

export interface MergeRules<Table extends RecordTable, Row = SnapshotRow<Table>> {
  table: Table;
  /** The user's content as a JSON value that does not depend on the order of entry. */
  getContent(record: Row): unknown;
  /**
   * Merges concurrent versions; `preferred` decides the values that disagree. The user is asked only
   * when the result depends on which version is preferred. Defaults to returning `preferred`.
   */
  combineVersions?(preferred: Row, other: Row): Row;
}

// TypeScript cannot correlate a generic table with a member of the TableRecord union.
function toTableRecord<Table extends RecordTable>(
  table: Table,
  record: SnapshotRow<Table>,
): TableRecord {
  return { table, record } as TableRecord;
}

function hasEqualContent<Table extends RecordTable>(
  { getContent }: MergeRules<Table>,
  first: SnapshotRow<Table>,
  second: SnapshotRow<Table>,
): boolean {
  return JSON.stringify(getContent(first)) === JSON.stringify(getContent(second));
}

/** Returns undefined for a conflict that the user has not decided. */
function resolveConcurrentVersions<Table extends RecordTable>(
  context: MergeContext,
  rules: MergeRules<Table>,
  local: SnapshotRow<Table>,
  incoming: SnapshotRow<Table>,
): SnapshotRow<Table> | undefined {
  const { table, combineVersions = (preferred) => preferred } = rules;
  const results = {
    local: combineVersions(local, incoming),
    incoming: combineVersions(incoming, local),
  };
  if (hasEqualContent(rules, results.local, results.incoming)) {
    const isUnchanged = hasEqualContent(rules, results.local, local);
    countOutcome(context, table, isUnchanged ? "unchanged" : "updated");
    return results.local;
  }

  const key = [local.id, local.revisionIds.length, ...incoming.revisionIds.slice(-1)].join("/");
  context.summary.conflicts.push({
    key,
    local: toTableRecord(table, results.local),
    incoming: toTableRecord(table, results.incoming),
  });
  const side = context.decisions.conflictSides[key];
  return side && results[side];
}

/** Returns the version to store, or null to leave `local` as it is. Both must have the same ID. */
export function mergeVersions<Table extends RecordTable>(
  context: MergeContext,
  rules: MergeRules<Table>,
  local: SnapshotRow<Table>,
  incoming: SnapshotRow<Table>,
): SnapshotRow<Table> | null {
  if (hasAllRevisions(local, incoming)) {
    countOutcome(context, rules.table, "unchanged");
    return null;
  }
  if (hasEqualContent(rules, local, incoming)) {
    countOutcome(context, rules.table, "unchanged");
    return { ...local, revisionIds: unionRevisions(local, incoming) };
  }
  if (hasAllRevisions(incoming, local)) {
    countOutcome(context, rules.table, "updated");
    return incoming;
  }
  const resolved = resolveConcurrentVersions(context, rules, local, incoming);
  return resolved ? { ...resolved, revisionIds: supersedeRevisions(local, incoming) } : null;
}

/** Lists a locally deleted record in the preview. Returns whether the user chose to restore it. */
export function offerRestore<Table extends RecordTable>(
  context: MergeContext,
  table: Table,
  record: SnapshotRow<Table>,
): boolean {
  context.summary.deletedRecords.push(toTableRecord(table, record));
  return context.restoredIds.has(record.id);
}

/** Returns the record to store, or null. `local` is undefined when this device has no match. */
export function mergeRecord<Table extends RecordTable>(
  context: MergeContext,
  rules: MergeRules<Table>,
  local: SnapshotRow<Table> | undefined,
  incoming: SnapshotRow<Table>,
): SnapshotRow<Table> | null {
  if (local) {
    return mergeVersions(context, rules, local, incoming);
  }
  if (context.tombstoneIds.has(incoming.id) && !offerRestore(context, rules.table, incoming)) {
    return null;
  }
  countOutcome(context, rules.table, "new");
  return incoming;
}
