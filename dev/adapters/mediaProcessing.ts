import { resizeImage } from "@/device/resizeImage";
import { throwIfAborted } from "@/lib/errors";
import type { MediaProcessingAdapter } from "@/types/adapters/media";
import type { ProgressOptions } from "@/types/progress";

import { captureFirstFrame } from "../media/video";
import { readBlob, writeCacheFile } from "../storage/blobStore";

const COMPRESSION_STEP_COUNT = 20;
const COMPRESSION_STEP_MS = 150;

/** Simulates the compressor's progress; the output is a copy of the input. */
async function compressVideo(
  uri: string,
  { onProgress, signal }: ProgressOptions,
): Promise<string> {
  for (let step = 1; step <= COMPRESSION_STEP_COUNT; step++) {
    await new Promise((resolve) => setTimeout(resolve, COMPRESSION_STEP_MS));
    throwIfAborted(signal);
    onProgress?.(step / COMPRESSION_STEP_COUNT);
  }
  return writeCacheFile("compressed.mp4", await readBlob(uri));
}

export const mediaProcessing: MediaProcessingAdapter = {
  resizeImage,
  extractVideoFrame: async (uri) => writeCacheFile("frame.jpg", await captureFirstFrame(uri)),
  compressVideo,
};
