import type { ReactElement, Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useBottomPadding } from "@/hooks/useBottomPadding";

interface ScrollContentProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** True in a tab, where the floating button would hide the last row. */
  hasFloatingButton?: boolean;
}

/** A scrolling column with the page gutter. Screens with inputs or a pinned bar use `FormContent`. */
export function ScrollContent({
  hasFloatingButton = false,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollContentProps): ReactElement {
  const paddingBottom = useBottomPadding(hasFloatingButton);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyles.column, { paddingBottom }, contentContainerStyle]}
    />
  );
}

export const contentStyles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xxl,
  },
});
