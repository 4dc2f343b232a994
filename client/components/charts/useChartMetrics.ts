import { useWindowDimensions } from "react-native";

import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/constants/theme";

/** Advance of the widest Montserrat digit in `ChartText`. */
const DIGIT_WIDTH = 8.2;

interface ChartMetrics {
  /** Content width of a card that spans the page. */
  width: number;
  digitWidth: number;
}

/** Derived from the window rather than from onLayout, so that a chart draws in its first frame. */
export function useChartMetrics(): ChartMetrics {
  const { width, fontScale } = useWindowDimensions();
  return {
    width: width - 2 * (SPACING.lg + SPACING.xl),
    digitWidth: DIGIT_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE),
  };
}
