import type { Factor, LoggedDay } from "@/types/comparisons";

export const FACTORS: readonly Factor[] = ["gluten", "casein", "sleep"];

/** Minimum number of exposed days, and of unexposed days, for any statement about a factor. */
export const MIN_GROUP_DAY_COUNT = 10;

const MIN_CO_OCCURRENCE_PREVALENCE = 2 / 3;
const MIN_PREVALENCE_DIFFERENCE = 0.25;

export function isFactorKnown(day: LoggedDay, factor: Factor): boolean {
  return day[factor] !== "unknown";
}

/** Also false for an unknown value, which `isFactorKnown` distinguishes from an absent factor. */
export function isFactorPresent(day: LoggedDay, factor: Factor): boolean {
  if (factor === "sleep") return day.sleep === "poor";
  return day[factor] === "some" || day[factor] === "high";
}

export function findCoOccurringFactors(loggedDays: readonly LoggedDay[], factor: Factor): Factor[] {
  return FACTORS.filter(
    (otherFactor) => otherFactor !== factor && isCoOccurring(loggedDays, factor, otherFactor),
  );
}

function isCoOccurring(
  loggedDays: readonly LoggedDay[],
  factor: Factor,
  otherFactor: Factor,
): boolean {
  const knownDays = loggedDays.filter(
    (day) => isFactorKnown(day, factor) && isFactorKnown(day, otherFactor),
  );
  const exposedDays = knownDays.filter((day) => isFactorPresent(day, factor));
  const unexposedDays = knownDays.filter((day) => !isFactorPresent(day, factor));
  if (Math.min(exposedDays.length, unexposedDays.length) < MIN_GROUP_DAY_COUNT) return false;

  const exposedPrevalence = computePrevalence(exposedDays, otherFactor);
  const unexposedPrevalence = computePrevalence(unexposedDays, otherFactor);
  // An `otherFactor` that is equally prevalent in both groups cannot confound the comparison.
  return (
    exposedPrevalence >= MIN_CO_OCCURRENCE_PREVALENCE &&
    exposedPrevalence - unexposedPrevalence >= MIN_PREVALENCE_DIFFERENCE
  );
}

function computePrevalence(days: readonly LoggedDay[], factor: Factor): number {
  return days.filter((day) => isFactorPresent(day, factor)).length / days.length;
}
