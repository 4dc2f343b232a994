import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SIZES, SPACING } from "@/constants/theme";

/** Padding that keeps the end of scrolling content above the floating button or the home indicator. */
export function useBottomPadding(hasFloatingButton: boolean): number {
  const insets = useSafeAreaInsets();
  return hasFloatingButton ? SIZES.floatingButtonClearance : insets.bottom + SPACING.xxl;
}
