import { AppError, throwIfAborted } from "@/lib/errors";
import type { ArchiveAdapter } from "@/types/adapters/files";

import type { FakeFileSystem } from "./fileSystem";

/** The fake's file format. `entries` maps paths to base64 contents. */
interface FakeArchive {
  password?: string;
  entries: Record<string, string>;
}

export function createFakeArchive(fileSystem: FakeFileSystem): ArchiveAdapter {
  function readArchive(archiveUri: string): FakeArchive {
    try {
      return JSON.parse(fileSystem.readFile(archiveUri).toString());
    } catch (cause) {
      throw new AppError("invalidArchive", `archiveUri ${archiveUri} is not an archive`, { cause });
    }
  }

  return {
    async createArchive(directoryUri, archiveUri, { password, signal, onProgress }) {
      throwIfAborted(signal);
      const entries = Object.fromEntries(
        fileSystem
          .listUris(directoryUri)
          .map((uri) => [
            uri.slice(directoryUri.length + 1),
            fileSystem.readFile(uri).toString("base64"),
          ]),
      );
      fileSystem.writeFile(archiveUri, JSON.stringify({ password, entries }));
      onProgress?.(1);
    },
    async inspectArchive(archiveUri) {
      const { password, entries } = readArchive(archiveUri);
      return {
        isEncrypted: password !== undefined,
        entries: Object.entries(entries).map(([path, base64]) => ({
          path,
          uncompressedBytes: Buffer.byteLength(base64, "base64"),
        })),
      };
    },
    async extractArchive(archiveUri, directoryUri, { password, signal, onProgress }) {
      throwIfAborted(signal);
      const archive = readArchive(archiveUri);
      if (archive.password !== password) {
        throw new AppError("wrongPassword", `password does not decrypt archiveUri ${archiveUri}`);
      }
      for (const [path, base64] of Object.entries(archive.entries)) {
        fileSystem.writeFile(`${directoryUri}/${path}`, Buffer.from(base64, "base64"));
      }
      onProgress?.(1);
    },
  };
}
