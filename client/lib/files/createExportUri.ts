import { createId } from "@/lib/createId";
import { truncateText } from "@/lib/text";
import type { FileSystemAdapter } from "@/types/adapters/files";

// 40 code units are at most 120 UTF-8 bytes; file systems limit a name to 255 bytes.
const MAX_PART_LENGTH = 40;
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}]+/gu;

function sanitizeNamePart(part: string): string {
  return truncateText(part.replace(UNSAFE_CHARACTERS, "-"), MAX_PART_LENGTH).replace(/^-|-$/g, "");
}

/**
 * Returns a unique temporary URI whose file name joins `nameParts`, which may contain user text.
 * The next launch deletes the file.
 */
export function createExportUri(
  fileSystem: FileSystemAdapter,
  nameParts: string[],
  fileExtension: string,
): string {
  const baseName = nameParts.map(sanitizeNamePart).filter(Boolean).join("_");
  return fileSystem.resolveTemporaryUri(`${createId()}/${baseName}.${fileExtension}`);
}
