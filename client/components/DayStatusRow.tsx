import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { DaySummary } from "@/types/incidentQuery";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { DayMarker } from "./DayMarker";

type DayStatus = Omit<DaySummary, "date">;

export const NO_INCIDENTS: DayStatus = { incidentCount: 0, highestSeverity: null };

interface DayStatusRowProps {
  /** Undefined for a day that is not logged. */
  summary: DayStatus | undefined;
  /** Shown at the end of the row of a logged day. */
  caption?: string;
  onLogNoIncidents: () => void;
}

/** A day's incident count, or a "No incidents" button when the day is not logged. */
export function DayStatusRow({
  summary,
  caption,
  onLogNoIncidents,
}: DayStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getLabel(): string {
    if (summary === undefined) {
      return t("dailyLog.status.notLogged");
    }
    return summary.incidentCount === 0
      ? t("dailyLog.status.noIncidents")
      : t("dailyLog.status.incidents", { count: summary.incidentCount });
  }

  return (
    <View style={[styles.row, { borderColor: colors.divider }]}>
      <View style={styles.status}>
        <View style={styles.marker}>
          <DayMarker summary={summary} size={26} />
        </View>
        <AppText variant="label">{getLabel()}</AppText>
      </View>
      {summary === undefined && (
        <Button
          variant="tonal"
          isCompact
          label={t("dailyLog.status.logNoIncidents")}
          onPress={onLogNoIncidents}
        />
      )}
      {caption !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // minHeight fits the button, so the controls below do not move when it disappears.
  row: {
    minHeight: 62,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  status: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  // The width of a ListRow badge, so the labels of adjacent rows align.
  marker: { width: 40, alignItems: "center" },
});
