import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 20, color = "onSurface" }: IconProps): ReactElement {
  const { colors } = useTheme();
  // Startup loads the font, so the Feather component's font check per icon is unnecessary.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, color: colors[color] }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Feather.getFontFamily(), userSelect: "none" },
});
