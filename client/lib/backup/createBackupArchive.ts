import { createId } from "@/lib/createId";
import { requireFreeSpace } from "@/lib/files/requireFreeSpace";
import { scaleProgress } from "@/lib/scaleProgress";
import type { ArchiveOptions } from "@/types/adapters/files";
import type { BackupScope, BackupSize } from "@/types/backup";
import type { Services } from "@/types/services";

import { parseArchiveLayout } from "./format/parseArchiveLayout";
import { normalizePassword } from "./normalizePassword";
import { type BackupReport, writeBackupEntries } from "./writeBackupEntries";

const ESTIMATED_RECORD_BYTES = 1000;
const ESTIMATED_THUMBNAIL_BYTES = 50_000;

function estimateEntryBytes(size: BackupSize, hasMedia: boolean): number {
  const mediaBytes = size.mediaBytes + size.mediaCount * ESTIMATED_THUMBNAIL_BYTES;
  return size.recordCount * ESTIMATED_RECORD_BYTES + size.noteBytes + (hasMedia ? mediaBytes : 0);
}

/** Leaves `archiveUri` as the only new file, and no file after a failure. */
export async function createBackupArchive(
  services: Services,
  scope: BackupScope,
  archiveUri: string,
  options: ArchiveOptions,
): Promise<BackupReport> {
  const { archive, fileSystem } = services.adapters;
  const size = await services.repositories.backup.measureRecords(
    scope.kind === "exchange" ? scope.individualId : null,
  );
  // The entries coexist with the archive, which then coexists with its saved copy.
  await requireFreeSpace(fileSystem, 2 * estimateEntryBytes(size, scope.hasMedia));

  const directoryName = createId();
  const directoryUri = fileSystem.resolveTemporaryUri(directoryName);
  try {
    const report = await writeBackupEntries(
      services,
      scope,
      (entryName) => fileSystem.resolveTemporaryUri(`${directoryName}/${entryName}`),
      scaleProgress(options, 0, 0.5),
    );
    await archive.createArchive(directoryUri, archiveUri, {
      ...scaleProgress(options, 0.5, 1),
      password: normalizePassword(options.password),
    });
    // A file that a restore would refuse must not be reported as a backup.
    parseArchiveLayout((await archive.inspectArchive(archiveUri)).entries);
    return report;
  } catch (error) {
    await fileSystem.deleteFile(archiveUri);
    throw error;
  } finally {
    await fileSystem.deleteDirectory(directoryUri);
  }
}
