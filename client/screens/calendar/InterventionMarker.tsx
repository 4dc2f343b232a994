import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

export function InterventionMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors.primary }]}>
      <Icon name="flag" size={9} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 15,
    height: 15,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
});
