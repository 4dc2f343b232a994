import { z } from "zod";

import { MIN_PASSWORD_LENGTH } from "@/constants/limits";

import { createMessage } from "./common";
import { nameSchema } from "./individual";

/** The output `password` is undefined when encryption is off. */
const encryptionSchema = z
  .object({ isEnabled: z.boolean(), password: z.string(), confirmation: z.string() })
  .refine(({ isEnabled, password }) => !isEnabled || password.length >= MIN_PASSWORD_LENGTH, {
    ...createMessage("validation.passwordTooShort"),
    path: ["password"],
  })
  .refine(({ isEnabled, password, confirmation }) => !isEnabled || confirmation === password, {
    ...createMessage("validation.passwordMismatch"),
    path: ["confirmation"],
  })
  .transform(({ isEnabled, password }) => ({ password: isEnabled ? password : undefined }));

export const backupFormSchema = z.object({ hasMedia: z.boolean(), encryption: encryptionSchema });

export const exchangeFormSchema = backupFormSchema.extend({
  senderName: nameSchema,
  hasNotes: z.boolean(),
});

export type ExchangeFormValues = z.input<typeof exchangeFormSchema>;

export const DEFAULT_ENCRYPTION: ExchangeFormValues["encryption"] = {
  isEnabled: true,
  password: "",
  confirmation: "",
};
