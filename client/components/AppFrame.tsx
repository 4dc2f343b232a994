import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { ThemeContext } from "@/contexts/ThemeContext";
import { useSettingsStore } from "@/stores/settingsStore";

/** The root view: active theme, status bar, and the gesture, safe area and keyboard providers. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { screen } = useAdapters();
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === "system" ? systemScheme : themeSetting;
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;
  const backgroundColor = theme.colors.background;
  const systemBarStyle = theme.isDark ? "light" : "dark";

  useEffect(() => screen.setColorScheme(themeSetting), [screen, themeSetting]);
  useEffect(() => {
    screen
      .setBackgroundColor(backgroundColor)
      .catch((error: unknown) =>
        console.warn(`setBackgroundColor(${backgroundColor}) failed`, error),
      );
  }, [screen, backgroundColor]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={systemBarStyle} />
      <NavigationBar style={systemBarStyle} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
