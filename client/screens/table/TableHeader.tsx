import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IncidentSort, IncidentSortColumn } from "@/types/incidentQuery";

import { columnStyles, DIRECTION_ICONS, TABLE_COLUMNS } from "./tableLayout";

interface TableHeaderProps {
  sort: IncidentSort;
  onPressColumn: (column: IncidentSortColumn) => void;
}

export function TableHeader({ sort, onPressColumn }: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.surface }]}>
      {TABLE_COLUMNS.map((column) => {
        const isSorted = column === sort.column;
        return (
          <Touchable
            key={column}
            aria-label={t(`table.sortBy.${isSorted ? sort.direction : "unsorted"}`, {
              column: t(`table.columns.${column}.name`),
            })}
            feedback="dim"
            onPress={() => onPressColumn(column)}
            style={[styles.cell, columnStyles[column], column === "duration" && styles.numericCell]}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={isSorted ? "primary" : "onSurfaceVariant"}
              numberOfLines={1}
            >
              {t(`table.columns.${column}.label`)}
            </AppText>
            {isSorted && <Icon name={DIRECTION_ICONS[sort.direction]} size={12} color="primary" />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", marginHorizontal: SPACING.sm, borderRadius: RADII.segment },
  cell: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
  },
  numericCell: { justifyContent: "flex-end" },
});
