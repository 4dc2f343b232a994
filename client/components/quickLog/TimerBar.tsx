import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { COMPACT_MAX_FONT_SCALE, RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { useElapsedSeconds } from "@/hooks/useElapsedSeconds";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { formatElapsedTime } from "@/lib/dates/formatElapsedTime";
import { openQuickLog } from "@/stores/quickLogStore";
import type { Timer } from "@/types/entities";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Icon } from "../Icon";

// From one hour, the digits leave no width for the caption on a 320-point screen.
const CAPTION_LIMIT_SEC = 3600;

interface TimerBarProps {
  timer: Timer;
  individualName: string;
  style?: StyleProp<ViewStyle>;
}

export function TimerBar({ timer, individualName, style }: TimerBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const elapsedSec = useElapsedSeconds(timer.startAt);
  const duration = formatter.formatDuration(Math.floor(elapsedSec / 60));
  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }, style]}>
      <View
        accessible
        role="timer"
        aria-label={t("quickLog.timer.elapsedLabel", { duration })}
        style={styles.elapsed}
      >
        <Icon name="clock" color="primary" />
        <AppText
          variant="title"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.digits}
        >
          {formatElapsedTime(elapsedSec)}
        </AppText>
        {!isLargeText && elapsedSec < CAPTION_LIMIT_SEC && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {t("quickLog.timer.elapsed")}
          </AppText>
        )}
      </View>
      <Button
        isCompact
        icon="square"
        label={t("quickLog.timer.stop")}
        aria-label={t("quickLog.timer.stopFor", { name: individualName })}
        onPress={() => openQuickLog(timer.individualId)}
        style={styles.stopButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 48, flexDirection: "row", borderRadius: RADII.pill },
  elapsed: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  digits: { fontVariant: ["tabular-nums"] },
  stopButton: { paddingHorizontal: SPACING.xl },
});
