import { File } from "expo-file-system";

import { throwIfAborted } from "@/lib/errors";
import type { ProgressOptions } from "@/types/progress";

import { deleteIfExists } from "./files/entries";
import { loadCompressor } from "./lazyModules";
import { mapStorageErrors } from "./nativeErrors";

const MAX_SIDE_PX = 1280;
const PROGRESS_STEP_PERCENT = 1;

// Android shares one cancellation flag between jobs, so they must not overlap.
let previousJob: Promise<unknown> = Promise.resolve();

async function runJob(uri: string, { onProgress, signal }: ProgressOptions): Promise<string> {
  throwIfAborted(signal);
  const { Video } = loadCompressor();
  let cancellationId = "";
  const cancelJob = (): void => Video.cancelCompression(cancellationId);

  signal?.addEventListener("abort", cancelJob);
  try {
    const outputUri = await Video.compress(
      uri,
      {
        compressionMethod: "auto",
        maxSize: MAX_SIDE_PX,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: (id) => {
          cancellationId = id;
        },
      },
      // The library ignores a cancellation that arrives before the native job has started.
      (fraction) => (signal?.aborted ? cancelJob() : onProgress?.(fraction)),
    );
    if (signal?.aborted && outputUri !== uri) {
      deleteIfExists(new File(outputUri));
    }
    throwIfAborted(signal);
    return outputUri;
  } catch (error) {
    // The rejection of a cancelled job has no distinct code.
    throwIfAborted(signal);
    throw error;
  } finally {
    signal?.removeEventListener("abort", cancelJob);
  }
}

export function compressVideo(uri: string, options: ProgressOptions): Promise<string> {
  const job = previousJob.then(() => mapStorageErrors(() => runJob(uri, options)));
  previousJob = job.catch(() => undefined);
  return job;
}
