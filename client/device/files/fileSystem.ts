import { Directory, File, FileMode, Paths } from "expo-file-system";

import { createId } from "@/lib/createId";
import type { FileSystemAdapter, RandomAccessFile } from "@/types/adapters/files";

import { mapStorageErrors } from "../nativeErrors";
import { computeChecksum } from "./computeChecksum";
import { copyToDirectory } from "./copyToDirectory";
import { deleteIfExists, writeFile } from "./entries";
import { clearTemporaryFiles, resolveTemporaryUri } from "./temporaryFiles";

function moveFile(sourceUri: string, destinationUri: string): Promise<void> {
  return writeFile(destinationUri, (destination) => new File(sourceUri).move(destination));
}

async function openFile(uri: string): Promise<RandomAccessFile> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadWrite);
  return {
    sizeBytes: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    writeBytes: (offset, bytes) =>
      mapStorageErrors(() => {
        handle.offset = offset;
        handle.writeBytes(bytes);
      }),
    closeFile: async () => handle.close(),
  };
}

export const fileSystemAdapter: FileSystemAdapter = {
  resolveDocumentUri: (relativePath) => Paths.join(Paths.document, relativePath),
  resolveTemporaryUri,
  clearTemporaryFiles,

  async getFileSize(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },
  // The value is nullable on iOS, despite its declared type.
  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,
  computeChecksum,

  copyFile: (sourceUri, destinationUri) =>
    writeFile(destinationUri, (destination) => new File(sourceUri).copy(destination)),
  moveFile,
  copyToDirectory,
  deleteFile: async (uri) => deleteIfExists(new File(uri)),
  deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),

  readBytes: async (uri) => new File(uri).bytes(),
  readText: async (uri) => new File(uri).text(),
  async writeText(uri, text) {
    // File.write is not atomic.
    const temporaryUri = resolveTemporaryUri(createId());
    await writeFile(temporaryUri, (file) => file.write(text));
    await moveFile(temporaryUri, uri);
  },
  openFile,
};
