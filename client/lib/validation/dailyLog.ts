import { z } from "zod";

import { MAX_MEDICATION_DOSE_LENGTH, MAX_MEDICATION_NAME_LENGTH } from "@/constants/limits";
import type { DailyLog } from "@/types/entities";

import {
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  revisionedRecordSchema,
  timestampSchema,
} from "./common";

const intakeLevelSchema = z.enum(["none", "some", "high", "unknown"]);

export const medicationDoseSchema = z.object({
  id: idSchema,
  name: createTextSchema({
    maxLength: MAX_MEDICATION_NAME_LENGTH,
    tooLongKey: "validation.medicationNameTooLong",
    requiredKey: "validation.medicationNameRequired",
  }),
  dose: createTextSchema({
    maxLength: MAX_MEDICATION_DOSE_LENGTH,
    tooLongKey: "validation.medicationDoseTooLong",
  }),
  time: localTimeSchema.nullable(),
});

export const dailyLogSchema = revisionedRecordSchema.extend({
  individualId: idSchema,
  date: localDateSchema,
  gluten: intakeLevelSchema,
  casein: intakeLevelSchema,
  sleep: z.enum(["poor", "ok", "good", "unknown"]),
  factorRevisionIds: z
    .object({ gluten: idSchema, casein: idSchema, sleep: idSchema })
    .partial()
    .optional(),
  medicationDoses: z.array(medicationDoseSchema.extend({ revisionId: idSchema })),
  updatedAt: timestampSchema,
}) satisfies z.ZodType<DailyLog>;
