import { z } from "zod";

import { MAX_NAME_LENGTH, MAX_SEVERITY_DESCRIPTION_LENGTH } from "@/constants/limits";
import { getToday } from "@/lib/dates/localDate";
import type { Individual } from "@/types/entities";

import {
  createMessage,
  createTextSchema,
  localDateSchema,
  relativePathSchema,
  revisionedRecordSchema,
  timestampSchema,
} from "./common";

export const nameSchema = createTextSchema({
  maxLength: MAX_NAME_LENGTH,
  tooLongKey: "validation.nameTooLong",
  requiredKey: "validation.nameRequired",
});

export const severityDescriptionSchema = createTextSchema({
  maxLength: MAX_SEVERITY_DESCRIPTION_LENGTH,
  tooLongKey: "validation.severityDescriptionTooLong",
});

export const individualSchema = revisionedRecordSchema.extend({
  name: nameSchema,
  photoUri: relativePathSchema.nullable(),
  contactId: z.string().nullable(),
  birthDate: localDateSchema.nullable(),
  severityDescriptions: z.record(z.enum(["1", "2", "3", "4", "5"]), severityDescriptionSchema),
  createdAt: timestampSchema,
}) satisfies z.ZodType<Individual>;

/** Adds the rule that depends on the device clock, which stored records are exempt from. */
export const individualInputSchema = individualSchema
  .omit({ createdAt: true, revisionIds: true })
  .extend({
    birthDate: localDateSchema
      .refine((date) => date <= getToday(), createMessage("validation.birthDateInFuture"))
      .nullable(),
  });
