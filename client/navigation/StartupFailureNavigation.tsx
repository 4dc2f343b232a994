import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";

import { useTheme } from "@/contexts/ThemeContext";
import type { RecoveryScreenProps } from "@/screens/restore/RecoveryScreen";
import { StartupFailureScreen } from "@/screens/startup/StartupFailureScreen";

const Stack = createNativeStackNavigator<{ StartupFailure: undefined; Recovery: undefined }>();

// A normal launch must not evaluate the restore modules.
function renderRecoveryScreen(props: RecoveryScreenProps): ReactElement {
  const RecoveryScreen: ComponentType<RecoveryScreenProps> =
    require("@/screens/restore/RecoveryScreen").RecoveryScreen;
  return <RecoveryScreen {...props} />;
}

/** The screens that work without a database. */
export function StartupFailureNavigation({
  error,
  ...recoveryProps
}: RecoveryScreenProps & { error: unknown }): ReactElement {
  const { colors } = useTheme();
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="StartupFailure">
          {({ navigation }) => (
            <StartupFailureScreen
              error={error}
              onRetry={recoveryProps.onRetry}
              onRestore={() => navigation.navigate("Recovery")}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Recovery">{() => renderRecoveryScreen(recoveryProps)}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
