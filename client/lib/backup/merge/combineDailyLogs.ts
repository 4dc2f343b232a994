import { getDoseKey } from "@/lib/dailyLogs/medicationDoses";
import { normalizeLabel } from "@/lib/text";
import type { DailyLog, MedicationDose, StoredDose } from "@/types/entities";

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

/** Keeps every known value of both logs; `preferred` decides only those that disagree. */
export function combineDailyLogs(preferred: DailyLog, other: DailyLog): DailyLog {
  // A log that has the revision of a dose, but not the dose, has removed it.
  const addedDoses = listUnpairedDoses(preferred.medicationDoses, other.medicationDoses).filter(
    ({ revisionId }) => !preferred.revisionIds.includes(revisionId),
  );
  return {
    ...preferred,
    gluten: preferred.gluten === "unknown" ? other.gluten : preferred.gluten,
    casein: preferred.casein === "unknown" ? other.casein : preferred.casein,
    sleep: preferred.sleep === "unknown" ? other.sleep : preferred.sleep,
    medicationDoses: [...preferred.medicationDoses, ...addedDoses],
  };
}
