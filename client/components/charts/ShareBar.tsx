import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

import { AppText } from "../AppText";
import { BarHeading } from "./BarHeading";
import { type BarShape, ChartBars } from "./ChartBars";
import { useChartMetrics } from "./useChartMetrics";

const BAR_HEIGHT = 12;
const BAR_RADIUS = 4;

interface ShareBarProps {
  label: string;
  value: string;
  /** Filled part of the track, from 0 to 1. */
  fraction: number;
  caption?: string;
}

/** A labelled horizontal bar on a full-width track. */
export function ShareBar({ label, value, fraction, caption }: ShareBarProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useChartMetrics();
  const shape: BarShape = {
    left: 0,
    width: Math.max(BAR_RADIUS, Math.round(fraction * width)),
    height: BAR_HEIGHT,
    fill: colors.primary,
    startRadius: BAR_RADIUS,
    endRadius: BAR_RADIUS,
  };
  return (
    <View>
      <BarHeading label={label} value={value} />
      <View style={[styles.track, { backgroundColor: colors.background }]}>
        {fraction > 0 && (
          <ChartBars isHorizontal shapes={[shape]} width={shape.width} height={BAR_HEIGHT} />
        )}
      </View>
      {caption !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, borderRadius: BAR_RADIUS },
  caption: { marginTop: SPACING.xs },
});
