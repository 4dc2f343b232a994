import { addDays } from "@/lib/dates/localDate";
import { BEFORE_DAY_COUNT } from "@/lib/statistics/compareIntervention";
import type { DateRange } from "@/types/dates";
import type { Intervention } from "@/types/entities";

const MAX_LOOKBACK_DAY_COUNT = 180;

interface RangeSuggestion {
  intervention: Intervention;
  dateRange: DateRange;
}

/**
 * Extends a `dateRange` without interventions to the baseline of the latest recent one. Returns null
 * when there is none or `dateRange` already has one. `interventions` must be oldest first.
 */
export function suggestReportRange(
  interventions: Intervention[],
  { startDate, endDate }: DateRange,
): RangeSuggestion | null {
  const earliestDate = addDays(startDate, -MAX_LOOKBACK_DAY_COUNT);
  const intervention = interventions
    .filter(({ date }) => date >= earliestDate && date <= endDate)
    .pop();
  if (intervention === undefined || intervention.date >= startDate) {
    return null;
  }
  return {
    intervention,
    dateRange: { startDate: addDays(intervention.date, -BEFORE_DAY_COUNT), endDate },
  };
}
