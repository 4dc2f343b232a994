import type { MediaSource } from "@/types/adapters/media";

/** Rounded, because pickers report a ten-minute clip a few milliseconds over 600,000. */
export function getDurationSec({ durationMs }: MediaSource): number | null {
  return durationMs === null ? null : Math.round(durationMs / 1000);
}
