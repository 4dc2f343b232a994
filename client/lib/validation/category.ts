import { z } from "zod";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { MAX_CATEGORY_LABEL_LENGTH } from "@/constants/limits";
import type { Category } from "@/types/entities";

import { createMessage, createTextSchema, idSchema } from "./common";

// A semicolon separates the labels within a CSV cell.
const categoryLabelSchema = createTextSchema({
  maxLength: MAX_CATEGORY_LABEL_LENGTH,
  tooLongKey: "validation.categoryLabelTooLong",
  requiredKey: "validation.categoryLabelRequired",
}).refine((label) => !label.includes(";"), createMessage("validation.categoryLabelHasSemicolon"));

export const categoryInputSchema = z.object({
  kind: z.enum(CATEGORY_KINDS),
  label: categoryLabelSchema,
  icon: z.string().regex(/^[a-z0-9-]+$/, createMessage("validation.iconRequired")),
});

export const categorySchema = categoryInputSchema.extend({
  id: idSchema,
  revisionIds: z.array(idSchema),
  order: z.number().int().nonnegative().safe(),
  archived: z.boolean(),
}) satisfies z.ZodType<Category>;
