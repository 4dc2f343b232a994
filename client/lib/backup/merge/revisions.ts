import { createId } from "@/lib/createId";
import type { RevisionedRecord } from "@/types/entities";

/** True when `record` has every revision of `other`, so `other` contains no edit that it lacks. */
export function hasAllRevisions(record: RevisionedRecord, other: RevisionedRecord): boolean {
  const revisionIds = new Set(record.revisionIds);
  return other.revisionIds.every((id) => revisionIds.has(id));
}

export function hasCommonRevision(record: RevisionedRecord, other: RevisionedRecord): boolean {
  return record.revisionIds.some((id) => other.revisionIds.includes(id));
}

/** Revision IDs of two versions with equal content. No new ID, so repeated exchanges settle. */
export function unionRevisions(local: RevisionedRecord, incoming: RevisionedRecord): string[] {
  return [...new Set([...local.revisionIds, ...incoming.revisionIds])];
}

/** Revision IDs of a version that replaces both, on this device and on the other one. */
export function supersedeRevisions(local: RevisionedRecord, incoming: RevisionedRecord): string[] {
  return [...unionRevisions(local, incoming), createId()];
}
