import { runTask } from "@/lib/batches";
import type { FileSystemAdapter, PickedFile } from "@/types/adapters/files";
import type { ProgressOptions } from "@/types/progress";

import { CsvFileError } from "./CsvFileError";
import { checkFileSize } from "./decodeFile";
import { readTable } from "./readTable";
import type { CsvTable, FileErrorReason } from "./types";

/** Returns the table or the reason for refusing the file, and deletes the picker's copy. */
export async function readPickedFile(
  fileSystem: FileSystemAdapter,
  file: PickedFile,
  options: ProgressOptions,
): Promise<CsvTable | FileErrorReason> {
  try {
    checkFileSize(file.sizeBytes);
    return await runTask(readTable(await fileSystem.readBytes(file.uri)), options);
  } catch (error) {
    if (error instanceof CsvFileError) {
      return error.reason;
    }
    throw error;
  } finally {
    await fileSystem.deleteFile(file.uri);
  }
}
