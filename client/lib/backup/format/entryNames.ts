import type { SnapshotTable } from "@/types/backup";

import { SNAPSHOT_TABLES } from "../snapshot";

// The archive is flat because Android reports progress and cancels only between top-level entries.
export const MANIFEST_NAME = "manifest.json";

const RECORD_FILE_PATTERN = /^([a-zA-Z]+)-\d+-(\d+)\.json$/;

export interface RecordFile {
  name: string;
  table: SnapshotTable;
  recordCount: number;
}

/** The name includes `recordCount` so that the limit can be checked before extraction. */
export function formatRecordFileName(
  table: SnapshotTable,
  fileIndex: number,
  recordCount: number,
): string {
  return `${table}-${String(fileIndex).padStart(4, "0")}-${recordCount}.json`;
}

export function parseRecordFileName(name: string): RecordFile | null {
  const [, tableName, recordCount] = RECORD_FILE_PATTERN.exec(name) ?? [];
  const table = SNAPSHOT_TABLES.find((candidate) => candidate === tableName);
  return table ? { name, table, recordCount: Number(recordCount) } : null;
}

/** `relativePathSchema` excludes the tilde, so distinct paths have distinct names. */
export function formatMediaFileName(relativePath: string): string {
  return ["file", ...relativePath.split("/")].join("~");
}
