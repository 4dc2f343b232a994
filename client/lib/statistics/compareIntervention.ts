import { addDays, countDays, isDateInRange, toEpochDay } from "@/lib/dates/localDate";
import type {
  InterventionComparison,
  InterventionOutcome,
  InterventionRequirement,
  InterventionSummary,
  LoggedDay,
  Observation,
} from "@/types/comparisons";
import type { LocalDate } from "@/types/dates";
import type { Intervention } from "@/types/entities";

import { summarizePeriod } from "./dailyRate";
import { estimateRateRatio, getEffectDirection } from "./estimateRateRatio";
import { getDayType } from "./observations";
import { isRequirementUnmet, MIN_INCIDENT_COUNT } from "./requirements";

export const BEFORE_DAY_COUNT = 56;
export const AFTER_DAY_COUNT = 28;
export const INTERVENTION_SIGNIFICANCE_LEVEL = 0.01;

const MIN_LOGGED_DAYS_BEFORE = 42;
const MIN_LOGGED_DAYS_AFTER = 21;

/** `loggedDays` must be the individual's whole unfiltered history, oldest first. */
export function compareIntervention(
  intervention: Intervention,
  allInterventions: readonly Intervention[],
  loggedDays: readonly LoggedDay[],
  today: LocalDate,
): InterventionComparison {
  const comparisonRange = {
    startDate: addDays(intervention.date, -BEFORE_DAY_COUNT),
    endDate: addDays(intervention.date, AFTER_DAY_COUNT - 1),
  };
  const beforeRange = { ...comparisonRange, endDate: addDays(intervention.date, -1) };
  const afterRange = { ...comparisonRange, startDate: intervention.date };
  const summary = {
    intervention,
    before: summarizePeriod(loggedDays, beforeRange, today),
    after: summarizePeriod(loggedDays, afterRange, today),
    overlappingInterventions: allInterventions.filter(
      ({ id, date }) => id !== intervention.id && isDateInRange(date, comparisonRange),
    ),
  };
  const observations = loggedDays
    .filter(({ date }) => isDateInRange(date, comparisonRange))
    .map(({ date, incidentCount }) => ({
      dayIndex: toEpochDay(date),
      incidentCount,
      isExposed: date >= intervention.date,
      stratum: getDayType(date),
    }));
  return { ...summary, ...classifyOutcome(summary, observations, today) };
}

function classifyOutcome(
  summary: InterventionSummary,
  observations: readonly Observation[],
  today: LocalDate,
): InterventionOutcome {
  // `today` can still gain incidents, so it never completes a period.
  if (today <= summary.after.dateRange.endDate) return classifyIncompletePeriod(summary, today);

  const unmetRequirements = listUnmetRequirements(summary);
  const estimate = unmetRequirements.length === 0 ? estimateRateRatio(observations) : null;
  if (!estimate) return { state: "countsOnly", unmetRequirements };

  return estimate.pValue <= INTERVENTION_SIGNIFICANCE_LEVEL
    ? { state: "significant", estimate, direction: getEffectDirection(estimate) }
    : { state: "ordinary", estimate };
}

function classifyIncompletePeriod(
  summary: InterventionSummary,
  today: LocalDate,
): InterventionOutcome {
  const { before, after } = summary;
  // Waiting adds no days to a completed `before` period, so a countdown would end without a result.
  const unmetRequirements = listUnmetRequirements(summary).filter(
    ({ kind }) => kind === "loggedDaysBefore",
  );
  if (today > before.dateRange.endDate && unmetRequirements.length > 0) {
    return { state: "countsOnly", unmetRequirements };
  }
  const remainingDayCount = countDays({ startDate: today, endDate: after.dateRange.endDate });
  return { state: "waiting", remainingDayCount };
}

function listUnmetRequirements({ before, after }: InterventionSummary): InterventionRequirement[] {
  const requirements: InterventionRequirement[] = [
    {
      kind: "loggedDaysBefore",
      actualCount: before.loggedDayCount,
      requiredCount: MIN_LOGGED_DAYS_BEFORE,
    },
    {
      kind: "loggedDaysAfter",
      actualCount: after.loggedDayCount,
      requiredCount: MIN_LOGGED_DAYS_AFTER,
    },
    {
      kind: "incidents",
      actualCount: before.incidentCount + after.incidentCount,
      requiredCount: MIN_INCIDENT_COUNT,
    },
  ];
  return requirements.filter(isRequirementUnmet);
}
