import { sumBy } from "@/lib/sumBy";

import type { PhaseLine } from "./trend";

const MAX_TICK_INTERVAL_COUNT = 4;
const TICK_STEP_MULTIPLIERS = [1, 2, 5];
const MIN_SEGMENT_WIDTH = 2;

interface PhaseMarker {
  /** The one-based numbers of its phase lines: "2" or "2–4". */
  text: string;
  position: number;
}

/** Round integer ticks from 0 to `maxCount` or just above. */
export function listAxisTicks(maxCount: number): number[] {
  const minStep = Math.max(1, maxCount / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = TICK_STEP_MULTIPLIERS.find((value) => value * magnitude >= minStep) ?? 10;
  const step = multiplier * magnitude;
  const intervalCount = Math.max(1, Math.ceil(maxCount / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

/** Lines closer than `minDistance`, a fraction of the chart width, share one marker. */
export function listPhaseMarkers(
  phaseLines: readonly Pick<PhaseLine, "position">[],
  minDistance: number,
): PhaseMarker[] {
  const groups: { position: number; firstNumber: number; lastNumber: number }[] = [];
  phaseLines.forEach(({ position }, index) => {
    const group = groups[groups.length - 1];
    if (group && position - group.position < minDistance) {
      group.lastNumber = index + 1;
    } else {
      groups.push({ position, firstNumber: index + 1, lastNumber: index + 1 });
    }
  });
  return groups.map(({ position, firstNumber, lastNumber }) => ({
    position,
    text: firstNumber === lastNumber ? `${firstNumber}` : `${firstNumber}–${lastNumber}`,
  }));
}

/** Splits `barWidth`, gaps included. The largest segment gives up the width that tiny ones need. */
export function listSegmentWidths(counts: number[], barWidth: number, gap: number): number[] {
  const availableWidth = barWidth - gap * (counts.length - 1);
  const widthPerCount = availableWidth / sumBy(counts, (count) => count);
  const widths = counts.map((count) =>
    Math.max(MIN_SEGMENT_WIDTH, Math.round(count * widthPerCount)),
  );
  const excessWidth = sumBy(widths, (width) => width) - availableWidth;
  const largestIndex = counts.indexOf(Math.max(...counts));
  return widths.map((width, index) =>
    index === largestIndex ? Math.max(MIN_SEGMENT_WIDTH, width - excessWidth) : width,
  );
}
