import { File, Paths } from "expo-file-system";

// jest-expo backs expo-file-system with the library's own in-memory mock.

export const DISK_FULL_ERROR = new Error("write failed: ENOSPC (No space left on device)");

export function createFile(uri: string, text = "content") {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

export function createCacheFile(relativePath: string, text?: string) {
  return createFile(Paths.join(Paths.cache, relativePath), text);
}

export function createDocumentFile(relativePath: string, text?: string) {
  return createFile(Paths.join(Paths.document, relativePath), text);
}

export function resetFileSystem() {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
}
