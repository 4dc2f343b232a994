import { AppError } from "@/lib/errors";
import type { FileSystemAdapter } from "@/types/adapters/files";

/** Left free so that the database can still commit after the write. */
const RESERVED_BYTES = 10_000_000;

/** Rejects with code `storageFull` unless `sizeBytes` fits. The write itself can still fail. */
export async function requireFreeSpace(
  fileSystem: FileSystemAdapter,
  sizeBytes: number,
): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  if (availableBytes !== null && availableBytes < sizeBytes + RESERVED_BYTES) {
    throw new AppError(
      "storageFull",
      `sizeBytes ${sizeBytes} plus ${RESERVED_BYTES} reserved exceeds availableBytes ${availableBytes}`,
    );
  }
}
