import { z } from "zod";

import type { Media } from "@/types/entities";

import { idSchema, relativePathSchema, revisionedRecordSchema, timestampSchema } from "./common";

export const mediaSchema = revisionedRecordSchema
  .extend({
    individualId: idSchema,
    incidentId: idSchema.nullable(),
    draftId: idSchema.nullable(),
    type: z.enum(["photo", "video"]),
    fileUri: relativePathSchema,
    thumbUri: relativePathSchema.nullable(),
    // MAX_VIDEO_DURATION_SEC applies on import only: a camera recording can overshoot it.
    durationSec: z.number().nonnegative().finite().nullable(),
    capturedAt: timestampSchema,
    sizeBytes: z.number().int().nonnegative().safe(),
    isCompressionPending: z.boolean(),
  })
  .refine(
    ({ incidentId, draftId }) => incidentId === null || draftId === null,
    "incidentId and draftId are mutually exclusive",
  ) satisfies z.ZodType<Media>;
