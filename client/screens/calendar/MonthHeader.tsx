import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { COMPACT_MAX_FONT_SCALE, SIZES, SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { getMonthRange } from "@/lib/dates/getMonthRange";
import { pickDate } from "@/stores/dialogStore";
import type { DateRange, LocalDate } from "@/types/dates";

interface MonthHeaderProps {
  month: DateRange;
  selectedDate: LocalDate;
  onShiftMonth: (monthCount: number) => void;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthHeader({
  month,
  selectedDate,
  onShiftMonth,
  onSelectDate,
}: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { screenReader } = useAdapters();
  const today = useToday();
  const title = formatter.formatMonth(month.startDate);

  function shiftMonth(monthCount: number): void {
    onShiftMonth(monthCount);
    const { startDate } = getMonthRange(month.startDate, monthCount);
    screenReader.announceMessage(formatter.formatMonth(startDate));
  }

  async function openDatePicker(): Promise<void> {
    const date = await pickDate({
      title: t("calendar.goToDate"),
      value: selectedDate < today ? selectedDate : today,
      maximumDate: today,
    });
    if (date !== null) {
      onSelectDate(date);
    }
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t("calendar.previousMonth")}
        onPress={() => shiftMonth(-1)}
      />
      <Touchable
        aria-label={t("calendar.monthButton", { month: title })}
        feedback="dim"
        onPress={openDatePicker}
        style={styles.title}
      >
        <AppText variant="subheading" align="center" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        <Icon name="chevron-down" size={16} color="onSurfaceVariant" />
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t("calendar.nextMonth")}
        onPress={() => shiftMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  title: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
});
