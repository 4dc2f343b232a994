import { addDays, toEpochDay } from "@/lib/dates/localDate";
import type {
  Factor,
  FactorComparison,
  FactorOutcome,
  FactorRequirement,
  FactorSummary,
  LoggedDay,
  Observation,
  RateRatioEstimate,
} from "@/types/comparisons";
import type { LocalDate } from "@/types/dates";

import { adjustPValue } from "./adjustPValue";
import { estimateRateRatio, getEffectDirection } from "./estimateRateRatio";
import {
  FACTORS,
  findCoOccurringFactors,
  isFactorKnown,
  isFactorPresent,
  MIN_GROUP_DAY_COUNT,
} from "./factors";
import { countByExposure, countSwitches, getDayType, groupRetainedStrata } from "./observations";
import { isRequirementUnmet, MIN_INCIDENT_COUNT } from "./requirements";

export const BLOCK_DAY_COUNT = 28;
export const FACTOR_SIGNIFICANCE_LEVEL = 0.005;

const MIN_ELAPSED_DAY_COUNT = 2 * BLOCK_DAY_COUNT;
const MIN_SWITCH_COUNT = 6;

type StratifiedDay = LoggedDay & Pick<Observation, "dayIndex" | "stratum">;

interface StratifiedHistory extends Pick<FactorSummary, "dateRange"> {
  elapsedDayCount: number;
  allDays: StratifiedDay[];
  daysInRange: StratifiedDay[];
}

interface FactorAnalysis {
  summary: FactorSummary;
  unmetRequirements: FactorRequirement[];
  estimate: RateRatioEstimate | null;
}

/**
 * Returns one comparison per factor, in `FACTORS` order. `loggedDays` must be the individual's
 * whole unfiltered history, oldest first, because its first date fixes the block boundaries.
 */
export function compareFactors(
  loggedDays: readonly LoggedDay[],
  today: LocalDate,
): FactorComparison[] {
  const history = stratifyHistory(
    loggedDays.filter(({ date }) => date <= today),
    today,
  );
  const analyses = FACTORS.map((factor) => analyzeFactor(history, factor));
  const familyPValues = analyses.map(({ estimate }) => estimate?.pValue ?? 1);
  return analyses.map((analysis) => ({
    ...analysis.summary,
    ...classifyOutcome(analysis, familyPValues),
  }));
}

function stratifyHistory(loggedDays: readonly LoggedDay[], today: LocalDate): StratifiedHistory {
  const startDate = loggedDays[0]?.date;
  if (!startDate) return { dateRange: null, elapsedDayCount: 0, allDays: [], daysInRange: [] };

  const startEpochDay = toEpochDay(startDate);
  // `today` can still gain incidents, so it has not elapsed and never completes a block.
  const elapsedDayCount = toEpochDay(today) - startEpochDay;
  const completedBlockCount = Math.floor(elapsedDayCount / BLOCK_DAY_COUNT);
  // No test runs below MIN_ELAPSED_DAY_COUNT, so every day counts as progress towards the first.
  const endDate =
    elapsedDayCount < MIN_ELAPSED_DAY_COUNT
      ? today
      : addDays(startDate, completedBlockCount * BLOCK_DAY_COUNT - 1);
  const allDays = loggedDays.map((day) => {
    const dayIndex = toEpochDay(day.date) - startEpochDay;
    const blockIndex = Math.floor(dayIndex / BLOCK_DAY_COUNT);
    return { dayIndex, stratum: `${blockIndex}-${getDayType(day.date)}`, ...day };
  });
  return {
    dateRange: { startDate, endDate },
    elapsedDayCount,
    allDays,
    daysInRange: allDays.filter(({ date }) => date <= endDate),
  };
}

function analyzeFactor(history: StratifiedHistory, factor: Factor): FactorAnalysis {
  const observations = groupRetainedStrata(toObservations(history.daysInRange, factor)).flat();
  const unmetRequirements = listRequirements(observations, history.elapsedDayCount).filter(
    isRequirementUnmet,
  );
  return {
    summary: {
      factor,
      dateRange: history.dateRange,
      totalCounts: countByExposure(toObservations(history.allDays, factor)),
      retainedCounts: countByExposure(observations),
      coOccurringFactors: findCoOccurringFactors(history.daysInRange, factor),
    },
    unmetRequirements,
    estimate: unmetRequirements.length === 0 ? estimateRateRatio(observations) : null,
  };
}

function toObservations(days: readonly StratifiedDay[], factor: Factor): Observation[] {
  return days
    .filter((day) => isFactorKnown(day, factor))
    .map((day) => ({
      dayIndex: day.dayIndex,
      incidentCount: day.incidentCount,
      isExposed: isFactorPresent(day, factor),
      stratum: day.stratum,
    }));
}

function listRequirements(
  observations: readonly Observation[],
  elapsedDayCount: number,
): FactorRequirement[] {
  const { exposed, unexposed } = countByExposure(observations);
  const incidentCount = exposed.incidentCount + unexposed.incidentCount;
  return [
    { kind: "elapsedDays", actualCount: elapsedDayCount, requiredCount: MIN_ELAPSED_DAY_COUNT },
    { kind: "exposedDays", actualCount: exposed.dayCount, requiredCount: MIN_GROUP_DAY_COUNT },
    { kind: "unexposedDays", actualCount: unexposed.dayCount, requiredCount: MIN_GROUP_DAY_COUNT },
    { kind: "incidents", actualCount: incidentCount, requiredCount: MIN_INCIDENT_COUNT },
    { kind: "switches", actualCount: countSwitches(observations), requiredCount: MIN_SWITCH_COUNT },
  ];
}

function classifyOutcome(
  { unmetRequirements, estimate }: FactorAnalysis,
  familyPValues: readonly number[],
): FactorOutcome {
  if (unmetRequirements.length > 0) return { state: "insufficientData", unmetRequirements };
  if (!estimate) return { state: "countsOnly" };

  const adjustedPValue = adjustPValue(estimate.pValue, familyPValues);
  return adjustedPValue <= FACTOR_SIGNIFICANCE_LEVEL
    ? { state: "pattern", estimate, adjustedPValue, direction: getEffectDirection(estimate) }
    : { state: "noPattern", estimate, adjustedPValue };
}
