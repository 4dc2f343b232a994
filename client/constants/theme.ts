import type { Severity } from "@/types/entities";

const LIGHT_COLORS = {
  background: "#FFFFFF",
  surface: "#F2F6F6",
  divider: "#DCE5E5",
  outline: "#768B8E",
  onSurface: "#14292B",
  onSurfaceVariant: "#52676A",
  primary: "#0F4A50",
  onPrimary: "#FFFFFF",
  primaryContainer: "#D9ECEB",
  /** Mid tone for chart marks; not for text. */
  secondary: "#6FB8B1",
  success: "#1F7A54",
  error: "#B3261E",
  errorContainer: "#FBE9E7",
  inverseSurface: "#14292B",
  onInverseSurface: "#EAF3F3",
  inversePrimary: "#7AD6CB",
  scrim: "rgba(0, 0, 0, 0.55)",
  shadow: "rgba(0, 0, 0, 0.25)",
  recording: "#E5281E",
  illustrationSun: "#F4CB55",
  illustrationWave: "#6FB8B1",
  illustrationTile: "#FFFFFF",
  illustrationForeground: "#0F4A50",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface ColorPair {
  fill: string;
  text: string;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  severityColors: Record<Severity, ColorPair>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  severityColors: {
    1: { fill: "#7CC4DE", text: "#081719" },
    2: { fill: "#F4CB55", text: "#081719" },
    3: { fill: "#EE8838", text: "#081719" },
    4: { fill: "#C93545", text: "#FFFFFF" },
    5: { fill: "#68246F", text: "#FFFFFF" },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: "#081719",
    surface: "#11282B",
    divider: "#24444A",
    outline: "#62858A",
    onSurface: "#EAF3F3",
    onSurfaceVariant: "#9DB4B6",
    primary: "#7AD6CB",
    onPrimary: "#062226",
    primaryContainer: "#17454A",
    secondary: "#3F8A86",
    success: "#6FD6A0",
    error: "#FF9A91",
    errorContainer: "#3D1D1C",
    inverseSurface: "#EAF3F3",
    onInverseSurface: "#14292B",
    inversePrimary: "#0F4A50",
    scrim: "rgba(0, 0, 0, 0.65)",
    shadow: "rgba(0, 0, 0, 0.25)",
    recording: "#FF453A",
    illustrationSun: "#F6D76F",
    illustrationWave: "#6FB8B1",
    illustrationTile: "#EAF3F3",
    illustrationForeground: "#0F4A50",
  },
  severityColors: {
    1: { fill: "#9AD6EC", text: "#081719" },
    2: { fill: "#F6D76F", text: "#081719" },
    3: { fill: "#F2984A", text: "#081719" },
    4: { fill: "#EE5566", text: "#081719" },
    5: { fill: "#AE6FE6", text: "#081719" },
  },
};

/** Work that finishes sooner shows no skeleton or spinner. */
export const BUSY_INDICATOR_DELAY_MS = 300;

/** Visible above both light and dark content. */
export const PRESSED_HIGHLIGHT_COLOR = "rgba(118, 139, 142, 0.3)";

/** Identical in both themes. */
export const AVATAR_COLORS = [
  { fill: "#CFE3F7", text: "#173F6B" },
  { fill: "#F8E3C5", text: "#6B4210" },
  { fill: "#D5EBD3", text: "#215226" },
  { fill: "#E6DCF5", text: "#48307A" },
  { fill: "#F7D9E0", text: "#7A2742" },
] as const satisfies readonly ColorPair[];

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { segment: 12, tile: 16, row: 18, card: 28, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  primaryButton: 52,
  tabBar: 62,
  /** Bottom padding that keeps the last row of a list clear of the floating button. */
  floatingButtonClearance: 88,
} as const;

// Android ignores fontWeight for custom fonts, so each weight is a separate family.
export const FONT_FAMILIES = {
  regular: "Montserrat_400Regular",
  medium: "Montserrat_500Medium",
  semibold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
} as const;

export const TEXT_STYLES = {
  headline: { fontSize: 24, lineHeight: 32, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 28, fontFamily: FONT_FAMILIES.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: FONT_FAMILIES.semibold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.semibold },
  bodySmall: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
} as const;

export const MAX_FONT_SCALE = 2;

/** Font scale limit for text in a fixed-size container, such as a badge, tab or table cell. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
