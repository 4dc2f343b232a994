import { getToday } from "@/lib/dates/localDate";
import { throwIfAborted } from "@/lib/errors";
import { createExportUri } from "@/lib/files/createExportUri";
import type { ArchiveOptions } from "@/types/adapters/files";
import type { BackupScope } from "@/types/backup";
import type { Services } from "@/types/services";

import { createBackupArchive } from "./createBackupArchive";
import type { BackupReport } from "./writeBackupEntries";

/** The receiving app can read the archive after the share sheet resolves, so it stays until launch. */
export async function shareExchangeFile(
  services: Services,
  scope: Extract<BackupScope, { kind: "exchange" }>,
  options: ArchiveOptions = {},
): Promise<BackupReport> {
  const { fileSystem, sharing } = services.adapters;
  const individual = await services.repositories.individuals.getIndividual(scope.individualId);
  if (!individual) {
    throw new Error(`No individual has individualId ${scope.individualId}`);
  }
  const archiveUri = createExportUri(fileSystem, ["Ebbnote", individual.name, getToday()], "zip");
  const report = await createBackupArchive(services, scope, archiveUri, options);
  try {
    throwIfAborted(options.signal);
    await sharing.shareFile(archiveUri, "application/zip");
    return report;
  } catch (error) {
    await fileSystem.deleteFile(archiveUri);
    throw error;
  }
}
