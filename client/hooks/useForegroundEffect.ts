import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "@/contexts/ServicesContext";

/** Calls `callback` each time the app becomes active again. */
export function useForegroundEffect(callback: () => void): void {
  const { lifecycle } = useAdapters();
  const handleForeground = useEffectEvent(callback);
  useEffect(
    () =>
      lifecycle.subscribeToState((state) => {
        if (state === "active") {
          handleForeground();
        }
      }),
    [lifecycle],
  );
}
