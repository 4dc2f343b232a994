import { z } from "zod";

import { MAX_INTERVENTION_LABEL_LENGTH } from "@/constants/limits";
import type { Intervention } from "@/types/entities";

import {
  createMessage,
  createTextSchema,
  idSchema,
  localDateSchema,
  revisionedRecordSchema,
} from "./common";

export const interventionSchema = revisionedRecordSchema.extend({
  individualId: idSchema,
  date: localDateSchema,
  kind: z.enum(
    ["medication", "supportPlan", "diet", "school", "other"],
    createMessage("validation.interventionKindRequired"),
  ),
  label: createTextSchema({
    maxLength: MAX_INTERVENTION_LABEL_LENGTH,
    tooLongKey: "validation.interventionLabelTooLong",
    requiredKey: "validation.interventionLabelRequired",
  }),
}) satisfies z.ZodType<Intervention>;

export const interventionInputSchema = interventionSchema.omit({ revisionIds: true });
