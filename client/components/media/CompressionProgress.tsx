import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useInsetColor } from "@/contexts/ThemeContext";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { useMediaStore } from "@/stores/mediaStore";
import { showToast } from "@/stores/toastStore";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { ProgressBar } from "../ProgressBar";

/** Renders nothing while no video is being compressed. */
export function CompressionProgress(): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useInsetColor();
  const job = useMediaStore((state) => state.compressionJob);
  const cancelMutation = useServiceMutation(
    ({ repositories }, mediaId: string) => repositories.media.skipCompression(mediaId),
    { onSuccess: () => showToast({ message: t("media.compression.cancelled") }) },
  );

  if (job === null) {
    return null;
  }
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <ProgressBar
        label={t("media.compression.progress", { count: job.pendingCount })}
        fraction={job.fraction}
      />
      <View style={styles.footer}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t("media.compression.hint")}
        </AppText>
        <Button
          variant="text"
          isCompact
          label={t("common.cancel")}
          aria-label={t("media.compression.cancel")}
          onPress={() => cancelMutation.mutateIfIdle(job.mediaId)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderRadius: RADII.row },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginRight: -SPACING.lg,
  },
});
