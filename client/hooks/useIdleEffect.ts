import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import useLatestCallback from "use-latest-callback";

/** Lets the screen's transition and reads finish first. */
export const IDLE_DELAY_MS = 400;

/** Calls `runTask` once the app is idle, each time the screen gains focus. */
export function useIdleEffect(runTask: () => void): void {
  const runLatestTask = useLatestCallback(runTask);
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      const timeoutId = setTimeout(
        () => requestIdleCallback(() => isFocused && runLatestTask()),
        IDLE_DELAY_MS,
      );
      return () => {
        isFocused = false;
        clearTimeout(timeoutId);
      };
    }, [runLatestTask]),
  );
}
