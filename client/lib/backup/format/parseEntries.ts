import { z } from "zod";

import { AppError, type AppErrorCode } from "@/lib/errors";
import { categorySchema } from "@/lib/validation/category";
import { idSchema, timestampSchema } from "@/lib/validation/common";
import { dailyLogSchema } from "@/lib/validation/dailyLog";
import { incidentSchema } from "@/lib/validation/incident";
import { individualSchema, nameSchema } from "@/lib/validation/individual";
import { interventionSchema } from "@/lib/validation/intervention";
import { mediaSchema } from "@/lib/validation/media";
import { noteSchema } from "@/lib/validation/note";
import type { BackupManifest, SnapshotRow, SnapshotTable } from "@/types/backup";

import { MANIFEST_NAME, type RecordFile } from "./entryNames";
import { FORMAT_VERSION } from "./limits";

/** The fields that every format version has. */
const headerSchema = z.object({
  format: z.literal("ebbnote"),
  version: z.number().int().positive(),
});

const manifestSchema = headerSchema.extend({
  kind: z.enum(["full", "exchange"]),
  createdAt: timestampSchema,
  hasMedia: z.boolean(),
  senderName: nameSchema.nullable(),
  settings: z.unknown(),
  recordCount: z.number().int().nonnegative(),
}) satisfies z.ZodType<BackupManifest>;

const ROW_SCHEMAS: { [Table in SnapshotTable]: z.ZodType<SnapshotRow<Table>> } = {
  individuals: individualSchema,
  categories: categorySchema,
  incidents: incidentSchema,
  dailyLogs: dailyLogSchema,
  notes: noteSchema,
  media: mediaSchema.refine(({ draftId }) => draftId === null, "draftId must be null"),
  interventions: interventionSchema,
  aliases: z.object({ id: idSchema, recordId: idSchema }),
  tombstones: z.object({ id: idSchema, individualId: idSchema.nullable() }),
  importFingerprints: z.object({ id: idSchema, fingerprint: z.string() }),
};

function parseEntry<Value>(
  name: string,
  json: string,
  schema: z.ZodType<Value>,
  errorCode: AppErrorCode,
): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new AppError(errorCode, `Entry ${name} does not match its schema`, { cause });
  }
}

export function parseManifest(json: string): BackupManifest {
  const { version } = parseEntry(MANIFEST_NAME, json, headerSchema, "foreignArchive");
  if (version > FORMAT_VERSION) {
    throw new AppError(
      "backupTooNew",
      `version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
  return parseEntry(MANIFEST_NAME, json, manifestSchema, "invalidArchive");
}

export function parseRecordFile(
  { name, table, recordCount }: RecordFile,
  json: string,
): SnapshotRow[] {
  const rowSchema: z.ZodType<SnapshotRow> = ROW_SCHEMAS[table];
  return parseEntry(name, json, z.array(rowSchema).length(recordCount), "invalidArchive");
}
