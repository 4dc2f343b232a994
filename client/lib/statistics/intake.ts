import { countDays } from "@/lib/dates/localDate";
import type { ExposureCounts, Factor, LoggedDay } from "@/types/comparisons";
import type { Overview } from "@/types/statistics";

import { isFactorKnown, isFactorPresent } from "./factors";
import { countByExposure } from "./observations";

export const INTAKE_FACTORS = ["gluten", "casein"] as const satisfies readonly Factor[];

export type IntakeFactor = (typeof INTAKE_FACTORS)[number];

interface IntakeCounts extends ExposureCounts {
  /** Logged days on which the factor is unknown. */
  unknownDayCount: number;
}

export function countIntake(loggedDays: readonly LoggedDay[], factor: IntakeFactor): IntakeCounts {
  const knownDays = loggedDays
    .filter((day) => isFactorKnown(day, factor))
    .map((day) => ({ incidentCount: day.incidentCount, isExposed: isFactorPresent(day, factor) }));
  return { ...countByExposure(knownDays), unknownDayCount: loggedDays.length - knownDays.length };
}

export function countUnloggedDays({ filter, loggedDays }: Overview): number {
  return countDays(filter.dateRange) - loggedDays.length;
}
