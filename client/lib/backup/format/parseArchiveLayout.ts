import { AppError } from "@/lib/errors";
import { sumBy } from "@/lib/sumBy";
import type { ArchiveEntry } from "@/types/adapters/files";

import { MANIFEST_NAME, parseRecordFileName, type RecordFile } from "./entryNames";
import { MAX_JSON_BYTES, MAX_JSON_FILE_BYTES, MAX_RECORD_COUNT } from "./limits";

// An absolute path, a drive letter, a backslash, a NUL or a parent segment.
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|[\\\0]|(^|\/)\.\.(\/|$)/i;

export interface ArchiveLayout {
  /** Empty, or the directory that a file manager adds when it recompresses an extracted backup. */
  pathPrefix: string;
  /** Entry paths without `pathPrefix`. */
  entryNames: Set<string>;
  recordFiles: RecordFile[];
  recordCount: number;
  jsonBytes: number;
  totalBytes: number;
}

function requireWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new AppError("backupTooLarge", `${name} must be at most ${limit}, received ${value}`);
  }
}

/** Checks the entry names and the limits, using the central directory alone. */
export function parseArchiveLayout(entries: ArchiveEntry[]): ArchiveLayout {
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafeEntry) {
    throw new AppError("unsafeArchiveEntry", `Entry path is unsafe: ${unsafeEntry.path}`);
  }
  const manifestEntry = entries.find(({ path }) => path.split("/").pop() === MANIFEST_NAME);
  if (!manifestEntry) {
    throw new AppError("foreignArchive", `Archive has no ${MANIFEST_NAME} entry`);
  }

  const pathPrefix = manifestEntry.path.slice(0, -MANIFEST_NAME.length);
  const entryNames = entries
    .filter(({ path }) => path.startsWith(pathPrefix))
    .map(({ path }) => path.slice(pathPrefix.length))
    .sort();
  const recordFiles = entryNames.flatMap((name) => parseRecordFileName(name) ?? []);
  const recordCount = sumBy(recordFiles, (file) => file.recordCount);
  const jsonEntries = entries.filter(({ path }) => path.endsWith(".json"));
  const jsonBytes = sumBy(jsonEntries, (entry) => entry.uncompressedBytes);

  requireWithinLimit("recordCount", recordCount, MAX_RECORD_COUNT);
  requireWithinLimit("jsonBytes", jsonBytes, MAX_JSON_BYTES);
  for (const { path, uncompressedBytes } of jsonEntries) {
    requireWithinLimit(`uncompressedBytes of ${path}`, uncompressedBytes, MAX_JSON_FILE_BYTES);
  }
  return {
    pathPrefix,
    entryNames: new Set(entryNames),
    recordFiles,
    recordCount,
    jsonBytes,
    totalBytes: sumBy(entries, (entry) => entry.uncompressedBytes),
  };
}
