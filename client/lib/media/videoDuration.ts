import type { MediaSource } from "@/types/adapters/media";

/** Rounded, because pickers report a ten-minute clip a few milliseconds over 600,000. */
export function getDurationSec({ durationMs }: MediaSource): number | null {
  return durationMs === null ? null : Math.round(durationMs / 1000);
}

/** "0:07" or "10:00" */
export function formatVideoDuration(durationSec: number): string {
  const wholeSeconds = Math.round(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
