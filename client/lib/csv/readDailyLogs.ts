import type { DateRange, LocalDate } from "@/types/dates";
import type { DailyLog } from "@/types/entities";
import type { Repositories } from "@/types/repositories";

export function createDayKey(individualId: string, date: LocalDate): string {
  return `${individualId} ${date}`;
}

/** Returns the logs by `createDayKey`. */
export async function readDailyLogs(
  { dailyLogs }: Repositories,
  individualIds: string[],
  dateRange: DateRange,
): Promise<Map<string, DailyLog>> {
  const logLists = await Promise.all(
    individualIds.map((id) => dailyLogs.listDailyLogs(id, dateRange)),
  );
  return new Map(logLists.flat().map((log) => [createDayKey(log.individualId, log.date), log]));
}
