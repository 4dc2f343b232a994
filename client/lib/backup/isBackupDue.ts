import { addDays, toLocalDate } from "@/lib/dates/localDate";
import type { LocalDate, Timestamp } from "@/types/dates";
import type { Settings } from "@/types/settings";

/** A backup is offered from this many records. */
export const MIN_PROMPT_RECORD_COUNT = 10;

const BACKUP_INTERVAL_DAYS = 30;
const DISMISSAL_INTERVAL_DAYS = 14;

export function isBackupDue(
  settings: Pick<Settings, "lastBackupAt" | "backupPromptDismissedAt">,
  today: LocalDate,
): boolean {
  const hasElapsed = (startAt: Timestamp | null, dayCount: number): boolean =>
    startAt === null || addDays(toLocalDate(startAt), dayCount) <= today;
  return (
    hasElapsed(settings.lastBackupAt, BACKUP_INTERVAL_DAYS) &&
    hasElapsed(settings.backupPromptDismissedAt, DISMISSAL_INTERVAL_DAYS)
  );
}
