import { scaleProgress } from "@/lib/scaleProgress";
import type { FileSystemAdapter } from "@/types/adapters/files";
import type { OpenedBackup, Snapshot } from "@/types/backup";
import type { MergeDecisions, MergeSummary } from "@/types/merge";
import type { ProgressOptions } from "@/types/progress";

import { findIncomingFiles } from "./findIncomingFiles";
import { planMerge } from "./merge/planMerge";

/** Summarizes what `mergeBackup` would do, without writing anything. */
export async function previewMerge(
  fileSystem: FileSystemAdapter,
  input: { backup: OpenedBackup; local: Snapshot; decisions: MergeDecisions },
  options: ProgressOptions = {},
): Promise<MergeSummary> {
  const paths = await findIncomingFiles(
    fileSystem,
    input.backup,
    input.local,
    scaleProgress(options, 0, 0.4),
  );
  const localPaths = new Map(paths.map((path) => [path, path]));
  const { summary } = await planMerge({ ...input, localPaths }, scaleProgress(options, 0.4, 1));
  return summary;
}
