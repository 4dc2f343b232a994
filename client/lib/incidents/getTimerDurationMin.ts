import { millisecondsInMinute } from "date-fns/constants";

import { MAX_DURATION_MIN } from "@/constants/limits";
import type { Timestamp } from "@/types/dates";
import type { Timer } from "@/types/entities";

/** Whole minutes from `timer.startAt` to `stoppedAt`; null outside 0 to `MAX_DURATION_MIN`. */
export function getTimerDurationMin(timer: Timer, stoppedAt: Timestamp): number | null {
  const durationMin = Math.floor((stoppedAt - timer.startAt) / millisecondsInMinute);
  return durationMin >= 0 && durationMin <= MAX_DURATION_MIN ? durationMin : null;
}
