import { createId } from "@/lib/createId";
import type { RevisionedRecord } from "@/types/entities";

/** Returns the `revisionIds` of the next save. `storedRecord` is null for a new record. */
export function appendRevisionId(
  storedRecord: RevisionedRecord | null,
  revisionId: string = createId(),
): string[] {
  return [...(storedRecord?.revisionIds ?? []), revisionId];
}
