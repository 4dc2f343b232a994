import { getWeekday } from "@/lib/dates/localDate";
import { groupBy } from "@/lib/groupBy";
import type { ExposureCounts, Observation } from "@/types/comparisons";
import type { LocalDate } from "@/types/dates";

const SUNDAY = 0;
const SATURDAY = 6;

export function getDayType(date: LocalDate): "weekday" | "weekend" {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY ? "weekend" : "weekday";
}

export function countByExposure(
  observations: readonly Pick<Observation, "isExposed" | "incidentCount">[],
): ExposureCounts {
  const exposed = { dayCount: 0, incidentCount: 0 };
  const unexposed = { dayCount: 0, incidentCount: 0 };
  for (const { isExposed, incidentCount } of observations) {
    const group = isExposed ? exposed : unexposed;
    group.dayCount += 1;
    group.incidentCount += incidentCount;
  }
  return { exposed, unexposed };
}

/** Groups `observations` by stratum and drops each stratum that lacks exposed or unexposed days. */
export function groupRetainedStrata(observations: readonly Observation[]): Observation[][] {
  const strata = groupBy(observations, ({ stratum }) => stratum);
  return Array.from(strata.values()).filter(
    (stratum) =>
      stratum.some(({ isExposed }) => isExposed) && stratum.some(({ isExposed }) => !isExposed),
  );
}

/** Counts changes of exposure between successive observations in `dayIndex` order. */
export function countSwitches(observations: readonly Observation[]): number {
  const exposures = [...observations]
    .sort((first, second) => first.dayIndex - second.dayIndex)
    .map(({ isExposed }) => isExposed);
  return exposures.filter((isExposed, index) => index > 0 && isExposed !== exposures[index - 1])
    .length;
}
