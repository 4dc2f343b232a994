import { millisecondsInMinute } from "date-fns/constants";
import { z } from "zod";

import { MAX_DURATION_MIN, MAX_FUTURE_START_MIN } from "@/constants/limits";
import { SEVERITIES } from "@/constants/severities";
import type { Incident, Severity } from "@/types/entities";

import {
  createMessage,
  idSchema,
  localDateSchema,
  revisionedRecordSchema,
  timestampSchema,
} from "./common";
import { nameSchema } from "./individual";

const MAX_UTC_OFFSET_MIN = 18 * 60;
const DURATION_MESSAGE = createMessage("validation.durationInvalid");

export const severitySchema = z.custom<Severity>(
  (value) => SEVERITIES.includes(value),
  createMessage("validation.severityRequired"),
);

export const durationMinSchema = z
  .number(DURATION_MESSAGE)
  .int(DURATION_MESSAGE)
  .min(0, DURATION_MESSAGE)
  .max(MAX_DURATION_MIN, DURATION_MESSAGE)
  .nullable();

/** Minutes as typed. Blank text is an unknown duration. */
export const durationTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/, DURATION_MESSAGE)
  .transform((text) => (text === "" ? null : Number(text)))
  .pipe(durationMinSchema);

export const incidentSchema = revisionedRecordSchema.extend({
  individualId: idSchema,
  startAt: timestampSchema,
  utcOffsetMin: z.number().int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  isTimeKnown: z.boolean(),
  localDate: localDateSchema,
  durationMin: durationMinSchema,
  severity: severitySchema,
  behaviourIds: z.array(idSchema),
  precipitatorIds: z.array(idSchema),
  locationId: idSchema.nullable(),
  responseIds: z.array(idSchema),
  mitigatorIds: z.array(idSchema),
  resolutionId: idSchema.nullable(),
  receivedFrom: nameSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Incident>;

/** Adds the rule that depends on the device clock, which stored records are exempt from. */
export const incidentInputSchema = incidentSchema
  .omit({
    localDate: true,
    receivedFrom: true,
    createdAt: true,
    updatedAt: true,
    revisionIds: true,
  })
  .extend({
    startAt: timestampSchema.refine(
      (startAt) => startAt <= Date.now() + MAX_FUTURE_START_MIN * millisecondsInMinute,
      createMessage("validation.startInFuture"),
    ),
  });
