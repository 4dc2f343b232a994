import { sumBy } from "@/lib/sumBy";
import type { HeatMap, HeatMapCell, HourRange, TimeCount } from "@/types/statistics";

export const HOUR_RANGES: readonly HourRange[] = [
  { startHour: 0, endHour: 6 },
  ...[6, 9, 12, 15, 18, 21].map((startHour) => ({ startHour, endHour: startHour + 3 })),
];

function sumIncidents(timeCounts: readonly TimeCount[]): number {
  return sumBy(timeCounts, ({ incidentCount }) => incidentCount);
}

function countByHourRange(timeCounts: readonly TimeCount[]): HeatMapCell[] {
  return HOUR_RANGES.map((hourRange) => ({
    hourRange,
    incidentCount: sumIncidents(
      timeCounts.filter(
        ({ hour }) => hour !== null && hour >= hourRange.startHour && hour < hourRange.endHour,
      ),
    ),
  }));
}

function findPeakHourRange(timeCounts: readonly TimeCount[]): HourRange | null {
  const [highest, nextHighest] = countByHourRange(timeCounts).sort(
    (first, second) => second.incidentCount - first.incidentCount,
  );
  return highest && highest.incidentCount !== nextHighest?.incidentCount ? highest.hourRange : null;
}

export function buildHeatMap(timeCounts: readonly TimeCount[], firstWeekday: number): HeatMap {
  const rows = Array.from({ length: 7 }, (_, index) => {
    const weekday = (firstWeekday + index) % 7;
    const cells = countByHourRange(timeCounts.filter((count) => count.weekday === weekday));
    return { weekday, cells };
  });
  return {
    rows,
    maxCellCount: Math.max(...rows.flatMap(({ cells }) => cells.map((cell) => cell.incidentCount))),
    peakHourRange: findPeakHourRange(timeCounts),
    unknownTimeCount: sumIncidents(timeCounts.filter(({ hour }) => hour === null)),
  };
}
