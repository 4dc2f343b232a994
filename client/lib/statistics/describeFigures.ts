import { minutesInDay, minutesInHour } from "date-fns/constants";
import type { TFunction } from "i18next";

import { SEVERITIES } from "@/constants/severities";
import { countDays } from "@/lib/dates/localDate";
import { fromMinuteOfDay } from "@/lib/dates/minuteOfDay";
import type { Formatter } from "@/lib/i18n/createFormatter";
import { sumBy } from "@/lib/sumBy";
import type { LoggedDay, PeriodSummary } from "@/types/comparisons";
import type {
  CategoryBreakdown,
  HeatMap,
  HourRange,
  Overview,
  SeverityCounts,
  TrendBucket,
  TrendUnit,
} from "@/types/statistics";

import { formatPercentage, formatRate } from "./formatNumbers";
import { countIntake, INTAKE_FACTORS, type IntakeFactor } from "./intake";

interface HeadlineFigure {
  value: string;
  label: string;
}

/** The second figure is the daily rate or, below its coverage minimum, the days with incidents. */
export function listHeadlineFigures(
  t: TFunction,
  formatter: Formatter,
  { period, medianDurationMin }: Overview,
): HeadlineFigure[] {
  const { incidentCount, incidentDayCount, incidentsPerLoggedDay } = period;
  return [
    {
      value: t("stats.number", { value: incidentCount }),
      label: t("stats.headline.incidents", { count: incidentCount }),
    },
    incidentsPerLoggedDay === null
      ? {
          value: t("stats.number", { value: incidentDayCount }),
          label: t("stats.headline.incidentDays", { count: incidentDayCount }),
        }
      : { value: formatRate(incidentsPerLoggedDay), label: t("stats.headline.rate") },
    medianDurationMin === null
      ? { value: "–", label: t("stats.headline.noDuration") }
      : { value: formatter.formatDuration(medianDurationMin), label: t("stats.headline.duration") },
  ];
}

/** "49 of 56 days logged" */
export function describeCoverage(t: TFunction, period: PeriodSummary): string {
  const { dayCount, loggedDayCount, dateRange } = period;
  if (loggedDayCount === 0) return t("stats.noLoggedDays");
  const key = dayCount < countDays(dateRange) ? "stats.coverageSinceStart" : "stats.coverage";
  return t(key, { loggedDayCount, count: dayCount });
}

/** "22 · 40.7%" */
export function formatShare(t: TFunction, count: number, totalCount: number): string {
  return t("stats.share", { value: count, percentage: formatPercentage(count, totalCount) });
}

/** The axis label of a bucket: "30 Nov", "Nov 2026" or "2026". */
export function formatBucketStart(
  formatter: Formatter,
  { dateRange: { startDate } }: TrendBucket,
  unit: TrendUnit,
): string {
  if (unit === "week") return formatter.formatDayMonth(startDate);
  return unit === "year" ? startDate.slice(0, 4) : formatter.formatShortMonth(startDate);
}

/** "2 incidents, part of a week, 2 of 5 days logged" */
export function describeBucket(t: TFunction, bucket: TrendBucket, unit: TrendUnit): string {
  const { dateRange, incidentCount, isPartial, loggedDayCount } = bucket;
  if (loggedDayCount === 0) return t("stats.notLogged");
  return [
    t("common.incidentCount", { count: incidentCount }),
    ...(isPartial ? [t(`stats.trend.${unit}.partial`).toLowerCase()] : []),
    t("stats.coverage", { loggedDayCount, count: countDays(dateRange) }),
  ].join(", ");
}

/** States the commonest severity; the higher one for a tie. */
export function describeSeverityCounts(t: TFunction, counts: SeverityCounts): string {
  const level = SEVERITIES.reduce((mode, severity) =>
    counts[severity] >= counts[mode] ? severity : mode,
  );
  return t("stats.severity.summary", {
    level,
    name: t(`severity.names.level${level}`),
    incidentCount: counts[level],
    count: sumBy(SEVERITIES, (severity) => counts[severity]),
  });
}

/** "Transition came before 22 of 54 incidents" */
export function describeBreakdown(t: TFunction, breakdown: CategoryBreakdown): string {
  const { kind, rows, totalCount } = breakdown;
  if (!rows[0]) return t(`stats.categories.${kind}.empty`);
  return t(`stats.categories.${kind}.summary`, {
    label: rows[0].category.label,
    share: t("stats.incidentShare", { incidentCount: rows[0].incidentCount, count: totalCount }),
  });
}

/** An `hour` of 24 is midnight. */
export function formatHour(formatter: Formatter, hour: number): string {
  return formatter.formatTime(fromMinuteOfDay((hour * minutesInHour) % minutesInDay));
}

/** "between 15:00 and 18:00" */
export function describeHourRange(
  t: TFunction,
  formatter: Formatter,
  { startHour, endHour }: HourRange,
): string {
  return t("stats.heatMap.hourRange", {
    start: formatHour(formatter, startHour),
    end: formatHour(formatter, endHour),
  });
}

export function describeHeatMap(t: TFunction, formatter: Formatter, heatMap: HeatMap): string {
  const { maxCellCount, peakHourRange } = heatMap;
  if (maxCellCount === 0) return t("stats.heatMap.empty");
  return peakHourRange
    ? t("stats.heatMap.summary", { hours: describeHourRange(t, formatter, peakHourRange) })
    : t("stats.heatMap.noPeak");
}

/** "3 incidents on 2 gluten days", then likewise for none and unknown. Omits empty groups. */
export function describeIntake(t: TFunction, overview: Overview, factor: IntakeFactor): string[] {
  const counts = countIntake(overview.loggedDays, factor);
  const name = t(`comparisons.factors.${factor}.name`);
  const lines: string[] = (["exposed", "unexposed"] as const)
    .filter((group) => counts[group].dayCount > 0)
    .map((group) =>
      t(`stats.intake.${group}`, {
        name,
        incidents: t("common.incidentCount", { count: counts[group].incidentCount }),
        count: counts[group].dayCount,
      }),
    );
  if (counts.unknownDayCount > 0) {
    lines.push(t("stats.intake.unknown", { name, count: counts.unknownDayCount }));
  }
  return lines;
}

/** "2 incidents, gluten some, casein none". `day` is undefined when it is not logged. */
export function describeIntakeDay(t: TFunction, day: LoggedDay | undefined): string {
  if (!day) return t("stats.notLogged");
  const levels = INTAKE_FACTORS.map(
    (factor) =>
      `${t(`comparisons.factors.${factor}.name`)} ${t(`stats.intake.levels.${day[factor]}`).toLowerCase()}`,
  );
  return [t("common.incidentCount", { count: day.incidentCount }), ...levels].join(", ");
}
