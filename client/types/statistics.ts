import type { LoggedDay, PeriodSummary } from "./comparisons";
import type { DateRange } from "./dates";
import type { Category, CategoryKind, Intervention, Severity } from "./entities";
import type { IncidentFilter } from "./incidentQuery";

export interface StatisticsFilter extends IncidentFilter {
  individualId: string;
  dateRange: DateRange;
}

export interface Overview {
  filter: StatisticsFilter;
  /** Every logged day of the range, oldest first, with the count of its matching incidents. */
  loggedDays: LoggedDay[];
  period: PeriodSummary;
  /** Null when no matching incident has a duration. */
  medianDurationMin: number | null;
  /** Dated within the range, oldest first. */
  interventions: Intervention[];
}

export type TrendUnit = "week" | "month" | "quarter" | "year";

export interface TrendBucket {
  /** Clipped to the range of the trend. */
  dateRange: DateRange;
  /** True when the range of the trend covers only part of the calendar unit. */
  isPartial: boolean;
  /** 0 means not logged, which differs from no incidents. */
  loggedDayCount: number;
  incidentCount: number;
}

export interface Trend {
  unit: TrendUnit;
  buckets: TrendBucket[];
}

export type SeverityCounts = Record<Severity, number>;

export type CategoryReference = Pick<Category, "id" | "label" | "icon">;

export interface CategoryCount {
  category: CategoryReference;
  incidentCount: number;
}

export interface CategorySeverityCount extends CategoryCount {
  severityCounts: SeverityCounts;
}

export interface CategoryDurationCount extends CategoryCount {
  /** Null when none of the category's incidents has a duration. */
  medianDurationMin: number | null;
}

export interface CategoryBreakdown<Row extends CategoryCount = CategoryCount> {
  kind: CategoryKind;
  /** Every matching incident, with or without a category of `kind`: the base of percentages. */
  totalCount: number;
  /** Highest count first. */
  rows: Row[];
}

export interface TimeCount {
  weekday: number;
  /** Null when the time is unknown. */
  hour: number | null;
  incidentCount: number;
}

export type HourRange = NonNullable<IncidentFilter["hourRange"]>;

export interface HeatMapCell {
  hourRange: HourRange;
  incidentCount: number;
}

export interface HeatMap {
  /** One per weekday, from the region's first. */
  rows: { weekday: number; cells: HeatMapCell[] }[];
  maxCellCount: number;
  /** The hours with the most incidents over all weekdays. Null for a tie. */
  peakHourRange: HourRange | null;
  unknownTimeCount: number;
}

/** Three categories that occur in the same incident. */
export interface CategorySequence {
  precipitator: CategoryReference;
  behaviour: CategoryReference;
  response: CategoryReference;
  incidentCount: number;
}
