import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { DayStatusRow, NO_INCIDENTS } from "@/components/DayStatusRow";
import { QueryView } from "@/components/QueryView";
import { ScrollContent } from "@/components/ScrollContent";
import { useToday } from "@/contexts/LocaleContext";
import { useSelectedDate } from "@/hooks/useSelectedDate";

import { DateStepper } from "./DateStepper";
import { DeleteDailyLogButton } from "./DeleteDailyLogButton";
import { FactorsCard } from "./FactorsCard";
import { MedicationCard } from "./MedicationCard";
import { useDailyLogAutosave } from "./useDailyLogAutosave";

export function DailyLogScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [date, selectDate] = useSelectedDate();
  const { query, values, isSaving, savedChanges, saveChanges } = useDailyLogAutosave(date);
  const saveStatus = t(isSaving ? "dailyLog.saving" : "dailyLog.saved");

  return (
    <>
      <DateStepper date={date} onChange={selectDate} />
      <QueryView query={query}>
        {({ dailyLog, summary, previousDoses }) => (
          // Placeholder data belongs to the previously selected date and must not be edited.
          <ScrollContent hasFloatingButton style={query.isPlaceholderData && styles.inert}>
            <DayStatusRow
              summary={summary ?? (dailyLog ? NO_INCIDENTS : undefined)}
              caption={dailyLog ? saveStatus : undefined}
              onLogNoIncidents={() => saveChanges({ date, changes: {} })}
            />
            <FactorsCard
              values={values}
              isSaved={Boolean(savedChanges.gluten ?? savedChanges.casein ?? savedChanges.sleep)}
              onChange={(changes) => saveChanges({ date, changes })}
            />
            <MedicationCard
              date={date}
              doses={values.medicationDoses}
              previousDoses={previousDoses}
              isSaved={Boolean(savedChanges.medicationDoses)}
              onSave={saveChanges}
            />
            {date !== today && (
              <Button
                variant="text"
                icon="corner-up-right"
                isCompact
                label={t("calendar.backToToday")}
                onPress={() => selectDate(today)}
              />
            )}
            {dailyLog && <DeleteDailyLogButton dailyLog={dailyLog} />}
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
