import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CategoryIcon } from "@/components/CategoryIcon";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { Category } from "@/types/entities";

/** Outlined like `ListRow`, but not pressable itself, so it can hold separate controls. */
export function CategoryRow({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.background, borderColor: colors.divider }]}>
      {children}
    </View>
  );
}

export function CategoryLabel({ category }: { category: Category }): ReactElement {
  const { colors } = useTheme();
  const { icon, label, archived } = category;
  const backgroundColor = archived ? colors.surface : colors.primaryContainer;
  return (
    <View style={styles.label}>
      <View style={[styles.badge, { backgroundColor }]}>
        <CategoryIcon name={icon} size={22} color={archived ? "onSurfaceVariant" : "primary"} />
      </View>
      <AppText weight="medium" color={archived ? "onSurfaceVariant" : "onSurface"}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", borderRadius: RADII.row, borderWidth: 1 },
  label: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
