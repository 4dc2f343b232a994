import { useEffect, useId } from "react";

import { useAdapters } from "@/contexts/ServicesContext";

/** Prevents the screen from locking while `isEnabled` is true. */
export function useKeepAwake(isEnabled: boolean): void {
  const { screen } = useAdapters();
  const tag = useId();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const logFailure = (error: unknown): void => console.warn("setKeepAwake failed", error);
    screen.setKeepAwake(true, tag).catch(logFailure);
    return () => void screen.setKeepAwake(false, tag).catch(logFailure);
  }, [isEnabled, screen, tag]);
}
