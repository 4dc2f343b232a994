import { useEffect, useState } from "react";

/** True once `isActive` has been true for `delayMs` without interruption. */
export function useHasDelayElapsed(delayMs: number, isActive = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timeoutId);
      setHasElapsed(false);
    };
  }, [delayMs, isActive]);
  return isActive && hasElapsed;
}
