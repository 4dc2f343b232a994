import type { ReactElement } from "react";
import { StyleSheet, Text, View, type ViewProps } from "react-native";

import { type ColorPair, FONT_FAMILIES, RADII } from "@/constants/theme";

const MIN_FONT_SIZE = 11;

interface CharacterBadgeProps extends Omit<ViewProps, "style"> {
  character: string;
  size: number;
  colors: ColorPair;
}

/** One character centred in a circle of fixed size. */
export function CharacterBadge({
  character,
  size,
  colors,
  ...viewProps
}: CharacterBadgeProps): ReactElement {
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * 0.44));
  return (
    <View
      {...viewProps}
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.fill }]}
    >
      <Text allowFontScaling={false} style={[styles.character, { color: colors.text, fontSize }]}>
        {character}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  character: { fontFamily: FONT_FAMILIES.bold, includeFontPadding: false },
});
