import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Illustration } from "@/components/Illustration";
import { SPACING } from "@/constants/theme";
import { formatByteCount } from "@/lib/files/formatByteCount";

import { useMediaUsage } from "./useMediaUsage";
import { version } from "../../../package.json";

export function SettingsFooter(): ReactElement {
  const { t } = useTranslation();
  const { data: mediaUsage } = useMediaUsage();
  return (
    <View style={styles.footer}>
      {mediaUsage && (
        <View style={styles.row}>
          <Icon name="hard-drive" size={14} color="onSurfaceVariant" />
          <AppText variant="caption" color="onSurfaceVariant">
            {t("settings.mediaUsage", {
              count: mediaUsage.mediaCount,
              size: formatByteCount(mediaUsage.sizeBytes),
            })}
          </AppText>
        </View>
      )}
      <View style={styles.row}>
        <Illustration size={20} />
        <AppText variant="label">{t("settings.version", { version })}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, paddingTop: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.sm },
});
