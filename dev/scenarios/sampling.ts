import type { RandomSource } from "./random";

/** Includes `minimum` and excludes `limit`. */
export function sampleInteger(random: RandomSource, minimum: number, limit: number): number {
  return Math.floor(minimum + random() * (limit - minimum));
}

export function sampleWeighted<Item>(
  random: RandomSource,
  items: readonly Item[],
  getWeight: (item: Item, index: number) => number,
): Item {
  const weights = items.map(getWeight);
  let remainder = random() * weights.reduce((total, weight) => total + weight);
  return items[weights.findIndex((weight) => (remainder -= weight) < 0)]!;
}

/** Each item is half as likely as the one before it. */
export function sampleRanked<Item>(random: RandomSource, items: readonly Item[]): Item {
  return sampleWeighted(random, items, (_, index) => 2 ** -index);
}
