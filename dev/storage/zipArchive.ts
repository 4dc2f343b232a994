import { AppError, type AppErrorCode, throwIfAborted } from "@/lib/errors";
import type { ArchiveEntry, ArchiveOptions } from "@/types/adapters/files";
import {
  BlobReader,
  BlobWriter,
  configure,
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  ERR_UNSAFE_FILENAME,
  type FileEntry,
  ZipReader,
  ZipWriter,
} from "@zip.js/zip.js";

import { joinUri, listFilePaths, readBlob, writeBlob } from "./blobStore";

const AES_256_STRENGTH = 3;
const ERROR_CODES: Record<string, AppErrorCode> = {
  [ERR_ENCRYPTED]: "wrongPassword",
  [ERR_INVALID_PASSWORD]: "wrongPassword",
  [ERR_UNSAFE_FILENAME]: "unsafeArchiveEntry",
};

// The default baseURI, import.meta.url, is null in a module that is evaluated after its script.
configure({ useWebWorkers: false, baseURI: location.href });

function throwReadError(cause: Error): never {
  const code = ERROR_CODES[cause.message] ?? "invalidArchive";
  throw new AppError(code, `Archive read failed: ${cause.message}`, { cause });
}

async function readFileEntries(archiveUri: string): Promise<FileEntry[]> {
  const reader = new ZipReader(new BlobReader(await readBlob(archiveUri)));
  const entries = await reader.getEntries().catch(throwReadError);
  return entries.filter((entry) => !entry.directory);
}

export async function createArchive(
  directoryUri: string,
  archiveUri: string,
  { password, onProgress, signal }: ArchiveOptions,
): Promise<void> {
  const writer = new ZipWriter(new BlobWriter(), {
    password,
    encryptionStrength: AES_256_STRENGTH,
  });
  const paths = await listFilePaths(directoryUri);
  for (const [index, path] of paths.entries()) {
    await writer.add(path, new BlobReader(await readBlob(joinUri(directoryUri, path))));
    throwIfAborted(signal);
    onProgress?.((index + 1) / paths.length);
  }
  await writeBlob(archiveUri, await writer.close());
}

export async function inspectArchive(
  archiveUri: string,
): Promise<{ isEncrypted: boolean; entries: ArchiveEntry[] }> {
  const entries = await readFileEntries(archiveUri);
  return {
    isEncrypted: entries.some((entry) => entry.encrypted),
    entries: entries.map((entry) => ({
      path: entry.filename,
      uncompressedBytes: entry.uncompressedSize,
    })),
  };
}

export async function extractArchive(
  archiveUri: string,
  directoryUri: string,
  { password, onProgress, signal }: ArchiveOptions,
): Promise<void> {
  const entries = await readFileEntries(archiveUri);
  for (const [index, entry] of entries.entries()) {
    const blob = await entry
      .getData(new BlobWriter(), { password, checkSignature: true })
      .catch(throwReadError);
    throwIfAborted(signal);
    await writeBlob(joinUri(directoryUri, entry.filename), blob);
    onProgress?.((index + 1) / entries.length);
  }
}
