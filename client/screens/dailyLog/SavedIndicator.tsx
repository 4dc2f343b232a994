import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function SavedIndicator(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t("dailyLog.saved"));
  return (
    <View testID="saved-indicator" style={styles.indicator}>
      <Icon name="check" size={14} color="success" />
      <AppText
        variant="caption"
        weight="semibold"
        color="success"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t("dailyLog.saved")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
