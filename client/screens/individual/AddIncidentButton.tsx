import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { COMPACT_MAX_FONT_SCALE, RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useToastOffset } from "@/hooks/useToastOffset";

const BOTTOM_OFFSET = SIZES.tabBar + SPACING.md;

interface AddIncidentButtonProps {
  isLabelVisible: boolean;
  onPress: () => void;
}

/** Floats above the tab bar. */
export function AddIncidentButton({
  isLabelVisible,
  onPress,
}: AddIncidentButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useToastOffset(BOTTOM_OFFSET + SIZES.primaryButton);
  return (
    <Touchable
      aria-label={t("individual.addIncident")}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: colors.primary,
          boxShadow: `0 3px 10px ${colors.shadow}`,
          bottom: insets.bottom + BOTTOM_OFFSET,
        },
      ]}
    >
      <Icon name="plus" size={24} color="onPrimary" />
      {isLabelVisible && (
        <AppText
          variant="subheading"
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.label}
        >
          {t("individual.addIncident")}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: SPACING.lg,
    height: SIZES.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  label: { paddingHorizontal: 6 },
});
