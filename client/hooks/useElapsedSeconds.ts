import { useEffect, useState } from "react";

import type { Timestamp } from "@/types/dates";

// Shorter than a second, so that timer drift never skips a displayed value.
const POLL_INTERVAL_MS = 250;

function getElapsedSeconds(startAt: Timestamp): number {
  return Math.max(0, Math.floor((Date.now() - startAt) / 1000));
}

/** Whole seconds since `startAt`. It reads the clock, so time in the background counts. */
export function useElapsedSeconds(startAt: Timestamp): number {
  const [elapsedSec, setElapsedSec] = useState(() => getElapsedSeconds(startAt));
  useEffect(() => {
    const intervalId = setInterval(
      () => setElapsedSec(getElapsedSeconds(startAt)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [startAt]);
  return elapsedSec;
}
