import type { TFunction } from "i18next";

import { createDateFormatter, type DateFormatter } from "@/lib/dates/createDateFormatter";
import { getStartDate, getStartTime } from "@/lib/dates/incidentStart";
import { addDays } from "@/lib/dates/localDate";
import type { DateRangeSelection, LocalDate } from "@/types/dates";
import type { IncidentStart, Severity } from "@/types/entities";
import type { Region } from "@/types/settings";

/** Examples show region GB. */
export interface Formatter extends DateFormatter {
  /** "Today", "Yesterday" or "19 Jan" */
  formatRelativeDate(date: LocalDate): string;
  /** "15:20" or "Time unknown" */
  formatStartTime(start: IncidentStart): string;
  /** "Today, 15:20" or "Today, time unknown" */
  formatStart(start: IncidentStart): string;
  /** "12 min" or "Under 1 min" */
  formatDuration(durationMin: number): string;
  /** "Severity 4, Unsafe" */
  formatSeverity(severity: Severity): string;
  /** "Last 30 days" or "4 Jan – 22 Jan 2027" */
  formatRangeSelection(selection: DateRangeSelection): string;
  /** "a, b and c" */
  formatList(items: string[]): string;
}

export function createFormatter(t: TFunction, region: Region, today: LocalDate): Formatter {
  const dateFormatter = createDateFormatter(region, today);

  function formatRelativeDate(date: LocalDate): string {
    if (date === today) {
      return t("common.today");
    }
    return date === addDays(today, -1)
      ? t("common.yesterday")
      : dateFormatter.formatShortDate(date);
  }

  function formatStartTime(start: IncidentStart): string {
    const time = getStartTime(start);
    return time === null ? t("common.timeUnknown") : dateFormatter.formatTime(time);
  }

  function formatStart(start: IncidentStart): string {
    const date = formatRelativeDate(getStartDate(start));
    return start.isTimeKnown
      ? `${date}, ${formatStartTime(start)}`
      : t("common.dateWithUnknownTime", { date });
  }

  return {
    ...dateFormatter,
    formatRelativeDate,
    formatStartTime,
    formatStart,
    formatDuration: (durationMin) =>
      durationMin < 1
        ? t("common.durationUnderMinute")
        : t("common.durationMin", { count: durationMin }),
    formatSeverity: (severity) =>
      t("severity.level", { level: severity, name: t(`severity.names.level${severity}`) }),
    formatRangeSelection: (selection) =>
      typeof selection === "string"
        ? t(`dateRange.presets.${selection}`)
        : dateFormatter.formatDateRange(selection),
    // Hermes has no Intl.ListFormat.
    formatList: (items) =>
      items.length < 2
        ? items.join("")
        : t("common.listWithAnd", {
            leadingItems: items.slice(0, -1).join(", "),
            lastItem: items.slice(-1).join(""),
          }),
  };
}
