import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IncidentSort } from "@/types/incidentQuery";

import { DIRECTION_ICONS } from "./tableLayout";

interface TableSortBarProps {
  sort: IncidentSort;
  onPressColumn: () => void;
  onPressDirection: () => void;
}

/** Replaces `TableHeader` above stacked rows, which have no columns to align headings with. */
export function TableSortBar({
  sort,
  onPressColumn,
  onPressDirection,
}: TableSortBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const columnName = t(`table.sortBar.${sort.column}.name`);
  const direction = t(`table.sortBar.${sort.column}.${sort.direction}`);

  return (
    <View style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={t("table.sortBar.columnButton", { column: columnName })}
        feedback="dim"
        onPress={onPressColumn}
        style={styles.button}
      >
        <AppText variant="caption" weight="semibold" color="onSurfaceVariant">
          {t("table.sortBar.title")}
        </AppText>
        <AppText variant="caption" weight="bold" color="primary">
          {columnName}
        </AppText>
        <Icon name="chevron-down" size={14} color="primary" />
      </Touchable>
      <Touchable
        aria-label={t("table.sortBar.directionButton", { direction })}
        feedback="dim"
        onPress={onPressDirection}
        style={styles.button}
      >
        <AppText variant="caption" weight="bold" color="primary">
          {direction}
        </AppText>
        <Icon name={DIRECTION_ICONS[sort.direction]} size={14} color="primary" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginHorizontal: SPACING.sm,
    borderRadius: RADII.segment,
  },
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
