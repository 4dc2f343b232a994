import type { FileSystemAdapter, RandomAccessFile } from "@/types/adapters/files";

import { getDeviceState } from "../simulator/deviceState";
import {
  deleteBlob,
  findBlob,
  getFileName,
  joinUri,
  listFilePaths,
  readBlob,
  resolveUri,
  writeBlob,
} from "../storage/blobStore";
import { downloadFile } from "../storage/fileTransfer";

async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
  await writeBlob(destinationUri, await readBlob(sourceUri));
}

async function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  await copyFile(sourceUri, destinationUri);
  await deleteBlob(sourceUri);
}

async function copyToDirectory(sourceUri: string, directoryUri: string): Promise<string> {
  const copyUri = joinUri(directoryUri, getFileName(sourceUri));
  await copyFile(sourceUri, copyUri);
  await downloadFile(copyUri);
  return copyUri;
}

async function deleteDirectory(uri: string): Promise<void> {
  const paths = await listFilePaths(uri);
  await Promise.all(paths.map((path) => deleteBlob(joinUri(uri, path))));
}

async function getAvailableBytes(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return getDeviceState().isDiskFull ? 0 : quota - usage;
}

async function computeChecksum(uri: string): Promise<string> {
  const digest = await crypto.subtle.digest("SHA-256", await (await readBlob(uri)).arrayBuffer());
  return btoa(String.fromCharCode(...new Uint8Array(digest)));
}

async function openFile(uri: string): Promise<RandomAccessFile> {
  const originalBlob = await readBlob(uri);
  let blob = originalBlob;
  return {
    sizeBytes: blob.size,
    async readBytes(offset: number, length: number): Promise<Uint8Array> {
      return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    },
    async writeBytes(offset: number, bytes: Uint8Array): Promise<void> {
      const parts = [blob.slice(0, offset), bytes.slice(), blob.slice(offset + bytes.length)];
      blob = new Blob(parts, { type: blob.type });
    },
    async closeFile(): Promise<void> {
      if (blob !== originalBlob) {
        await writeBlob(uri, blob);
      }
    },
  };
}

export const fileSystem: FileSystemAdapter = {
  resolveDocumentUri: (relativePath) => resolveUri("documents", relativePath),
  resolveTemporaryUri: (relativePath) => resolveUri("temporary", relativePath),
  clearTemporaryFiles: () => deleteDirectory(resolveUri("temporary", "")),
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  getAvailableBytes,
  computeChecksum,
  copyFile,
  moveFile,
  copyToDirectory,
  deleteFile: deleteBlob,
  deleteDirectory,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  readText: async (uri) => (await readBlob(uri)).text(),
  writeText: (uri, text) => writeBlob(uri, new Blob([text])),
  openFile,
};
