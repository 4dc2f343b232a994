import type { PermissionKind } from "@/types/adapters/permissions";
import { z } from "zod";

const MAX_INCIDENT_COUNT = 200_000;
// The largest accessibility text size of iOS.
const MAX_FONT_SCALE = 3.6;

export const PERMISSION_KINDS = [
  "camera",
  "microphone",
  "photos",
  "photoSaving",
  "contacts",
  "notifications",
] as const satisfies readonly PermissionKind[];

const booleanSchema = z.enum(["true", "false"]).transform((value) => value === "true");

const switchesSchema = z.object({
  deniedPermissions: z
    .string()
    .transform((value) => value.split(",").filter(Boolean))
    .pipe(z.array(z.enum(PERMISSION_KINDS))),
  hasLimitedContacts: booleanSchema,
  isDiskFull: booleanSchema,
  hasPasscode: booleanSchema,
  hasMailAccount: booleanSchema,
  databaseFailure: z.enum(["none", "generic", "corrupt", "newerVersion"]),
  fontScale: z.coerce.number().min(1).max(MAX_FONT_SCALE),
});

const optionsSchema = switchesSchema
  .extend({
    scenario: z.enum(["empty", "sample", "large"]),
    incidentCount: z.coerce.number().int().min(1).max(MAX_INCIDENT_COUNT),
  })
  .partial();

/** The device conditions that the panel, the URL and tests can set. */
export type DeviceSwitches = z.infer<typeof switchesSchema>;

/** Each key is a URL parameter. */
export type PreviewOptions = z.infer<typeof optionsSchema>;

export type Scenario = NonNullable<PreviewOptions["scenario"]>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  const parameters = Object.fromEntries(new URLSearchParams(queryString));
  const result = optionsSchema.safeParse(parameters);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new Error(`Invalid URL parameter ${problems.join("; ")}`);
  }
  return result.data;
}
