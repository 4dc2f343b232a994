import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { COMPACT_MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useInsetColor, useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces the visible text; `label` remains the accessible name. */
  icon?: IconName;
}

interface SegmentedPickerProps<Value> {
  /** Accessible name of the group. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  /** Also called for the selected segment, so that a caller can clear or reopen it. */
  onSelect: (value: Value) => void;
}

export function SegmentedPicker<Value extends string>({
  label,
  segments,
  value,
  onSelect,
}: SegmentedPickerProps<Value>): ReactElement {
  const { colors } = useTheme();
  const insetColor = useInsetColor();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: insetColor }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const contentColor = isSelected ? "onPrimary" : "onSurface";
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            accessibilityHint={label}
            aria-checked={isSelected}
            feedback="dim"
            onPress={() => onSelect(segment.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}>
              {segment.icon ? (
                <Icon name={segment.icon} size={16} color={contentColor} />
              ) : (
                <AppText
                  variant="label"
                  color={contentColor}
                  align="center"
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                >
                  {segment.label}
                </AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", paddingHorizontal: SPACING.xs, borderRadius: RADII.tile },
  target: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.segment,
  },
});
