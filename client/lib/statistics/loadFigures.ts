import { isDateInRange } from "@/lib/dates/localDate";
import type { LocalDate } from "@/types/dates";
import type { CategoryKind } from "@/types/entities";
import type { Repositories } from "@/types/repositories";
import type {
  CategoryBreakdown,
  CategoryDurationCount,
  CategorySequence,
  CategorySeverityCount,
  Overview,
  StatisticsFilter,
} from "@/types/statistics";

import { summarizePeriod } from "./dailyRate";

const MAX_SEQUENCE_COUNT = 5;

export async function loadOverview(
  repositories: Repositories,
  filter: StatisticsFilter,
  today: LocalDate,
): Promise<Overview> {
  const { individualId, dateRange } = filter;
  const [loggedDays, medianDurationMin, loggedRange, interventions] = await Promise.all([
    repositories.statistics.listLoggedDays(filter),
    repositories.statistics.getMedianDuration(filter),
    repositories.individuals.getLoggedRange(individualId),
    repositories.interventions.listInterventions(individualId),
  ]);
  // A record from a time zone further east can be dated after today, and still counts.
  const lastDate = loggedRange && loggedRange.endDate > today ? loggedRange.endDate : today;
  return {
    filter,
    loggedDays,
    medianDurationMin,
    period: summarizePeriod(loggedDays, dateRange, lastDate, loggedRange?.startDate),
    interventions: interventions.filter(({ date }) => isDateInRange(date, dateRange)),
  };
}

export async function loadSeverityBreakdown(
  { incidents, statistics }: Repositories,
  filter: StatisticsFilter,
  kind: CategoryKind,
): Promise<CategoryBreakdown<CategorySeverityCount>> {
  const [totalCount, rows] = await Promise.all([
    incidents.countIncidents(filter),
    statistics.listCategorySeverities(filter, kind),
  ]);
  return { kind, totalCount, rows };
}

export async function loadDurationBreakdown(
  { incidents, statistics }: Repositories,
  filter: StatisticsFilter,
  kind: CategoryKind,
): Promise<CategoryBreakdown<CategoryDurationCount>> {
  const [totalCount, rows] = await Promise.all([
    incidents.countIncidents(filter),
    statistics.listCategoryDurations(filter, kind),
  ]);
  return { kind, totalCount, rows };
}

/** The commonest sequences that occur more than once. */
export async function loadSequences(
  { statistics }: Repositories,
  filter: StatisticsFilter,
): Promise<CategorySequence[]> {
  const sequences = await statistics.listSequences(filter, MAX_SEQUENCE_COUNT);
  return sequences.filter(({ incidentCount }) => incidentCount > 1);
}
