import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { listCategoryLabels } from "@/lib/categories/listCategoryLabels";
import { isMissingDetails } from "@/lib/incidents/isMissingDetails";
import type { IncidentListItem } from "@/types/incidentQuery";

import { type CellValues, ColumnCells, StackedCells } from "./TableCells";

interface TableRowProps {
  incident: IncidentListItem;
  categoryLabels: ReadonlyMap<string, string>;
  isStacked: boolean;
}

function summarizeLabels(t: TFunction, [label, ...otherLabels]: string[]): string | undefined {
  return label !== undefined && otherLabels.length > 0
    ? t("table.row.moreLabels", { label, count: otherLabels.length })
    : label;
}

export function TableRow({ incident, categoryLabels, isStacked }: TableRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useToday();
  const navigation = useNavigation();
  const { id: incidentId, individualId, localDate, severity, durationMin, receivedFrom } = incident;
  const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
  const shortDate = formatter.formatShortDate(localDate);
  const precipitators = listCategoryLabels(incident, "precipitator", categoryLabels);
  const duration = durationMin === null ? undefined : formatter.formatDuration(durationMin);
  const minutes = durationMin === 0 ? t("table.row.underMinute") : durationMin?.toString();
  const values: CellValues = {
    // A four-digit year does not fit on one line of the date column.
    date:
      isStacked || isCurrentYear
        ? shortDate
        : t("table.row.dateWithYear", {
            date: formatter.formatDayMonth(localDate),
            year: localDate.slice(2, 4),
          }),
    time: formatter.formatStartTime(incident),
    severity,
    location: listCategoryLabels(incident, "location", categoryLabels)[0],
    precipitators: isStacked ? precipitators.join(" · ") : summarizeLabels(t, precipitators),
    duration: isStacked ? duration : minutes,
    sender: receivedFrom ? t("table.row.receivedFrom", { name: receivedFrom }) : undefined,
    detailsPrompt: isMissingDetails(incident) ? t("table.row.addDetails") : undefined,
  };
  const accessibleName = [
    shortDate,
    values.time,
    formatter.formatSeverity(severity),
    values.location,
    ...precipitators,
    duration,
    values.sender,
    values.detailsPrompt,
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <Touchable
      testID="table-row"
      aria-label={accessibleName}
      feedback="dim"
      onPress={() => navigation.navigate("IncidentEditor", { individualId, incidentId })}
      style={[styles.row, isStacked && styles.stackedRow, { borderColor: colors.divider }]}
    >
      {isStacked ? <StackedCells {...values} /> : <ColumnCells {...values} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: "center",
    marginHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  stackedRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});
