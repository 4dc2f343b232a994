import { AppError, hasErrorCode } from "@/lib/errors";
import type { Adapters } from "@/types/adapters";
import type { FileSystemAdapter } from "@/types/adapters/files";

import { type ArchiveLayout, parseArchiveLayout } from "./format/parseArchiveLayout";

const ZIP_SIGNATURE = "PK";

export interface InspectedBackup {
  archiveUri: string;
  isEncrypted: boolean;
  layout: ArchiveLayout;
}

/** Also true for an empty file, which an interrupted download produces. */
async function hasZipSignature(fileSystem: FileSystemAdapter, uri: string): Promise<boolean> {
  const file = await fileSystem.openFile(uri);
  try {
    const bytes = await file.readBytes(0, Math.min(ZIP_SIGNATURE.length, file.sizeBytes));
    return ZIP_SIGNATURE.startsWith(String.fromCharCode(...bytes));
  } finally {
    await file.closeFile();
  }
}

/** Runs the checks that need neither the password nor extraction. */
export async function inspectBackup(
  { archive, fileSystem }: Adapters,
  archiveUri: string,
): Promise<InspectedBackup> {
  try {
    const { isEncrypted, entries } = await archive.inspectArchive(archiveUri);
    return { archiveUri, isEncrypted, layout: parseArchiveLayout(entries) };
  } catch (cause) {
    // The zip libraries report a truncated archive and another file type with the same error.
    if (hasErrorCode(cause, "invalidArchive") && !(await hasZipSignature(fileSystem, archiveUri))) {
      throw new AppError("foreignArchive", `archiveUri is not a zip: ${archiveUri}`, { cause });
    }
    throw cause;
  }
}
