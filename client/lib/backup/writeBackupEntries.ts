import { forEachBatch } from "@/lib/batches";
import { removeVideoMetadata } from "@/lib/media/removeVideoMetadata";
import { scaleProgress } from "@/lib/scaleProgress";
import { readSettings } from "@/lib/settings/settingsStorage";
import type { BackupManifest, BackupScope, SnapshotRow, SnapshotTable } from "@/types/backup";
import type { Individual, Media } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { BatchConsumer } from "@/types/repositories/backup";
import type { Services } from "@/types/services";

import { copyMediaFiles, type EntryUriResolver } from "./copyMediaFiles";
import { formatMediaFileName, formatRecordFileName, MANIFEST_NAME } from "./format/entryNames";
import { FORMAT_VERSION } from "./format/limits";
import { appendRows, createEmptySnapshot } from "./snapshot";

const MAX_ROWS_PER_FILE = 1000;

export interface BackupReport {
  /** Media whose file was missing from this device. */
  missingMediaCount: number;
}

function redactIndividual(individual: Individual, scope: BackupScope): Individual {
  return scope.kind === "exchange"
    ? { ...individual, contactId: null, photoUri: scope.hasMedia ? individual.photoUri : null }
    : individual;
}

/** A video that release 1.0 stored can still have a data track with GPS. */
async function redactVideos(
  { adapters: { fileSystem } }: Services,
  media: Media[],
  resolveEntryUri: EntryUriResolver,
): Promise<void> {
  for (const { fileUri } of media.filter(({ type }) => type === "video")) {
    const entryUri = resolveEntryUri(formatMediaFileName(fileUri));
    if ((await fileSystem.getFileSize(entryUri)) !== null) {
      await removeVideoMetadata(fileSystem, entryUri);
    }
  }
}

/** Writes every entry of the archive as an unencrypted file. */
export async function writeBackupEntries(
  services: Services,
  scope: BackupScope,
  resolveEntryUri: EntryUriResolver,
  options: ProgressOptions,
): Promise<BackupReport> {
  const { adapters, repositories } = services;
  const writeJson = (name: string, value: unknown): Promise<void> =>
    adapters.fileSystem.writeText(resolveEntryUri(name), JSON.stringify(value));
  let fileCount = 0;
  let recordCount = 0;

  function writeRecordFile(table: SnapshotTable, rows: SnapshotRow[]): Promise<void> {
    fileCount += 1;
    recordCount += rows.length;
    return writeJson(formatRecordFileName(table, fileCount, rows.length), rows);
  }
  const writeRows: BatchConsumer = (table, rows) =>
    forEachBatch(rows, {}, (batch) => writeRecordFile(table, batch), MAX_ROWS_PER_FILE);

  // Files are copied after the transaction, so that a slow copy does not block saving an incident.
  const fileOwners = createEmptySnapshot();
  await repositories.backup.streamSnapshot(
    scope,
    async (table, rows) =>
      table === "individuals" || table === "media"
        ? appendRows(fileOwners, table, rows)
        : writeRows(table, rows),
    scaleProgress(options, 0, scope.hasMedia ? 0.5 : 1),
  );
  const { media, missingMediaCount } = scope.hasMedia
    ? await copyMediaFiles(services, fileOwners, resolveEntryUri, scaleProgress(options, 0.5, 1))
    : { media: fileOwners.media, missingMediaCount: 0 };
  if (scope.kind === "exchange") {
    await redactVideos(services, media, resolveEntryUri);
  }
  await writeRows("media", media);
  await writeRows(
    "individuals",
    fileOwners.individuals.map((individual) => redactIndividual(individual, scope)),
  );

  await writeJson(MANIFEST_NAME, {
    format: "ebbnote",
    version: FORMAT_VERSION,
    kind: scope.kind,
    createdAt: Date.now(),
    hasMedia: scope.hasMedia,
    senderName: scope.kind === "exchange" ? scope.senderName : null,
    settings: scope.kind === "full" ? await readSettings(adapters) : undefined,
    recordCount,
  } satisfies BackupManifest);
  return { missingMediaCount };
}
