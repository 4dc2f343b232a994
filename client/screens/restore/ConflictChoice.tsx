import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import {
  describeRecord,
  describeRecordType,
  type FieldDifference,
  listDifferences,
} from "@/lib/backup/describeRecord";
import type { Conflict, ConflictSide } from "@/types/merge";

const SIDES = ["local", "incoming"] as const;

interface VersionTileProps {
  side: ConflictSide;
  differences: FieldDifference[];
  isSelected: boolean;
  onPress: () => void;
}

function VersionTile({ side, differences, isSelected, onPress }: VersionTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`restore.conflicts.${side}`);
  const values = differences.map((field) => `${field.label}: ${field[side]}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, ...values].join(", ")}
      feedback="dim"
      onPress={onPress}
      style={[
        styles.tile,
        isSelected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
    >
      <View style={styles.tileHeader}>
        <AppText variant="caption" weight="bold" color="primary">
          {title}
        </AppText>
        <Icon
          name={isSelected ? "check-circle" : "circle"}
          size={16}
          color={isSelected ? "primary" : "outline"}
        />
      </View>
      {differences.map((field) => (
        <View key={field.label}>
          <AppText variant="caption" color="onSurfaceVariant">
            {field.label}
          </AppText>
          <AppText variant="bodySmall" weight="medium">
            {field[side]}
          </AppText>
        </View>
      ))}
    </Touchable>
  );
}

interface ConflictChoiceProps {
  conflict: Conflict;
  labels: Map<string, string>;
  selectedSide: ConflictSide | undefined;
  onSelect: (side: ConflictSide) => void;
}

/** The two versions of a record, side by side. */
export function ConflictChoice({
  conflict,
  labels,
  selectedSide,
  onSelect,
}: ConflictChoiceProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const context = { t, formatter: useFormatter(), labels };
  const title = describeRecord(context, conflict.local);
  const differences = listDifferences(context, conflict);
  return (
    <View style={styles.choice}>
      <View>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {describeRecordType(context, conflict.local)}
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.tiles, isLargeText && styles.stackedTiles]}
      >
        {SIDES.map((side) => (
          <VersionTile
            key={side}
            side={side}
            differences={differences}
            isSelected={side === selectedSide}
            onPress={() => onSelect(side)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: SPACING.sm, marginTop: SPACING.xs },
  tiles: { flexDirection: "row", gap: SPACING.sm },
  stackedTiles: { flexDirection: "column" },
  tile: { flex: 1, gap: SPACING.sm, padding: 10, borderRadius: RADII.tile, borderWidth: 2 },
  tileHeader: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
