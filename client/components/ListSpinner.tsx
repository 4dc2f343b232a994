import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useHasDelayElapsed } from "@/hooks/useHasDelayElapsed";

/** Reads that finish sooner show no spinner. */
const SPINNER_DELAY_MS = 400;

/** Floats over the previous rows while a changed sort, filter or search loads. */
export function ListSpinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isVisible = useHasDelayElapsed(SPINNER_DELAY_MS);
  return (
    isVisible && (
      <View
        accessible
        role="progressbar"
        aria-label={t("common.loading")}
        style={[styles.circle, { backgroundColor: colors.primaryContainer }]}
      >
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  circle: {
    position: "absolute",
    top: "40%",
    alignSelf: "center",
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    pointerEvents: "none",
  },
});
