import type { ProgressOptions } from "@/types/progress";

/** Options for one phase of an operation, whose progress spans `startFraction` to `endFraction`. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  startFraction: number,
  endFraction: number,
): ProgressOptions {
  return {
    signal,
    onProgress: (fraction) =>
      onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
