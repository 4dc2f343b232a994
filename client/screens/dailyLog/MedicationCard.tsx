import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipGroup } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/contexts/LocaleContext";
import { createId } from "@/lib/createId";
import {
  formatMedication,
  listMissingDoses,
  sortDosesByTime,
  upsertDoses,
} from "@/lib/dailyLogs/medicationDoses";
import type { LocalDate } from "@/types/dates";
import type { MedicationDose } from "@/types/entities";

import { type DoseEdit, MedicationDoseSheet } from "./MedicationDoseSheet";
import { SavedIndicator } from "./SavedIndicator";
import type { DailyLogWrite } from "./useDailyLogAutosave";

interface MedicationCardProps {
  date: LocalDate;
  doses: MedicationDose[];
  /** Doses of the latest earlier log that has any. */
  previousDoses: MedicationDose[];
  isSaved: boolean;
  onSave: (write: DailyLogWrite) => void;
}

export function MedicationCard({
  date,
  doses,
  previousDoses,
  isSaved,
  onSave,
}: MedicationCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [doseEdit, setDoseEdit] = useState<DoseEdit | null>(null);
  const missingDoses = listMissingDoses(doses, previousDoses);

  function describeDose(dose: MedicationDose): string {
    return dose.time === null
      ? formatMedication(dose)
      : t("dailyLog.medication.doseAtTime", {
          dose: formatMedication(dose),
          time: formatter.formatTime(dose.time),
        });
  }

  function openDoseSheet(dose: MedicationDose): void {
    setDoseEdit({ date, doses, dose });
  }

  function copyMissingDoses(): void {
    const copies = missingDoses.map((dose) => ({ ...dose, id: createId() }));
    onSave({ date, changes: { medicationDoses: upsertDoses(doses, copies) } });
  }

  return (
    <Card
      icon="plus-square"
      title={t("dailyLog.medication.title")}
      description={doses.length === 0 ? t("dailyLog.medication.empty") : undefined}
      trailing={isSaved && <SavedIndicator />}
    >
      {sortDosesByTime(doses).map((dose) => (
        <ListRow
          key={dose.id}
          aria-label={t("dailyLog.medication.edit", { dose: describeDose(dose) })}
          title={dose.name}
          subtitle={[dose.dose, dose.time && formatter.formatTime(dose.time)]
            .filter(Boolean)
            .join(" · ")}
          trailing={<Icon name="edit-2" size={16} />}
          onPress={() => openDoseSheet(dose)}
        />
      ))}
      <ChipGroup>
        <Button
          variant="tonal"
          isCompact
          icon="plus"
          label={t("common.add")}
          aria-label={t("dailyLog.medication.add")}
          onPress={() => openDoseSheet({ id: createId(), name: "", dose: "", time: null })}
        />
        {missingDoses.length > 0 && (
          <Button
            variant="tonal"
            isCompact
            icon="repeat"
            label={t("dailyLog.medication.copyPrevious")}
            onPress={copyMissingDoses}
          />
        )}
      </ChipGroup>
      {missingDoses.length > 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t("dailyLog.medication.copyPreviousHint", {
            doses: formatter.formatList(missingDoses.map(describeDose)),
          })}
        </AppText>
      )}
      {doseEdit && (
        <MedicationDoseSheet edit={doseEdit} onSave={onSave} onClose={() => setDoseEdit(null)} />
      )}
    </Card>
  );
}
