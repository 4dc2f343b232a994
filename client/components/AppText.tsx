import type { ReactElement, Ref } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type ColorName, FONT_FAMILIES, MAX_FONT_SCALE, TEXT_STYLES } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

// Above this size, a long word in a headline no longer fits on one line.
const MAX_FONT_SIZE = 36;

export interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof TEXT_STYLES;
  /** Overrides the weight of `variant`. */
  weight?: keyof typeof FONT_FAMILIES;
  color?: ColorName;
  align?: "center" | "right";
}

export function AppText({
  variant = "body",
  weight,
  color = "onSurface",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        MAX_FONT_SCALE,
        MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize,
      )}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        align && styles[align],
        weight && { fontFamily: FONT_FAMILIES[weight] },
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  // Yoga defaults to flexShrink 0, which makes long text overflow a row instead of wrapping.
  base: { flexShrink: 1 },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
