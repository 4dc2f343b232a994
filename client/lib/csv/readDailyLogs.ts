import { getDailyLogKey } from "@/lib/dailyLogs/getDailyLogKey";
import type { DateRange } from "@/types/dates";
import type { DailyLog } from "@/types/entities";
import type { Repositories } from "@/types/repositories";

/** Returns the logs by `getDailyLogKey`. */
export async function readDailyLogs(
  { dailyLogs }: Repositories,
  individualIds: string[],
  dateRange: DateRange,
): Promise<Map<string, DailyLog>> {
  const logLists = await Promise.all(
    individualIds.map((id) => dailyLogs.listDailyLogs(id, dateRange)),
  );
  return new Map(logLists.flat().map((log) => [getDailyLogKey(log), log]));
}
