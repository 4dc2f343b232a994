import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { DayMarker } from "@/components/DayMarker";
import { SPACING } from "@/constants/theme";

import { MARKER_SIZE } from "./CalendarDay";
import { InterventionMarker } from "./InterventionMarker";

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
}

/** Hidden from screen readers, because each day's accessible name describes its markers. */
export function CalendarLegend({ hasInterventions }: { hasInterventions: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={t("calendar.highestSeverity")}>
        <DayMarker summary={{ highestSeverity: 3 }} size={MARKER_SIZE} />
      </LegendItem>
      <LegendItem label={t("calendar.noIncidents")}>
        <DayMarker summary={{ highestSeverity: null }} size={MARKER_SIZE} />
      </LegendItem>
      {hasInterventions && (
        <LegendItem label={t("calendar.intervention")}>
          <InterventionMarker />
        </LegendItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    marginTop: SPACING.sm,
  },
  item: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
