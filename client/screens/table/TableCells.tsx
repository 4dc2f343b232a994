import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import type { Severity } from "@/types/entities";

import { columnStyles } from "./tableLayout";

const EMPTY_CELL = "–";

export interface CellValues {
  date: string;
  time: string;
  severity: Severity;
  location?: string;
  precipitators: string[];
  durationMin: number | null;
  sender?: string;
  detailsPrompt?: string;
}

export function ColumnCells({
  date,
  time,
  severity,
  location,
  precipitators,
  durationMin,
  sender,
  detailsPrompt,
}: CellValues): ReactElement {
  const { t } = useTranslation();
  const firstPrecipitator = precipitators[0] ?? EMPTY_CELL;
  return (
    <>
      <View style={styles.columns}>
        <View style={columnStyles.date}>
          <AppText variant="caption" weight="bold">
            {date}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {time}
          </AppText>
        </View>
        <View style={columnStyles.severity}>
          <SeverityBadge severity={severity} size={26} />
        </View>
        {detailsPrompt ? (
          <AppText variant="caption" weight="bold" color="primary" style={styles.fill}>
            {detailsPrompt}
          </AppText>
        ) : (
          <>
            <AppText variant="caption" style={columnStyles.location}>
              {location ?? EMPTY_CELL}
            </AppText>
            <AppText variant="caption" style={columnStyles.precipitators}>
              {precipitators.length > 1
                ? t("table.row.moreLabels", {
                    label: firstPrecipitator,
                    count: precipitators.length - 1,
                  })
                : firstPrecipitator}
            </AppText>
          </>
        )}
        <AppText variant="caption" weight="semibold" align="right" style={columnStyles.duration}>
          {durationMin === 0 ? t("table.row.underMinute") : (durationMin ?? EMPTY_CELL)}
        </AppText>
      </View>
      {sender && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.sender}>
          {sender}
        </AppText>
      )}
    </>
  );
}

export function StackedCells({
  date,
  time,
  severity,
  location,
  precipitators,
  durationMin,
  sender,
  detailsPrompt,
}: CellValues): ReactElement {
  const formatter = useFormatter();
  const details = [location, ...precipitators, sender].filter(Boolean).join(" · ");
  return (
    <View style={styles.stack}>
      <SeverityBadge severity={severity} size={30} />
      <View style={styles.fill}>
        <View style={styles.firstLine}>
          <AppText variant="label">{`${date}, ${time}`}</AppText>
          {durationMin !== null && (
            <AppText variant="caption" weight="semibold">
              {formatter.formatDuration(durationMin)}
            </AppText>
          )}
        </View>
        {details !== "" && (
          <AppText variant="caption" color="onSurfaceVariant">
            {details}
          </AppText>
        )}
        {detailsPrompt && (
          <AppText variant="caption" weight="bold" color="primary">
            {detailsPrompt}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center" },
  sender: { paddingHorizontal: SPACING.sm },
  stack: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
