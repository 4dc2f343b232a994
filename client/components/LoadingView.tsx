import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BUSY_INDICATOR_DELAY_MS, RADII, SPACING } from "@/constants/theme";
import { useInsetColor } from "@/contexts/ThemeContext";
import { useHasDelayElapsed } from "@/hooks/useHasDelayElapsed";

const BLOCK_HEIGHTS = [48, 180, 72, 72];
const INLINE_BLOCK_HEIGHTS = [48, 180, 48];

interface LoadingViewProps {
  /** Shorter and without a gutter, for use inside a card or a padded scroll view. */
  isInline?: boolean;
}

export function LoadingView({ isInline = false }: LoadingViewProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useInsetColor();
  const isVisible = useHasDelayElapsed(BUSY_INDICATOR_DELAY_MS);
  const blockHeights = isInline ? INLINE_BLOCK_HEIGHTS : BLOCK_HEIGHTS;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.column, !isInline && styles.gutter]}
    >
      {isVisible &&
        blockHeights.map((height, index) => (
          <View key={index} style={[styles.block, { height, backgroundColor }]} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: SPACING.md },
  gutter: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  block: { borderRadius: RADII.row },
});
