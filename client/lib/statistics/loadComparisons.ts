import { getWeekday } from "@/lib/dates/localDate";
import type { FactorComparison, InterventionComparison, LoggedDay } from "@/types/comparisons";
import type { LocalDate } from "@/types/dates";
import type { Repositories } from "@/types/repositories";
import type { Trend } from "@/types/statistics";

import { compareFactors } from "./compareFactors";
import { compareIntervention } from "./compareIntervention";
import { buildTrend } from "./trend";

export interface InterventionResult {
  comparison: InterventionComparison;
  /** Both periods up to today, in weeks that start on the weekday of the intervention. */
  trend: Trend;
}

async function loadLoggedDays(
  { individuals, statistics }: Repositories,
  individualId: string,
): Promise<LoggedDay[]> {
  const dateRange = await individuals.getLoggedRange(individualId);
  return dateRange ? statistics.listLoggedDays({ individualId, dateRange }) : [];
}

export async function loadFactorComparisons(
  repositories: Repositories,
  individualId: string,
  today: LocalDate,
): Promise<FactorComparison[]> {
  return compareFactors(await loadLoggedDays(repositories, individualId), today);
}

/** Newest first. */
export async function loadInterventionResults(
  repositories: Repositories,
  individualId: string,
  today: LocalDate,
): Promise<InterventionResult[]> {
  const interventions = await repositories.interventions.listInterventions(individualId);
  const history = interventions.length > 0 ? await loadLoggedDays(repositories, individualId) : [];
  return interventions
    .map((intervention) => {
      const comparison = compareIntervention(intervention, interventions, history, today);
      const { startDate } = comparison.before.dateRange;
      const { endDate } = comparison.after.dateRange;
      const dateRange = { startDate, endDate: endDate < today ? endDate : today };
      return { comparison, trend: buildTrend(history, dateRange, getWeekday(intervention.date)) };
    })
    .reverse();
}
