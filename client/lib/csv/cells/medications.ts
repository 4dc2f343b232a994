import { MAX_MEDICATION_DOSE_LENGTH, MAX_MEDICATION_NAME_LENGTH } from "@/constants/limits";
import type { MedicationDose } from "@/types/entities";

import { joinValues } from "../exportFormat";

export type DoseValues = Omit<MedicationDose, "id">;

// The dose may itself contain one level of parentheses.
const DOSE_PATTERN = new RegExp(
  String.raw`^(.{1,${MAX_MEDICATION_NAME_LENGTH}}?)(?: \(((?:[^()]|\([^()]*\))*)\))?(?: at ((?:[01]\d|2[0-3]):[0-5]\d))?$`,
);

/** "Melatonin (2 mg) at 19:30; Iron" */
export function formatMedications(doses: DoseValues[]): string {
  return joinValues(
    doses.map(({ name, dose, time }) =>
      [name, dose && `(${dose})`, time && `at ${time}`].filter(Boolean).join(" "),
    ),
  );
}

/** Inverse of `formatMedications`. Null when a name or dose exceeds its length limit. */
export function parseMedications(text: string): DoseValues[] | null {
  const doses: DoseValues[] = [];
  for (const entry of text.split(/[;\n]/).filter((part) => part.trim() !== "")) {
    const [, name, dose = "", time = null] = DOSE_PATTERN.exec(entry.trim()) ?? [];
    if (name === undefined || dose.length > MAX_MEDICATION_DOSE_LENGTH) {
      return null;
    }
    doses.push({ name, dose, time });
  }
  return doses;
}
