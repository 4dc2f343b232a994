import { DARK_THEME, FONT_FAMILIES, LIGHT_THEME } from "@/constants/theme";
import type { CSSProperties } from "react";

/** Exposes the app's design tokens to stylesheets as `--<colour name>` and `--font-<weight>`. */
export function createThemeVariables(isDark: boolean): CSSProperties {
  const { colors } = isDark ? DARK_THEME : LIGHT_THEME;
  return Object.fromEntries([
    ["colorScheme", isDark ? "dark" : "light"],
    ...Object.entries(colors).map(([name, color]) => [`--${name}`, color]),
    ...Object.entries(FONT_FAMILIES).map(([weight, family]) => [
      `--font-${weight}`,
      `${family}, system-ui`,
    ]),
  ]);
}
