import type { TFunction } from "i18next";

import type { Formatter } from "@/lib/i18n/createFormatter";
import type { InterventionResult } from "@/lib/statistics/loadComparisons";
import type { FactorComparison } from "@/types/comparisons";
import type { DateRange, LocalDate } from "@/types/dates";
import type { Incident, Individual, Note, Severity } from "@/types/entities";
import type { PaperSize } from "@/types/settings";
import type {
  CategoryBreakdown,
  CategoryCount,
  CategoryDurationCount,
  CategorySequence,
  CategorySeverityCount,
  Overview,
  SeverityCounts,
  TimeCount,
} from "@/types/statistics";

import type { MedicationRegimen } from "./medicationRegimens";

export interface ReportContents {
  shouldIncludeIncidents: boolean;
  shouldIncludeNotes: boolean;
}

export interface ReportRequest extends ReportContents {
  individual: Individual;
  dateRange: DateRange;
  today: LocalDate;
}

interface ReportLocale {
  t: TFunction;
  formatter: Formatter;
  firstWeekday: number;
  paperSize: PaperSize;
  severityDescriptions: Record<Severity, string>;
}

export interface FollowUp {
  precipitator: CategoryCount;
  breakdowns: CategoryBreakdown<CategoryDurationCount>[];
}

export interface ReportData extends ReportRequest {
  overview: Overview;
  severityCounts: SeverityCounts;
  timeCounts: TimeCount[];
  severityBreakdowns: CategoryBreakdown<CategorySeverityCount>[];
  durationBreakdowns: CategoryBreakdown<CategoryDurationCount>[];
  sequences: CategorySequence[];
  /** For the commonest precipitator; null when no incident has one. */
  followUp: FollowUp | null;
  factorComparisons: FactorComparison[];
  /** Dated within the range, oldest first, which is the order of the phase line numbers. */
  interventionResults: InterventionResult[];
  regimens: MedicationRegimen[];
  /** Oldest first. Empty unless the request includes incidents or notes. */
  incidents: Incident[];
  /** Oldest first. Empty unless the request includes notes. */
  notes: Note[];
}

export type ReportContext = ReportData & ReportLocale;
