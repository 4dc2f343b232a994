import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so its target is larger than the platform control's. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isOn}
      disabled={disabled}
      feedback="dim"
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.background }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
  },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
