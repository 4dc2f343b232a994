import { sumBy } from "@/lib/sumBy";
import type { SeverityCounts } from "@/types/statistics";

/** The number of incidents that share one value. A null `value` is unknown. */
export interface Frequency {
  value: number | null;
  count: number;
}

/** Ignores unknown values; null when none is known. */
export function computeMedian(frequencies: readonly Frequency[]): number | null {
  const knownFrequencies = frequencies
    .flatMap(({ value, count }) => (value === null ? [] : [{ value, count }]))
    .sort((first, second) => first.value - second.value);
  const halfCount = sumBy(knownFrequencies, ({ count }) => count) / 2;
  let cumulativeCount = 0;
  let lowerMedian: number | undefined;
  for (const { value, count } of knownFrequencies) {
    cumulativeCount += count;
    if (cumulativeCount === halfCount) lowerMedian = value;
    if (cumulativeCount > halfCount) return ((lowerMedian ?? value) + value) / 2;
  }
  return null;
}

export function toSeverityCounts(frequencies: readonly Frequency[]): SeverityCounts {
  const counts = Object.fromEntries(frequencies.map(({ value, count }) => [value, count]));
  return { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, ...counts };
}
