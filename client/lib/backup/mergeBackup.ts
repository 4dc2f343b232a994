import { AppError, throwIfAborted } from "@/lib/errors";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { scaleProgress } from "@/lib/scaleProgress";
import type { OpenedBackup } from "@/types/backup";
import type { MergeDecisions, MergeSummary } from "@/types/merge";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { countUndecidedConflicts } from "./merge/decisions";
import { planMerge } from "./merge/planMerge";
import { type FileMove, planFileMoves } from "./planFileMoves";

export interface MergeRequest {
  backup: OpenedBackup;
  /** The summary that the user confirmed. */
  preview: MergeSummary;
  decisions: MergeDecisions;
}

/** Local changes since the preview are merged too, unless they need a decision from the user. */
function requireCurrentPreview(summary: MergeSummary, { preview, decisions }: MergeRequest): void {
  const undecidedCount = countUndecidedConflicts(summary, decisions);
  const hasSameMatches = summary.individualMatches.every(
    ({ local }, index) => local?.id === preview.individualMatches[index]?.local?.id,
  );
  if (undecidedCount > 0 || !hasSameMatches) {
    throw new AppError(
      "previewOutdated",
      `preview is outdated: undecidedCount is ${undecidedCount}, hasSameMatches is ${hasSameMatches}`,
    );
  }
}

/**
 * All or nothing. Files move to queued paths, which the transaction that inserts their rows dequeues,
 * so the next launch cleans up after a kill. A failure moves them back, so `backup` can be retried.
 */
export async function mergeBackup(
  services: Services,
  request: MergeRequest,
  options: ProgressOptions = {},
): Promise<MergeSummary> {
  const { adapters, repositories } = services;
  const { fileSystem } = adapters;
  const { backup, decisions } = request;
  const { localPaths, moves } = await planFileMoves(
    services,
    backup,
    scaleProgress(options, 0, 0.1),
  );
  const queuedPaths = moves.map(({ localPath }) => localPath);
  const completedMoves: FileMove[] = [];
  const fileFraction = moves.length > 0 ? 0.25 : 0.1;
  const { onProgress, signal } = scaleProgress(options, 0.1, fileFraction);

  await repositories.fileDeletions.enqueuePaths(queuedPaths);
  try {
    for (const move of moves) {
      throwIfAborted(signal);
      await fileSystem.moveFile(move.sourceUri, fileSystem.resolveDocumentUri(move.localPath));
      completedMoves.push(move);
      onProgress?.(completedMoves.length / moves.length);
    }
    const { summary } = await repositories.backup.mergeSnapshot(
      async (local, planOptions) => {
        const plan = await planMerge({ backup, local, decisions, localPaths }, planOptions);
        requireCurrentPreview(plan.summary, request);
        return plan;
      },
      scaleProgress(options, fileFraction, 1),
    );
    return summary;
  } catch (error) {
    await Promise.allSettled(
      completedMoves.map(({ sourceUri, localPath }) =>
        fileSystem.moveFile(fileSystem.resolveDocumentUri(localPath), sourceUri),
      ),
    );
    throw error;
  } finally {
    await deleteQueuedFiles(services, queuedPaths);
  }
}
