import { useWindowDimensions } from "react-native";

import { COMPACT_MAX_FONT_SCALE } from "@/constants/theme";

/** True at system text sizes that leave no room for two columns of text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
