import type { ReactElement } from "react";
import { type Control, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/Chip";
import {
  formatMedication,
  listSuggestions,
  type Medication,
} from "@/lib/dailyLogs/medicationDoses";
import type { MedicationDose } from "@/types/entities";

interface MedicationSuggestionsProps {
  control: Control<MedicationDose>;
  medications: Medication[];
  onSelect: (medication: Medication) => void;
}

export function MedicationSuggestions({
  control,
  medications,
  onSelect,
}: MedicationSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const typedName = useWatch({ control, name: "name" });
  return (
    <ChipGroup>
      {listSuggestions(medications, typedName).map((medication) => (
        <Chip
          key={medication.name}
          icon="rotate-ccw"
          label={formatMedication(medication)}
          aria-label={t("dailyLog.doseSheet.suggestion", { dose: formatMedication(medication) })}
          onPress={() => onSelect(medication)}
        />
      ))}
    </ChipGroup>
  );
}
