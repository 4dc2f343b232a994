import { AppError } from "@/lib/errors";

// The libraries report no error code for a full disk. The alternatives are the messages of errno
// ENOSPC, NSFileWriteOutOfSpaceError and AVErrorDiskFull.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|disk full/i;

export function getNativeErrorCode(error: unknown): unknown {
  return typeof error === "object" && error !== null && "code" in error ? error.code : undefined;
}

/** Runs `write` and converts a full-disk failure to an `AppError` of code `storageFull`. */
export async function mapStorageErrors<Result>(
  write: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (STORAGE_FULL_PATTERN.test(String(error))) {
      throw new AppError("storageFull", `Write failed: ${String(error)}`, { cause: error });
    }
    throw error;
  }
}
