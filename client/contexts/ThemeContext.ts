import { createContext, useContext } from "react";

import { LIGHT_THEME, type Theme } from "@/constants/theme";

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

/** True inside a card or sheet, whose fill is the `surface` colour. */
export const IsOnSurfaceContext = createContext(false);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Fill colour that contrasts with the enclosing page, card or sheet. */
export function useInsetColor(): string {
  const { colors } = useTheme();
  return useContext(IsOnSurfaceContext) ? colors.background : colors.surface;
}
