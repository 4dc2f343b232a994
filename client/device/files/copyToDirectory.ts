import { Directory, File } from "expo-file-system";

import { mapStorageErrors } from "../nativeErrors";

const MAX_NAME_ATTEMPTS = 100;
const NAME_COLLISION_PATTERN = /already exists/i;

// An Android document provider assigns the URI of the copy, and File.copy does not return it.
async function copyAsNewFile(source: File, directory: Directory): Promise<string> {
  const previousUris = new Set(directory.list().map(({ uri }) => uri));
  const listNewFiles = (): File[] =>
    directory
      .list()
      .filter((entry): entry is File => entry instanceof File && !previousUris.has(entry.uri));

  try {
    await source.copy(directory);
  } catch (error) {
    if (!NAME_COLLISION_PATTERN.test(String(error))) {
      const partialCopy = listNewFiles().find(({ name }) => name === source.name);
      partialCopy?.delete();
    }
    throw error;
  }

  // The URIs of some providers do not contain the file name.
  const newFiles = listNewFiles();
  const copy =
    newFiles.length === 1 ? newFiles[0] : newFiles.find(({ name }) => name === source.name);
  if (!copy) {
    throw new Error(`directoryUri does not list the copied file: ${directory.uri}`);
  }
  return copy.uri;
}

/** Numbers the copy if its name is taken, because a failed overwrite would destroy the older file. */
export async function copyToDirectory(sourceUri: string, directoryUri: string): Promise<string> {
  const source = new File(sourceUri);
  const directory = new Directory(directoryUri);
  const { name: originalName, extension } = source;
  const baseName = originalName.slice(0, originalName.length - extension.length);

  try {
    for (let attempt = 1; ; attempt += 1) {
      try {
        return await mapStorageErrors(() => copyAsNewFile(source, directory));
      } catch (error) {
        if (attempt === MAX_NAME_ATTEMPTS || !NAME_COLLISION_PATTERN.test(String(error))) {
          throw error;
        }
        // A copy into a content:// directory always takes the name of its source.
        source.rename(`${baseName}-${attempt + 1}${extension}`);
      }
    }
  } finally {
    if (source.name !== originalName) {
      source.rename(originalName);
    }
  }
}
