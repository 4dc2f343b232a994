import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { useToday } from "@/contexts/LocaleContext";
import { createDateParams } from "@/hooks/useSelectedDate";
import { formatMedication, sortDosesByTime } from "@/lib/dailyLogs/medicationDoses";
import type { LocalDate } from "@/types/dates";
import type { DailyLog } from "@/types/entities";
import type { TabScreenProps } from "@/types/routes";

interface DailyLogRowProps {
  date: LocalDate;
  dailyLog: DailyLog | null;
}

function describeDailyLog(t: TFunction, dailyLog: DailyLog): string {
  const { gluten, casein, sleep, medicationDoses } = dailyLog;
  return [
    gluten !== "unknown" && t(`calendar.dailyLog.gluten.${gluten}`),
    casein !== "unknown" && t(`calendar.dailyLog.casein.${casein}`),
    sleep !== "unknown" && t(`calendar.dailyLog.sleep.${sleep}`),
    ...sortDosesByTime(medicationDoses).map(formatMedication),
  ]
    .filter(Boolean)
    .join(" · ");
}

export function DailyLogRow({ date, dailyLog }: DailyLogRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<"Calendar">["navigation"]>();
  const today = useToday();
  const description = dailyLog && describeDailyLog(t, dailyLog);
  return (
    <ListRow
      icon="sun"
      title={t("calendar.dailyLog.title")}
      subtitle={description || t("calendar.dailyLog.empty")}
      hasChevron
      onPress={() => navigation.navigate("DailyLog", createDateParams(date, today))}
    />
  );
}
