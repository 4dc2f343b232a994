import { createId } from "@/lib/createId";
import { throwIfAborted } from "@/lib/errors";
import { scaleProgress } from "@/lib/scaleProgress";
import type { OpenedBackup } from "@/types/backup";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { findIncomingFiles } from "./findIncomingFiles";
import { listFilePaths } from "./listFilePaths";

const FILE_EXTENSION_PATTERN = /\.\w+$/;

export interface FileMove {
  sourceUri: string;
  /** Relative to the document directory. No file has this path. */
  localPath: string;
}

interface FileMovePlan {
  /** Local path by the path in the backup. */
  localPaths: Map<string, string>;
  moves: FileMove[];
}

function createUniquePath(path: string): string {
  return `media/${createId()}${FILE_EXTENSION_PATTERN.exec(path)?.[0] ?? ""}`;
}

/** An incoming file keeps its path unless a local row, a queued deletion or another file has it. */
export async function planFileMoves(
  { adapters: { fileSystem }, repositories }: Services,
  backup: OpenedBackup,
  options: ProgressOptions,
): Promise<FileMovePlan> {
  const local = {
    individuals: await repositories.individuals.listIndividuals(),
    media: await repositories.backup.listAllMedia(),
  };
  const queuedPaths = await repositories.fileDeletions.listQueuedPaths();
  const reservedPaths = new Set([...listFilePaths(local), ...queuedPaths]);

  /** Null when an unreferenced file with the same content already has `path`. */
  async function chooseDestination(path: string, sourceUri: string): Promise<string | null> {
    const uri = fileSystem.resolveDocumentUri(path);
    if (reservedPaths.has(path)) {
      return createUniquePath(path);
    }
    if ((await fileSystem.getFileSize(uri)) === null) {
      return path;
    }
    const isIdentical =
      (await fileSystem.computeChecksum(uri)) === (await fileSystem.computeChecksum(sourceUri));
    return isIdentical ? null : createUniquePath(path);
  }

  const plan: FileMovePlan = { localPaths: new Map(), moves: [] };
  // Without files in the archive, no destination has to be chosen.
  const searchFraction = backup.fileUris.size > 0 ? 0.5 : 1;
  const paths = await findIncomingFiles(
    fileSystem,
    backup,
    local,
    scaleProgress(options, 0, searchFraction),
  );
  const { onProgress, signal } = scaleProgress(options, searchFraction, 1);
  for (const [index, path] of paths.entries()) {
    throwIfAborted(signal);
    const sourceUri = backup.fileUris.get(path);
    const localPath = sourceUri && (await chooseDestination(path, sourceUri));
    if (sourceUri && localPath) {
      plan.moves.push({ sourceUri, localPath });
    }
    plan.localPaths.set(path, localPath ?? path);
    onProgress?.((index + 1) / paths.length);
  }
  return plan;
}
