import type { Timestamp } from "./dates";
import type { RecordSet } from "./entities";

/** `id` is another device's ID for the local individual or category `recordId`. */
export interface Alias {
  id: string;
  recordId: string;
}

/** The ID of a deleted record, or a revision ID of a deleted daily log. */
export interface Tombstone {
  id: string;
  /** Null for a category. */
  individualId: string | null;
}

/** Identifies the CSV row from which the incident `id` was imported. */
export interface ImportFingerprint {
  id: string;
  fingerprint: string;
}

/** Saved records and their merge history at one instant. Excludes drafts and timers. */
export interface Snapshot extends RecordSet {
  aliases: Alias[];
  tombstones: Tombstone[];
  importFingerprints: ImportFingerprint[];
}

export type SnapshotTable = keyof Snapshot;

export type SnapshotRow<Table extends SnapshotTable = SnapshotTable> = Snapshot[Table][number];

/** A `full` file covers the whole device; an `exchange` file covers one individual. */
export type BackupScope =
  | { kind: "full"; hasMedia: boolean }
  | {
      kind: "exchange";
      individualId: string;
      senderName: string;
      hasNotes: boolean;
      hasMedia: boolean;
    };

export interface BackupManifest {
  format: "ebbnote";
  version: number;
  kind: BackupScope["kind"];
  createdAt: Timestamp;
  hasMedia: boolean;
  /** Null in a full backup. */
  senderName: string | null;
  /** Absent from an exchange file. `parseSettings` validates it. */
  settings?: unknown;
  recordCount: number;
}

export interface BackupContent {
  manifest: BackupManifest;
  snapshot: Snapshot;
}

/** A validated backup. Its extracted files exist until `deleteRestoreFiles`. */
export interface OpenedBackup extends BackupContent {
  directoryUri: string;
  /** URI of each extracted media file, by the document-relative path in its record. */
  fileUris: Map<string, string>;
}

export interface BackupSize {
  recordCount: number;
  noteBytes: number;
  mediaCount: number;
  mediaBytes: number;
}
