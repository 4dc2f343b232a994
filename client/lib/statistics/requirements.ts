import type { Requirement } from "@/types/comparisons";

/** Minimum for both groups together, in factor and intervention comparisons. */
export const MIN_INCIDENT_COUNT = 20;

export function isRequirementUnmet({ actualCount, requiredCount }: Requirement<string>): boolean {
  return actualCount < requiredCount;
}
