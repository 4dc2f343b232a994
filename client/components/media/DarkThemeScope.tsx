import { useIsFocused } from "@react-navigation/native";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactElement } from "react";

import { DARK_THEME } from "@/constants/theme";
import { ThemeContext } from "@/contexts/ThemeContext";

/** The camera and the viewer are dark in both themes. */
export function DarkThemeScope({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && <NavigationBar style="light" />}
      {children}
    </ThemeContext>
  );
}
