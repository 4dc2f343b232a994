import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useFormatter } from "@/contexts/LocaleContext";
import { confirmDiscard } from "@/hooks/useDiscardGuard";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { type Medication, upsertDoses } from "@/lib/dailyLogs/medicationDoses";
import { medicationDoseSchema } from "@/lib/validation/dailyLog";
import type { LocalDate } from "@/types/dates";
import type { MedicationDose } from "@/types/entities";

import { DoseTimeField } from "./DoseTimeField";
import { MedicationSuggestions } from "./MedicationSuggestions";
import type { DailyLogWrite } from "./useDailyLogAutosave";

/** Captured when the sheet opens, so that a save after midnight still writes to `date`. */
export interface DoseEdit {
  date: LocalDate;
  /** Every dose of `date`. It includes `dose` unless that is new. */
  doses: MedicationDose[];
  dose: MedicationDose;
}

interface MedicationDoseSheetProps {
  edit: DoseEdit;
  onSave: (write: DailyLogWrite) => void;
  onClose: () => void;
}

export function MedicationDoseSheet({
  edit: { date, doses, dose },
  onSave,
  onClose,
}: MedicationDoseSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { id: individualId } = useCurrentIndividual();
  const { data: medications } = useRepositoryQuery(["medications", individualId], ({ dailyLogs }) =>
    dailyLogs.listMedications(individualId),
  );
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: dose,
    resolver: standardSchemaResolver(medicationDoseSchema),
  });
  const { isDirty } = useFormState({ control });
  const isNewDose = !doses.includes(dose);

  function saveDoses(medicationDoses: MedicationDose[]): void {
    onSave({ date, changes: { medicationDoses }, onSuccess: onClose });
  }

  function submitForm(): void {
    void handleSubmit((editedDose) => saveDoses(upsertDoses(doses, [editedDose])))();
  }

  function applySuggestion(medication: Medication): void {
    setValue("name", medication.name, { shouldDirty: true, shouldValidate: true });
    setValue("dose", medication.dose, { shouldDirty: true, shouldValidate: true });
  }

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard(t))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(isNewDose ? "dailyLog.doseSheet.addTitle" : "dailyLog.doseSheet.editTitle")}
      description={formatter.formatLongDate(date)}
      onClose={requestClose}
      footer={<Button label={t("common.save")} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("dailyLog.doseSheet.name")}
        autoCorrect={false}
        autoComplete="off"
      />
      <MedicationSuggestions
        control={control}
        medications={medications ?? []}
        onSelect={applySuggestion}
      />
      <FormTextField
        control={control}
        name="dose"
        label={t("dailyLog.doseSheet.dose")}
        placeholder={t("dailyLog.doseSheet.dosePlaceholder")}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <DoseTimeField control={control} />
      {!isNewDose && (
        <Button
          variant="destructiveText"
          isCompact
          icon="trash-2"
          label={t("dailyLog.doseSheet.remove")}
          onPress={() => saveDoses(doses.filter(({ id }) => id !== dose.id))}
        />
      )}
    </Sheet>
  );
}
