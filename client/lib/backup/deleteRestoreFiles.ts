import type { Adapters } from "@/types/adapters";

/** The temporary files of one restore: the picker's copy and the extracted entries. */
export interface RestoreFiles {
  archiveUri?: string;
  directoryUri?: string;
}

/** Never rejects: the next launch clears the temporary directory. */
export async function deleteRestoreFiles(
  { fileSystem }: Adapters,
  { archiveUri, directoryUri }: RestoreFiles,
): Promise<void> {
  await Promise.all([
    archiveUri && fileSystem.deleteFile(archiveUri),
    directoryUri && fileSystem.deleteDirectory(directoryUri),
  ]).catch((error: unknown) => console.warn("Deletion failed for temporary restore files", error));
}
