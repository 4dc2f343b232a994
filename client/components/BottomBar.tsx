import { type PropsWithChildren, type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useToastOffset } from "@/hooks/useToastOffset";

/** Height with one row of buttons, excluding the safe area. */
export const BOTTOM_BAR_HEIGHT = SIZES.primaryButton + 2 * SPACING.md;

/** Pins its children above the home indicator, or above the keyboard when it is open. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(BOTTOM_BAR_HEIGHT);
  useToastOffset(height);
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - insets.bottom)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderTopColor: colors.divider,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
