import { getToday } from "@/lib/dates/localDate";
import { AppError, throwIfAborted } from "@/lib/errors";
import { createExportUri } from "@/lib/files/createExportUri";
import { scaleProgress } from "@/lib/scaleProgress";
import type { ArchiveOptions, FileSystemAdapter } from "@/types/adapters/files";
import type { Timestamp } from "@/types/dates";
import type { Services } from "@/types/services";

import { createBackupArchive } from "./createBackupArchive";
import type { BackupReport } from "./writeBackupEntries";

export interface SavedBackup extends BackupReport {
  sizeBytes: number;
  verifiedAt: Timestamp;
}

/** Deletes a copy that differs or cannot be read, so that it is not mistaken for a backup. */
async function verifyCopy(
  fileSystem: FileSystemAdapter,
  archiveUri: string,
  copyUri: string,
): Promise<void> {
  const expectedChecksum = await fileSystem.computeChecksum(archiveUri);
  const checksum = await fileSystem.computeChecksum(copyUri).catch(() => null);
  if (checksum !== expectedChecksum) {
    await fileSystem.deleteFile(copyUri).catch(() => undefined);
    throw new AppError(
      "backupUnverified",
      `Checksum of copyUri must be ${expectedChecksum}, received ${checksum}`,
    );
  }
}

/** Writes a full backup into the picked `directoryUri`. Resolves only once the copy is verified. */
export async function saveBackup(
  services: Services,
  { directoryUri, hasMedia }: { directoryUri: string; hasMedia: boolean },
  options: ArchiveOptions = {},
): Promise<SavedBackup> {
  const { fileSystem } = services.adapters;
  const archiveUri = createExportUri(fileSystem, ["Ebbnote backup", getToday()], "zip");
  const report = await createBackupArchive(services, { kind: "full", hasMedia }, archiveUri, {
    ...options,
    ...scaleProgress(options, 0, 0.9),
  });
  try {
    throwIfAborted(options.signal);
    const copyUri = await fileSystem.copyToDirectory(archiveUri, directoryUri);
    options.onProgress?.(0.95);
    await verifyCopy(fileSystem, archiveUri, copyUri);
    const sizeBytes = (await fileSystem.getFileSize(archiveUri)) ?? 0;
    return { ...report, sizeBytes, verifiedAt: Date.now() };
  } finally {
    await fileSystem.deleteFile(archiveUri);
  }
}
