import { z } from "zod";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import type { Note } from "@/types/entities";

import { createMessage, idSchema, revisionedRecordSchema, timestampSchema } from "./common";
import { sanitizeText } from "./sanitizeText";

/** Accepts blank text, as the incident editor's note field does. Whitespace is preserved. */
export const optionalNoteBodySchema = z
  .string()
  .max(MAX_NOTE_LENGTH, createMessage("validation.noteTooLong"))
  .transform(sanitizeText);

export const noteBodySchema = optionalNoteBodySchema.refine(
  (body) => body.trim() !== "",
  createMessage("validation.noteRequired"),
);

export const noteSchema = revisionedRecordSchema.extend({
  individualId: idSchema,
  incidentId: idSchema.nullable(),
  body: noteBodySchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
}) satisfies z.ZodType<Note>;

export const noteInputSchema = noteSchema.omit({
  createdAt: true,
  updatedAt: true,
  revisionIds: true,
});
