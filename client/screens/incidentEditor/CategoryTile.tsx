import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CategoryIcon } from "@/components/CategoryIcon";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { isSingleSelectKind } from "@/lib/categories/incidentCategoryIds";
import type { Category } from "@/types/entities";

/** Below this width, a word such as "Appointment" fits only beside a smaller icon and margins. */
const NARROW_TILE_WIDTH = 150;

interface CategoryTileProps {
  category: Category;
  width: number;
  isSelected: boolean;
  onChange: (categoryId: string, isSelected: boolean) => void;
}

export function CategoryTile({
  category,
  width,
  isSelected,
  onChange,
}: CategoryTileProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = width < NARROW_TILE_WIDTH;
  return (
    <Touchable
      role={isSingleSelectKind(category.kind) ? "radio" : "checkbox"}
      aria-label={category.label}
      aria-checked={isSelected}
      feedback="dim"
      onPress={() => onChange(category.id, !isSelected)}
      style={[
        styles.tile,
        isNarrow && styles.narrowTile,
        {
          width,
          backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
          borderColor: isSelected ? colors.primary : colors.surface,
        },
      ]}
    >
      <CategoryIcon name={category.icon} size={isNarrow ? 20 : 24} />
      {/* One weight in both states, because a wider label could wrap and move the tiles below. */}
      <AppText variant="bodySmall" weight="medium" style={styles.label}>
        {category.label}
      </AppText>
      {isSelected && (
        <View style={[styles.checkmark, { backgroundColor: colors.primary }]}>
          <Icon name="check" size={13} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: 10,
    paddingRight: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    borderWidth: 2,
  },
  narrowTile: { gap: 6, paddingLeft: 7, paddingRight: 2 },
  label: { flex: 1, minWidth: 0 },
  checkmark: {
    position: "absolute",
    top: -6,
    right: -4,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
