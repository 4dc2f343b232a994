import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { IsOnSurfaceContext, useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
  description?: string;
  /** Shown at the end of the title row. */
  trailing?: ReactNode;
}

export function Card({
  title,
  icon,
  description,
  trailing,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IsOnSurfaceContext value>
      <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]}>
        {title !== undefined && (
          <View style={styles.header}>
            <View style={styles.titleRow}>
              {icon && <Icon name={icon} color="primary" />}
              <AppText role="heading" variant="subheading" style={styles.title}>
                {title}
              </AppText>
              {trailing}
            </View>
            {description !== undefined && (
              <AppText variant="bodySmall" color="onSurfaceVariant">
                {description}
              </AppText>
            )}
          </View>
        )}
        {children}
      </View>
    </IsOnSurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.card },
  header: { gap: 6 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
