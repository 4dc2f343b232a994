import type { DailyLog } from "@/types/entities";

/** Unique among the daily logs of one device. */
export function getDailyLogKey({
  individualId,
  date,
}: Pick<DailyLog, "individualId" | "date">): string {
  return `${individualId}/${date}`;
}
