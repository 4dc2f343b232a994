import { getDoseKey } from "@/lib/dailyLogs/medicationDoses";
import { normalizeLabel } from "@/lib/text";
import type { Factor } from "@/types/comparisons";
import type { DailyLog, MedicationDose, StoredDose } from "@/types/entities";

import { hasCommonRevision } from "./revisions";

type DoseMatcher = (first: MedicationDose, second: MedicationDose) => boolean;

/** In order of precedence. The last two pair versions of one dose whose values disagree. */
const DOSE_MATCHERS: DoseMatcher[] = [
  (first, second) => getDoseKey(first) === getDoseKey(second),
  (first, second) => first.id === second.id,
  (first, second) =>
    first.time !== null &&
    first.time === second.time &&
    normalizeLabel(first.name) === normalizeLabel(second.name),
];

/** The doses of `other` that remain after pairing one to one, which keeps a dose listed twice. */
function listUnpairedDoses(preferred: StoredDose[], other: StoredDose[]): StoredDose[] {
  const unpairedPreferred = new Set(preferred);
  const unpairedOther = new Set(other);
  for (const isMatch of DOSE_MATCHERS) {
    for (const dose of [...unpairedPreferred]) {
      const match = [...unpairedOther].find((candidate) => isMatch(dose, candidate));
      if (match) {
        unpairedPreferred.delete(dose);
        unpairedOther.delete(match);
      }
    }
  }
  return [...unpairedOther];
}

/** Returns the log whose value of `factor` is kept. */
function selectFactorSource(preferred: DailyLog, other: DailyLog, factor: Factor): DailyLog {
  if (preferred[factor] !== "unknown") {
    return preferred;
  }
  // A log that has the revision of a value, but not the value, has cleared it. When that revision
  // is unrecorded, only a recorded clearing of a shared log counts.
  const revisionId = other.factorRevisionIds?.[factor];
  const isCleared =
    revisionId === undefined
      ? preferred.factorRevisionIds?.[factor] !== undefined && hasCommonRevision(preferred, other)
      : preferred.revisionIds.includes(revisionId);
  return isCleared ? preferred : other;
}

/** Adds the values of `other` that `preferred` never had; `preferred` decides the rest. */
export function combineDailyLogs(preferred: DailyLog, other: DailyLog): DailyLog {
  // A log that has the revision of a dose, but not the dose, has removed it.
  const addedDoses = listUnpairedDoses(preferred.medicationDoses, other.medicationDoses).filter(
    ({ revisionId }) => !preferred.revisionIds.includes(revisionId),
  );
  const glutenSource = selectFactorSource(preferred, other, "gluten");
  const caseinSource = selectFactorSource(preferred, other, "casein");
  const sleepSource = selectFactorSource(preferred, other, "sleep");
  return {
    ...preferred,
    gluten: glutenSource.gluten,
    casein: caseinSource.casein,
    sleep: sleepSource.sleep,
    factorRevisionIds: {
      gluten: glutenSource.factorRevisionIds?.gluten,
      casein: caseinSource.factorRevisionIds?.casein,
      sleep: sleepSource.factorRevisionIds?.sleep,
    },
    medicationDoses: [...preferred.medicationDoses, ...addedDoses],
  };
}
