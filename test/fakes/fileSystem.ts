import { createHash } from "node:crypto";

import { AppError } from "@/lib/errors";
import type { FileSystemAdapter } from "@/types/adapters/files";

const TEMPORARY_DIRECTORY = "file:///cache/temporary";

/** An in-memory file system. `files` maps absolute URIs to contents. */
export function createFakeFileSystem() {
  const files = new Map<string, Buffer>();
  const disk = { documentDirectory: "file:///documents", availableBytes: 64e9 };

  function readFile(uri: string) {
    const content = files.get(uri);
    if (content === undefined) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return content;
  }

  function writeFile(uri: string, content: Uint8Array | string) {
    if (content.length > disk.availableBytes) {
      throw new AppError("storageFull", `availableBytes is ${disk.availableBytes}`);
    }
    files.set(uri, Buffer.from(content));
    return uri;
  }

  function listUris(directoryUri: string) {
    return [...files.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }

  async function deleteDirectory(directoryUri: string) {
    listUris(directoryUri).forEach((uri) => files.delete(uri));
  }

  const adapter: FileSystemAdapter = {
    resolveDocumentUri: (relativePath) => `${disk.documentDirectory}/${relativePath}`,
    resolveTemporaryUri: (relativePath) => `${TEMPORARY_DIRECTORY}/${relativePath}`,
    clearTemporaryFiles: () => deleteDirectory(TEMPORARY_DIRECTORY),
    getFileSize: async (uri) => files.get(uri)?.length ?? null,
    getAvailableBytes: async () => disk.availableBytes,
    computeChecksum: async (uri) => createHash("md5").update(readFile(uri)).digest("hex"),
    async copyFile(sourceUri, destinationUri) {
      writeFile(destinationUri, readFile(sourceUri));
    },
    async moveFile(sourceUri, destinationUri) {
      files.set(destinationUri, readFile(sourceUri));
      files.delete(sourceUri);
    },
    copyToDirectory: async (sourceUri, directoryUri) =>
      writeFile(`${directoryUri}/${sourceUri.split("/").pop()}`, readFile(sourceUri)),
    async deleteFile(uri) {
      files.delete(uri);
    },
    deleteDirectory,
    readBytes: async (uri) => new Uint8Array(readFile(uri)),
    readText: async (uri) => readFile(uri).toString(),
    async writeText(uri, text) {
      writeFile(uri, text);
    },
    async openFile(uri) {
      const content = readFile(uri);
      return {
        sizeBytes: content.length,
        readBytes: async (offset, length) =>
          new Uint8Array(content.subarray(offset, offset + length)),
        writeBytes: async (offset, bytes) => content.set(bytes, offset),
        closeFile: async () => undefined,
      };
    },
  };

  return {
    ...adapter,
    disk,
    files,
    readFile,
    writeFile,
    listUris,
    /** Paths relative to the document directory. */
    listDocumentPaths: () =>
      listUris(disk.documentDirectory).map((uri) => uri.slice(disk.documentDirectory.length + 1)),
  };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
