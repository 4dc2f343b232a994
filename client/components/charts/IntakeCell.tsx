import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import type { IntakeLevel } from "@/types/entities";

import { ChartText } from "./ChartText";

interface IntakeCellProps {
  /** Undefined for a day that is not logged. */
  level: IntakeLevel | undefined;
  style: StyleProp<ViewStyle>;
}

export function IntakeCell({ level, style }: IntakeCellProps): ReactElement {
  const { colors } = useTheme();
  const levelStyles: Record<IntakeLevel | "notLogged", ViewStyle> = {
    none: {
      backgroundColor: colors.primaryContainer,
      borderWidth: 1,
      borderColor: colors.secondary,
    },
    some: { backgroundColor: colors.secondary },
    high: { backgroundColor: colors.primary },
    unknown: {},
    notLogged: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  };
  return (
    <View style={[styles.cell, levelStyles[level ?? "notLogged"], style]}>
      {level === "unknown" && (
        <ChartText weight="semibold" allowFontScaling={false} style={styles.glyph}>
          ?
        </ChartText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "center", borderRadius: 4 },
  glyph: { flexShrink: 0 },
});
