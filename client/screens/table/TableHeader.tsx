import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IncidentSort, IncidentSortColumn } from "@/types/incidentQuery";

import { columnStyles } from "./tableLayout";

const COLUMNS: IncidentSortColumn[] = ["date", "severity", "location", "precipitators", "duration"];

interface TableHeaderProps {
  sort: IncidentSort;
  isStacked: boolean;
  onPressColumn: (column: IncidentSortColumn) => void;
}

export function TableHeader({ sort, isStacked, onPressColumn }: TableHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.header,
        isStacked && styles.stackedHeader,
        { backgroundColor: colors.surface },
      ]}
    >
      {COLUMNS.map((column) => {
        const isSorted = column === sort.column;
        return (
          <Touchable
            key={column}
            aria-label={t(`table.sortBy.${isSorted ? sort.direction : "unsorted"}`, {
              column: t(`table.columns.${column}.name`),
            })}
            feedback="dim"
            onPress={() => onPressColumn(column)}
            style={[
              styles.cell,
              isStacked ? styles.stackedCell : columnStyles[column],
              !isStacked && column === "duration" && styles.numericCell,
            ]}
          >
            <AppText
              variant="caption"
              weight="semibold"
              color={isSorted ? "primary" : "onSurfaceVariant"}
              numberOfLines={1}
            >
              {t(`table.columns.${column}.label`)}
            </AppText>
            {isSorted && (
              <Icon
                name={sort.direction === "ascending" ? "arrow-up" : "arrow-down"}
                size={12}
                color="primary"
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", marginHorizontal: SPACING.sm, borderRadius: RADII.segment },
  stackedHeader: { flexWrap: "wrap" },
  cell: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
  },
  stackedCell: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 2 },
  numericCell: { justifyContent: "flex-end" },
});
