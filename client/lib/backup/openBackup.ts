import { createId } from "@/lib/createId";
import { AppError, throwIfAborted } from "@/lib/errors";
import { requireFreeSpace } from "@/lib/files/requireFreeSpace";
import { scaleProgress } from "@/lib/scaleProgress";
import type { Adapters } from "@/types/adapters";
import type { ArchiveOptions } from "@/types/adapters/files";
import type { BackupContent, OpenedBackup } from "@/types/backup";
import type { ProgressOptions } from "@/types/progress";

import { checkSnapshotIntegrity } from "./format/checkSnapshotIntegrity";
import { formatMediaFileName, MANIFEST_NAME } from "./format/entryNames";
import type { ArchiveLayout } from "./format/parseArchiveLayout";
import { parseManifest, parseRecordFile } from "./format/parseEntries";
import type { InspectedBackup } from "./inspectBackup";
import { listFilePaths } from "./listFilePaths";
import { normalizePassword } from "./normalizePassword";
import { appendRows, createEmptySnapshot } from "./snapshot";

// A merge writes each row with its indexes to the write-ahead log, and again to the database file.
const DATABASE_BYTES_PER_JSON_BYTE = 6;

async function readContent(
  { recordFiles, recordCount }: ArchiveLayout,
  readEntry: (entryName: string) => Promise<string>,
  options: ProgressOptions,
): Promise<BackupContent> {
  const manifest = parseManifest(await readEntry(MANIFEST_NAME));
  if (manifest.recordCount !== recordCount) {
    throw new AppError(
      "invalidArchive",
      `recordCount must be ${manifest.recordCount}, received ${recordCount}`,
    );
  }
  const snapshot = createEmptySnapshot();
  const { onProgress, signal } = scaleProgress(options, 0, 0.9);
  let readCount = 0;
  for (const file of recordFiles) {
    throwIfAborted(signal);
    appendRows(snapshot, file.table, parseRecordFile(file, await readEntry(file.name)));
    readCount += file.recordCount;
    onProgress?.(readCount / Math.max(recordCount, 1));
  }
  await checkSnapshotIntegrity(snapshot, scaleProgress(options, 0.9, 1));
  return { manifest, snapshot };
}

/** Extracts into a temporary directory and validates. A failure leaves no extracted file. */
export async function openBackup(
  { archive, fileSystem }: Adapters,
  { archiveUri, layout }: InspectedBackup,
  options: ArchiveOptions = {},
): Promise<OpenedBackup> {
  await requireFreeSpace(
    fileSystem,
    layout.totalBytes + layout.jsonBytes * DATABASE_BYTES_PER_JSON_BYTE,
  );
  const directoryName = createId();
  const directoryUri = fileSystem.resolveTemporaryUri(directoryName);
  const resolveEntryUri = (entryName: string): string =>
    fileSystem.resolveTemporaryUri(`${directoryName}/${layout.pathPrefix}${entryName}`);
  // Extraction takes less time than validation, unless media dominates the archive.
  const extractionFraction = 0.8 - (0.55 * layout.jsonBytes) / Math.max(layout.totalBytes, 1);

  try {
    await archive.extractArchive(archiveUri, directoryUri, {
      ...scaleProgress(options, 0, extractionFraction),
      password: normalizePassword(options.password),
    });
    const content = await readContent(
      layout,
      (entryName) => fileSystem.readText(resolveEntryUri(entryName)),
      scaleProgress(options, extractionFraction, 1),
    );
    const fileUris = new Map(
      listFilePaths(content.snapshot)
        .filter((path) => layout.entryNames.has(formatMediaFileName(path)))
        .map((path) => [path, resolveEntryUri(formatMediaFileName(path))]),
    );
    return { ...content, directoryUri, fileUris };
  } catch (error) {
    await fileSystem.deleteDirectory(directoryUri);
    throw error;
  }
}
