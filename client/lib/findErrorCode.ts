import { type AppErrorCode, hasErrorCode } from "./errors";

/** Selects the message for `error` on a screen that has one message for each of `codes`. */
export function findErrorCode<Code extends AppErrorCode>(
  error: unknown,
  codes: readonly Code[],
): Code | "unknown" {
  return codes.find((code) => hasErrorCode(error, code)) ?? "unknown";
}
