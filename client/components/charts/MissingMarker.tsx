import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

const MARKER_SIZE = 10;

/** A ring in place of the bar of a period that was not logged. */
export function MissingMarker({ maxSize = MARKER_SIZE }: { maxSize?: number }): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(MARKER_SIZE, maxSize);
  return <View style={[styles.ring, { width: size, height: size, borderColor: colors.outline }]} />;
}

const styles = StyleSheet.create({
  ring: { borderWidth: 1, borderRadius: RADII.pill },
});
