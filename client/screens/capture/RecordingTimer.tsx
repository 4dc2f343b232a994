import { BlurView } from "expo-blur";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { formatVideoDuration } from "@/lib/media/videoDuration";
import type { Timestamp } from "@/types/dates";

const TICK_INTERVAL_MS = 250;

interface RecordingTimerProps {
  /** Null before the recording starts. */
  startedAt: Timestamp | null;
  isMuted: boolean;
}

export function RecordingTimer({ startedAt, isMuted }: RecordingTimerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (startedAt === null) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startedAt) / 1000)),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(intervalId);
      setElapsedSec(0);
    };
  }, [startedAt]);

  return (
    <View style={styles.row}>
      <BlurView tint="dark" intensity={90} style={styles.badge}>
        {startedAt !== null && <View style={[styles.dot, { backgroundColor: colors.recording }]} />}
        <AppText role="timer" variant="label" style={styles.time}>
          {t("media.capture.elapsedTime", {
            elapsed: formatVideoDuration(Math.min(elapsedSec, MAX_VIDEO_DURATION_SEC)),
            limit: formatVideoDuration(MAX_VIDEO_DURATION_SEC),
          })}
        </AppText>
      </BlurView>
      {isMuted && (
        <BlurView tint="dark" intensity={90} style={styles.badge}>
          <Icon name="mic-off" size={14} />
          <AppText variant="label">{t("media.capture.muted")}</AppText>
        </BlurView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  time: { fontVariant: ["tabular-nums"] },
});
