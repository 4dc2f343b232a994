import { z } from "zod";

import type { validation } from "@/locales/en/validation";

import { sanitizeText } from "./sanitizeText";

/** The i18next key that a schema reports as the message of a user-correctable issue. */
export type ValidationKey = `validation.${keyof typeof validation}`;

// No segment starts with a dot, which excludes "." and "..".
const RELATIVE_PATH = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;
const MAX_PATH_LENGTH = 255;

// Within these bounds a local date has a four-digit year at any UTC offset.
const MIN_TIMESTAMP = Date.UTC(1000, 0, 2);
const MAX_TIMESTAMP = Date.UTC(9999, 11, 30);

/** Type-checks `key` against the locale file. */
export function createMessage(key: ValidationKey): { message: ValidationKey } {
  return { message: key };
}

interface TextRules {
  maxLength: number;
  tooLongKey: ValidationKey;
  /** Omitted when blank text is valid. */
  requiredKey?: ValidationKey;
}

/** Trimmed and sanitized user text. */
export function createTextSchema({
  maxLength,
  tooLongKey,
  requiredKey,
}: TextRules): z.ZodEffects<z.ZodString> {
  const schema = z.string().trim().max(maxLength, createMessage(tooLongKey));
  return (requiredKey ? schema.min(1, createMessage(requiredKey)) : schema).transform(sanitizeText);
}

export const idSchema = z.string().uuid();

export const revisionedRecordSchema = z.object({
  id: idSchema,
  revisionIds: z.array(idSchema).min(1),
});

export const timestampSchema = z
  .number()
  .int()
  .min(MIN_TIMESTAMP, createMessage("validation.dateInvalid"))
  .max(MAX_TIMESTAMP, createMessage("validation.dateInvalid"));

export const localDateSchema = z
  .string(createMessage("validation.dateInvalid"))
  .date("validation.dateInvalid" satisfies ValidationKey);

export const localTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, createMessage("validation.timeInvalid"));

/** A path that cannot resolve outside the document directory. */
export const relativePathSchema = z
  .string()
  .max(MAX_PATH_LENGTH)
  .regex(RELATIVE_PATH, "path must be relative and contain no dot segment")
  // expo-sqlite keeps the database in this subdirectory of the document directory.
  .refine((path) => !/^sqlite(\/|$)/i.test(path), "path must be outside the SQLite directory");
