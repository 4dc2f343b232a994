import type { ReactElement } from "react";

import { COMPACT_MAX_FONT_SCALE, TEXT_STYLES } from "@/constants/theme";

import { AppText, type AppTextProps } from "../AppText";

/** Height of one line at the largest font scale. */
export const CHART_TEXT_HEIGHT = Math.ceil(TEXT_STYLES.caption.lineHeight * COMPACT_MAX_FONT_SCALE);

export function ChartText(textProps: AppTextProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color="onSurfaceVariant"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
