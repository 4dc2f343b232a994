import { forEachBatch } from "@/lib/batches";
import { throwIfAborted } from "@/lib/errors";
import { sumBy } from "@/lib/sumBy";
import type { RecordSet } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";

import type { SqlExecutor } from "../connection";
import { upsertCategories } from "./categories";
import { upsertDailyLogs } from "./dailyLogs";
import { upsertIncidents } from "./incidents";
import { upsertIndividuals } from "./individuals";
import { upsertInterventions } from "./interventions";
import { upsertMedia } from "./media";
import { getNoteBatchSize, upsertNotes } from "./notes";

/** Upserts in batches, parents before children. Progress and abort apply between batches. */
export async function upsertRecordSet(
  transaction: SqlExecutor,
  recordSet: Partial<RecordSet>,
  { onProgress, signal }: ProgressOptions = {},
): Promise<void> {
  const {
    individuals = [],
    categories = [],
    incidents = [],
    dailyLogs = [],
    notes = [],
    media = [],
    interventions = [],
  } = recordSet;
  const recordLists = [individuals, categories, incidents, dailyLogs, notes, media, interventions];
  const totalCount = sumBy(recordLists, (records) => records.length);
  const maxBodyLength = notes.reduce((length, { body }) => Math.max(length, body.length), 1);
  let writtenCount = 0;

  async function upsertBatches<Entity>(
    records: Entity[],
    upsertBatch: (transaction: SqlExecutor, batch: Entity[]) => Promise<void>,
    batchSize?: number,
  ): Promise<void> {
    const writeBatch = async (batch: Entity[]): Promise<void> => {
      await upsertBatch(transaction, batch);
      writtenCount += batch.length;
      onProgress?.(writtenCount / totalCount);
    };
    await forEachBatch(records, { signal }, writeBatch, batchSize);
  }

  await upsertBatches(individuals, upsertIndividuals);
  await upsertBatches(categories, upsertCategories);
  await upsertBatches(incidents, upsertIncidents);
  await upsertBatches(dailyLogs, upsertDailyLogs);
  await upsertBatches(notes, upsertNotes, getNoteBatchSize(maxBodyLength));
  await upsertBatches(media, upsertMedia);
  await upsertBatches(interventions, upsertInterventions);
  throwIfAborted(signal);
}
