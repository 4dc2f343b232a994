import { createId } from "@/lib/createId";
import { getToday } from "@/lib/dates/localDate";
import { createExportUri } from "@/lib/files/createExportUri";
import type { Adapters } from "@/types/adapters";

/** The share sheet takes one file, so the database and its write-ahead log are shared as a zip. */
export async function shareDatabaseFiles({
  archive,
  databaseFile,
  fileSystem,
  sharing,
}: Adapters): Promise<void> {
  const directoryUri = fileSystem.resolveTemporaryUri(createId());
  const archiveUri = createExportUri(fileSystem, ["Ebbnote database", getToday()], "zip");
  try {
    await databaseFile.copyDatabaseFiles(directoryUri);
    await archive.createArchive(directoryUri, archiveUri, {});
  } finally {
    await fileSystem.deleteDirectory(directoryUri);
  }
  await sharing.shareFile(archiveUri, "application/zip");
}
