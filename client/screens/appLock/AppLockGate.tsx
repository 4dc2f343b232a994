import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { IsLockedContext } from "@/contexts/AppLockContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { applyLifecycleState, selectIsAuthenticated, useAppLockStore } from "@/stores/appLockStore";
import { useSettingsStore } from "@/stores/settingsStore";
import type { ScreenAdapter } from "@/types/adapters/system";

import { LockOverlay } from "./LockOverlay";

function setContentProtection(screen: ScreenAdapter, isEnabled: boolean): void {
  screen
    .setContentProtection(isEnabled)
    .catch((error: unknown) => console.warn(`setContentProtection(${isEnabled}) failed`, error));
}

/** Covers `children` while the app is locked. They stay mounted, so no input is lost. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { lifecycle, screen } = useAdapters();
  const isLockOn = useSettingsStore((settings) => settings.appLockOn);
  const isLocked = useAppLockStore((state) => isLockOn && !selectIsAuthenticated(state));

  useEffect(() => lifecycle.subscribeToState(applyLifecycleState), [lifecycle]);
  // An unmounted gate misses lifecycle events, so the next one must start locked.
  useEffect(() => () => useAppLockStore.setState(useAppLockStore.getInitialState()), []);
  useEffect(() => {
    if (!isLockOn) {
      return undefined;
    }
    setContentProtection(screen, true);
    return () => setContentProtection(screen, false);
  }, [screen, isLockOn]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && <LockOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: "none"` would destroy the native views, and with them a recording that is finishing.
  hidden: { opacity: 0, pointerEvents: "none" },
});
