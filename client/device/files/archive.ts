import { Paths } from "expo-file-system";
import {
  BEST_SPEED,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from "react-native-zip-archive";

import { AppError, type AppErrorCode } from "@/lib/errors";
import type { ArchiveAdapter } from "@/types/adapters/files";
import type { ProgressOptions } from "@/types/progress";

import { getNativeErrorCode } from "../nativeErrors";
import { toFilePath, writeFile } from "./entries";

const FULL_DISK_THRESHOLD_BYTES = 5 * 1024 * 1024;

const APP_ERROR_CODES = new Map<unknown, AppErrorCode>([
  [ErrorCodes.CANCELLED, "cancelled"],
  [ErrorCodes.WRONG_PASSWORD, "wrongPassword"],
  [ErrorCodes.UNSAFE_PATH, "unsafeArchiveEntry"],
  [ErrorCodes.CORRUPT_ARCHIVE, "invalidArchive"],
]);

function mapArchiveError(error: unknown, fallbackCode?: AppErrorCode): unknown {
  // iOS reports a failed write without its cause.
  const isDiskFull = (Paths.availableDiskSpace ?? Infinity) < FULL_DISK_THRESHOLD_BYTES;
  const code =
    APP_ERROR_CODES.get(getNativeErrorCode(error)) ?? (isDiskFull ? "storageFull" : fallbackCode);
  return code
    ? new AppError(code, `Archive operation failed: ${String(error)}`, { cause: error })
    : error;
}

async function runOperation(
  operation: () => Promise<string>,
  onProgress: ProgressOptions["onProgress"],
  fallbackCode?: AppErrorCode,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } catch (error) {
    throw mapArchiveError(error, fallbackCode);
  } finally {
    subscription.remove();
  }
}

export const archiveAdapter: ArchiveAdapter = {
  createArchive(directoryUri, archiveUri, { password, onProgress, signal }) {
    // iOS checks for cancellation between entries only when the source is an array.
    const sourcePaths = [toFilePath(directoryUri)];
    const archivePath = toFilePath(archiveUri);
    // Most of the bytes are photos and videos, which a higher level does not shrink.
    const options = { compressionLevel: BEST_SPEED, signal };
    const compressEntries = (): Promise<string> =>
      password === undefined
        ? zip(sourcePaths, archivePath, options)
        : zipWithPassword(sourcePaths, archivePath, password, {
            ...options,
            encryptionMethod: EncryptionMethods.AES_256,
          });
    return writeFile(archiveUri, () => runOperation(compressEntries, onProgress));
  },

  async inspectArchive(archiveUri) {
    try {
      const contents = await listContents(toFilePath(archiveUri));
      const files = contents.filter(({ isDirectory }) => !isDirectory);
      return {
        isEncrypted: files.some(({ isEncrypted }) => isEncrypted),
        entries: files.map(({ path, size }) => ({ path, uncompressedBytes: size })),
      };
    } catch (error) {
      // iOS reports a truncated or foreign file as ERR_FILE_NOT_FOUND, Android as ERR_UNZIP.
      throw new AppError("invalidArchive", `archiveUri is not a readable zip: ${archiveUri}`, {
        cause: error,
      });
    }
  },

  extractArchive(archiveUri, directoryUri, { password, onProgress, signal }) {
    const archivePath = toFilePath(archiveUri);
    const directoryPath = toFilePath(directoryUri);
    const extractEntries = (): Promise<string> =>
      password === undefined
        ? unzip(archivePath, directoryPath, { signal })
        : unzipWithPassword(archivePath, directoryPath, password, { signal });
    return runOperation(extractEntries, onProgress, "invalidArchive");
  },
};
