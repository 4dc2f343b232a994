import type { Alias } from "@/types/backup";

import { getLocalId, type MergeContext } from "./context";

/** The record's ID on its own device, followed by its IDs on other devices. */
function listKnownIds(recordId: string, aliases: Alias[]): string[] {
  return [recordId, ...aliases.filter((alias) => alias.recordId === recordId).map(({ id }) => id)];
}

/** Returns a lookup of the local record that an earlier merge, on either device, linked to an ID. */
export function createLinkLookup<Row extends { id: string }>(
  { local, incoming }: MergeContext,
  localRows: Map<string, Row>,
): (incomingId: string) => Row | undefined {
  const recordIds = new Map(local.aliases.map(({ id, recordId }) => [id, recordId]));
  return (incomingId) =>
    listKnownIds(incomingId, incoming.aliases)
      .map((id) => localRows.get(id) ?? localRows.get(recordIds.get(id) ?? id))
      .find((row) => row !== undefined);
}

/** Links every incoming ID to its local record. `storedIds` are the records after the merge. */
export function planAliases(context: MergeContext, storedIds: Set<string>): Alias[] {
  const matchAliases = [...context.localIds].map(([id, recordId]) => ({ id, recordId }));
  const inheritedAliases = context.incoming.aliases.map(({ id, recordId }) => ({
    id,
    recordId: getLocalId(context, recordId),
  }));
  return [...matchAliases, ...inheritedAliases].filter(
    ({ id, recordId }) => !storedIds.has(id) && storedIds.has(recordId),
  );
}
