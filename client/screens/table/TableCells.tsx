import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SPACING } from "@/constants/theme";
import type { Severity } from "@/types/entities";

import { columnStyles } from "./tableLayout";

const EMPTY_CELL = "–";

export interface CellValues {
  date: string;
  time: string;
  severity: Severity;
  location?: string;
  precipitators?: string;
  duration?: string;
  sender?: string;
  detailsPrompt?: string;
}

export function ColumnCells({
  date,
  time,
  severity,
  location,
  precipitators,
  duration,
  sender,
  detailsPrompt,
}: CellValues): ReactElement {
  return (
    <>
      <View style={styles.columns}>
        <AppText variant="caption" weight="bold" style={columnStyles.date}>
          {`${date}\n`}
          <AppText variant="caption" color="onSurfaceVariant">
            {time}
          </AppText>
        </AppText>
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
              {precipitators ?? EMPTY_CELL}
            </AppText>
          </>
        )}
        <AppText variant="caption" weight="semibold" align="right" style={columnStyles.duration}>
          {duration ?? EMPTY_CELL}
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
  duration,
  sender,
  detailsPrompt,
}: CellValues): ReactElement {
  const details = [location, precipitators, sender].filter(Boolean).join(" · ");
  return (
    <>
      <SeverityBadge severity={severity} size={30} />
      <View style={styles.fill}>
        <View style={styles.firstLine}>
          <AppText variant="label">{`${date}, ${time}`}</AppText>
          {duration && (
            <AppText variant="caption" weight="semibold">
              {duration}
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
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: "row", alignItems: "center" },
  sender: { paddingHorizontal: SPACING.sm },
  firstLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
