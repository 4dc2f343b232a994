import { PortalProvider } from "@gorhom/portal";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { DialogHost } from "@/components/DialogHost";
import { DoubleTapGuard } from "@/components/DoubleTapGuard";
import { MediaJobHost } from "@/components/media/MediaJobHost";
import { QuickLogHost } from "@/components/quickLog/QuickLogHost";
import { ReminderHost } from "@/components/reminder/ReminderHost";
import { ToastHost } from "@/components/ToastHost";
import { useTheme } from "@/contexts/ThemeContext";
import { refetchStaleQueries } from "@/hooks/createQueryClient";
import { useSheetStore } from "@/stores/sheetStore";

import { AppStack } from "./AppStack";
import { useFocusReturn } from "./useFocusReturn";

/** Hides the screens from screen readers while a sheet covers them. */
function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  useFocusReturn();
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.layer}>
      {children}
    </View>
  );
}

/** Stacks the app's layers, bottom to top: screens, sheets, toast, double-tap guard. */
export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const queryClient = useQueryClient();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={() => refetchStaleQueries(queryClient)}
    >
      <PortalProvider>
        <ScreenLayer>
          <AppStack />
        </ScreenLayer>
        <MediaJobHost />
        <QuickLogHost />
        <ReminderHost />
        <DialogHost />
      </PortalProvider>
      <ToastHost />
      <DoubleTapGuard />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
