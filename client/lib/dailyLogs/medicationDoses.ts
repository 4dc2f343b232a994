import { minutesInDay, minutesInHour } from "date-fns/constants";

import { normalizeLabel } from "@/lib/text";
import type { LocalTime } from "@/types/dates";
import type { MedicationDose } from "@/types/entities";

export type Medication = Pick<MedicationDose, "name" | "dose">;

const MAX_SUGGESTION_COUNT = 4;

/** "Melatonin 2 mg" */
export function formatMedication({ name, dose }: Medication): string {
  return `${name} ${dose}`.trim();
}

/** The first `medications` whose name contains `typedName` without being equal to it. */
export function listSuggestions(medications: Medication[], typedName: string): Medication[] {
  const searchText = normalizeLabel(typedName);
  return medications
    .filter(({ name }) => {
      const normalizedName = normalizeLabel(name);
      return normalizedName !== searchText && normalizedName.includes(searchText);
    })
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** A null `time` maps to the end of the day. */
function toMinuteOfDay(time: LocalTime | null): number {
  return time === null
    ? minutesInDay
    : Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Untimed doses sort last. */
export function sortDosesByTime(doses: MedicationDose[]): MedicationDose[] {
  return [...doses].sort((first, second) => toMinuteOfDay(first.time) - toMinuteOfDay(second.time));
}

/** Inserts or replaces by ID, and sorts by time. */
export function upsertDoses(
  doses: MedicationDose[],
  changedDoses: MedicationDose[],
): MedicationDose[] {
  const dosesById = new Map([...doses, ...changedDoses].map((dose) => [dose.id, dose]));
  return sortDosesByTime([...dosesById.values()]);
}

/** The candidate of the same name that is nearest in time; an equal amount breaks a tie. */
function findNearestDose(
  candidates: MedicationDose[],
  target: MedicationDose,
): MedicationDose | undefined {
  const getDistanceMin = ({ time }: MedicationDose): number =>
    Math.abs(toMinuteOfDay(time) - toMinuteOfDay(target.time));
  const getAmountRank = ({ dose }: MedicationDose): number =>
    normalizeLabel(dose) === normalizeLabel(target.dose) ? 0 : 1;
  return candidates
    .filter(({ name }) => normalizeLabel(name) === normalizeLabel(target.name))
    .sort(
      (first, second) =>
        getDistanceMin(first) - getDistanceMin(second) ||
        getAmountRank(first) - getAmountRank(second),
    )[0];
}

/**
 * The `previousDoses` that have no counterpart in `currentDoses`. Doses match by name, so one whose
 * time or amount was edited is not copied a second time.
 */
export function listMissingDoses(
  currentDoses: MedicationDose[],
  previousDoses: MedicationDose[],
): MedicationDose[] {
  let missingDoses = previousDoses;
  for (const currentDose of currentDoses) {
    const matchedDose = findNearestDose(missingDoses, currentDose);
    missingDoses = missingDoses.filter((dose) => dose !== matchedDose);
  }
  return missingDoses;
}
