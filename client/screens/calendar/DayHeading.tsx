import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { SIZES, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import type { LocalDate } from "@/types/dates";

interface DayHeadingProps {
  date: LocalDate;
  /** When defined, the heading shows a "Today" button. */
  onShowToday?: () => void;
}

export function DayHeading({ date, onShowToday }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {formatter.formatLongDate(date)}
      </AppText>
      {onShowToday && (
        <Button
          variant="tonal"
          isCompact
          label={t("common.today")}
          aria-label={t("calendar.backToToday")}
          onPress={onShowToday}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.sm,
  },
  title: { flexGrow: 1, flexBasis: 190 },
});
