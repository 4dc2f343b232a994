import { forEachBatch } from "@/lib/batches";
import { yieldToEventLoop } from "@/lib/yieldToEventLoop";
import type { ProgressOptions } from "@/types/progress";

const BATCH_SIZE = 100;

/** Yields between batches, because a phone deletes a file and reads its size synchronously. */
export function forEachFileBatch<Item>(
  items: readonly Item[],
  options: ProgressOptions,
  processBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  async function processBatchAndYield(batch: Item[]): Promise<void> {
    await processBatch(batch);
    if (items.length > BATCH_SIZE) {
      await yieldToEventLoop();
    }
  }

  return forEachBatch(items, options, processBatchAndYield, BATCH_SIZE);
}
