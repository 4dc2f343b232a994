import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { Icon } from "./Icon";

interface IconBadgeProps {
  name: IconName;
  size?: number;
  isDestructive?: boolean;
}

export function IconBadge({
  name,
  size = 40,
  isDestructive = false,
}: IconBadgeProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isDestructive ? colors.errorContainer : colors.primaryContainer;
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={isDestructive ? "error" : "primary"} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
});
