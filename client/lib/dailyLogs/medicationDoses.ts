import { minutesInDay } from "date-fns/constants";

import { toMinuteOfDay } from "@/lib/dates/minuteOfDay";
import { normalizeLabel } from "@/lib/text";
import type { LocalTime } from "@/types/dates";
import type { MedicationDose } from "@/types/entities";

export type Medication = Pick<MedicationDose, "name" | "dose">;

const MAX_SUGGESTION_COUNT = 4;

/** "Melatonin 2 mg" */
export function formatMedication({ name, dose }: Medication): string {
  return `${name} ${dose}`.trim();
}

/** Comparison key that ignores case and spacing, except in a mixed number such as "1 1/2". */
export function normalizeAmount(amount: string): string {
  return normalizeLabel(amount)
    .replace(/\s+/g, " ")
    .replace(/(?<!\d) | (?!\d)/g, "");
}

/** Equal for two entries of the same medication, amount and time. */
export function getDoseKey({ name, dose, time }: Omit<MedicationDose, "id">): string {
  return JSON.stringify([normalizeLabel(name), normalizeAmount(dose), time]);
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
function getSortMinute(time: LocalTime | null): number {
  return time === null ? minutesInDay : toMinuteOfDay(time);
}

/** Untimed doses sort last. */
export function sortDosesByTime(doses: MedicationDose[]): MedicationDose[] {
  return [...doses].sort((first, second) => getSortMinute(first.time) - getSortMinute(second.time));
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
    Math.abs(getSortMinute(time) - getSortMinute(target.time));
  const getAmountRank = ({ dose }: MedicationDose): number =>
    normalizeAmount(dose) === normalizeAmount(target.dose) ? 0 : 1;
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
