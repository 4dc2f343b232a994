import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { MAX_VIDEO_DURATION_SEC } from "@/constants/limits";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useElapsedSeconds } from "@/hooks/useElapsedSeconds";
import { formatElapsedTime } from "@/lib/dates/formatElapsedTime";
import type { Timestamp } from "@/types/dates";

interface RecordingTimerProps {
  /** Null before the recording starts. */
  startedAt: Timestamp | null;
  isMuted: boolean;
}

function TimeLabel({ elapsedSec }: { elapsedSec: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText role="timer" variant="label" style={styles.time}>
      {t("media.capture.elapsedTime", {
        elapsed: formatElapsedTime(Math.min(elapsedSec, MAX_VIDEO_DURATION_SEC)),
        limit: formatElapsedTime(MAX_VIDEO_DURATION_SEC),
      })}
    </AppText>
  );
}

function RunningTime({ startedAt }: { startedAt: Timestamp }): ReactElement {
  const { colors } = useTheme();
  const elapsedSec = useElapsedSeconds(startedAt);
  return (
    <>
      <View style={[styles.dot, { backgroundColor: colors.recording }]} />
      <TimeLabel elapsedSec={elapsedSec} />
    </>
  );
}

export function RecordingTimer({ startedAt, isMuted }: RecordingTimerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <BlurView tint="dark" intensity={90} style={styles.badge}>
        {startedAt === null ? <TimeLabel elapsedSec={0} /> : <RunningTime startedAt={startedAt} />}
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
