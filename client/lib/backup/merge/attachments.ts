import type { SnapshotRow } from "@/types/backup";
import type { Incident, Note } from "@/types/entities";

import { getLocalId, type MergeContext } from "./context";
import { offerRestore } from "./mergeRecord";

/** Notes and media attach to an individual, and optionally to one of their incidents. */
type Owner = Pick<Note, "individualId" | "incidentId">;

/** The incidents that exist after the merge, by ID. */
export type StoredIncidents = Map<string, Incident>;

/**
 * An attachment becomes general when its incident was deleted here or belongs to another individual
 * here, so it is neither lost nor added to the wrong individual's records.
 */
export function resolveOwner(
  context: MergeContext,
  incidents: StoredIncidents,
  incoming: Owner,
  local?: Owner,
): Owner {
  const individualId = getLocalId(context, incoming.individualId);
  // The sender can have made the attachment general by this same rule.
  const incidentId = incoming.incidentId ?? local?.incidentId ?? null;
  const hasIncident =
    incidentId !== null && incidents.get(incidentId)?.individualId === individualId;
  return { individualId, incidentId: hasIncident ? incidentId : null };
}

/** Applies to a local attachment the move of its incident that this merge makes. */
export function followIncident<Row extends Owner>(row: Row, incidents: StoredIncidents): Row {
  const incident = row.incidentId === null ? undefined : incidents.get(row.incidentId);
  return incident ? { ...row, individualId: incident.individualId } : row;
}

/** An attachment that was deleted with its incident is restored with it, not offered separately. */
export function shouldAddAttachment<Table extends "notes" | "media">(
  context: MergeContext,
  table: Table,
  incoming: SnapshotRow<Table>,
): boolean {
  const { id, incidentId } = incoming;
  if (!context.tombstoneIds.has(id)) {
    return true;
  }
  return incidentId !== null && context.tombstoneIds.has(incidentId)
    ? context.restoredIds.has(incidentId)
    : offerRestore(context, table, incoming);
}
