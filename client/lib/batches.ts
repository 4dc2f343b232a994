import type { ProgressOptions } from "@/types/progress";

import { throwIfAborted } from "./errors";
import { yieldToEventLoop } from "./yieldToEventLoop";

const BATCH_SIZE = 1000;
// Time is checked only between slices, so a slice must take well under MAX_BLOCKING_MS.
const SLICE_SIZE = 100;
const MAX_BLOCKING_MS = 40;

/** A synchronous computation that yields its completed fraction between batches. */
export type BatchedTask<Result> = Generator<number, Result, void>;

export function* visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): BatchedTask<void> {
  for (let offset = 0; offset < items.length; offset += SLICE_SIZE) {
    yield offset / items.length;
    items.slice(offset, offset + SLICE_SIZE).forEach(visitItem);
  }
}

/** Maps the fractions that `task` yields onto the interval from `start` to `end`. */
export function* scaleTask<Result>(
  task: BatchedTask<Result>,
  start: number,
  end: number,
): BatchedTask<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

export function runTaskSync<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `task` in time slices, so that rendering and input continue. */
export async function runTask<Result>(
  task: BatchedTask<Result>,
  { onProgress, signal }: ProgressOptions = {},
): Promise<Result> {
  let sliceStartedAt = performance.now();
  let step = task.next();
  while (!step.done) {
    if (performance.now() - sliceStartedAt >= MAX_BLOCKING_MS) {
      onProgress?.(step.value);
      await yieldToEventLoop();
      sliceStartedAt = performance.now();
    }
    throwIfAborted(signal);
    step = task.next();
  }
  return step.value;
}

/** Awaits `processBatch` for each slice of `items`, in order. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  { onProgress, signal }: ProgressOptions,
  processBatch: (batch: Item[]) => Promise<void>,
  batchSize: number = BATCH_SIZE,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    const batch = items.slice(offset, offset + batchSize);
    await processBatch(batch);
    onProgress?.((offset + batch.length) / items.length);
    throwIfAborted(signal);
  }
}
