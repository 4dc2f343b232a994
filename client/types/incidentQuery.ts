import type { DateRange, LocalDate } from "./dates";
import type { CategoryKind, Incident, Severity } from "./entities";

/** Conditions combine with AND. A list matches any of its values; an empty list matches all. */
export interface IncidentFilter {
  /** Omitted to match every individual. */
  individualId?: string;
  dateRange?: DateRange;
  severities?: Severity[];
  behaviourIds?: string[];
  precipitatorIds?: string[];
  locationIds?: string[];
  responseIds?: string[];
  mitigatorIds?: string[];
  resolutionIds?: string[];
  /** Categories that an incident must carry in addition to matching the lists above. */
  requiredCategoryIds?: Partial<Record<CategoryKind, string>>;
  /** Weekday of the local date; 0 is Sunday. */
  weekday?: number;
  /** Local hours, excluding `endHour`. Never matches an incident whose time is unknown. */
  hourRange?: { startHour: number; endHour: number };
  /** Matches only incidents without any category or note. */
  isMissingDetails?: boolean;
}

export type IncidentSortColumn = "date" | "severity" | "location" | "precipitators" | "duration";

/** Unknown values sort last in both directions; ties sort newest first. */
export interface IncidentSort {
  column: IncidentSortColumn;
  direction: "ascending" | "descending";
}

export interface IncidentListItem extends Incident {
  noteCount: number;
  photoCount: number;
  videoCount: number;
}

/** A logged day: it has an incident, a daily log or both. */
export interface DaySummary {
  date: LocalDate;
  incidentCount: number;
  highestSeverity: Severity | null;
}
