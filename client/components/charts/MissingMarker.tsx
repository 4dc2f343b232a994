import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";

import { useTheme } from "@/contexts/ThemeContext";

const MARKER_SIZE = 10;

/** A cross in place of the bar of a period that was not logged. */
export function MissingMarker({ maxSize = MARKER_SIZE }: { maxSize?: number }): ReactElement {
  const { colors } = useTheme();
  const size = Math.min(MARKER_SIZE, maxSize);
  return (
    <Svg width={size} height={size} viewBox="0 0 10 10">
      <Path d="M1 1L9 9M9 1L1 9" stroke={colors.outline} strokeWidth={1.5} strokeLinecap="round" />
    </Svg>
  );
}
