import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { type ColorName, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANT_COLORS = {
  primary: { fill: "primary", content: "onPrimary" },
  tonal: { fill: "primaryContainer", content: "primary" },
  text: { fill: null, content: "primary" },
  destructive: { fill: "error", content: "background" },
  destructiveText: { fill: null, content: "error" },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  /** Shows a spinner in place of `icon`. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isBusy = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 20} color={content} />}
      <AppText variant={isCompact ? "label" : "subheading"} color={content} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  compact: { minHeight: SIZES.touchTarget, gap: 6, paddingHorizontal: SPACING.lg },
});
