import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Omit<TouchableProps, "children"> {
  title: string;
  maxTitleLineCount?: number;
  subtitle?: string;
  /** Drawn in a round badge. Use `leading` for an avatar or severity. */
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
}

/** An outlined, pressable row. */
export function ListRow({
  title,
  maxTitleLineCount,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isSelected,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.primary : colors.divider;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      aria-checked={isSelected}
      feedback="dim"
      {...touchableProps}
      style={[styles.row, { backgroundColor: colors.background, borderColor }, style]}
    >
      {leading}
      {icon && <IconBadge name={icon} isDestructive={isDestructive} />}
      <View style={styles.text}>
        <AppText
          variant="subheading"
          color={isDestructive ? "error" : "onSurface"}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="check" color="primary" />}
      {hasChevron && <Icon name="chevron-right" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
