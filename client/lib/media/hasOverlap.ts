import type { ByteRange } from "./listChunkRanges";

function sortRanges(ranges: ByteRange[]): ByteRange[] {
  return ranges
    .filter(({ sizeBytes }) => sizeBytes > 0)
    .sort((first, second) => first.offset - second.offset);
}

/** True when a byte is in both `firstRanges` and `secondRanges`. Each can have a range per frame. */
export function hasOverlap(firstRanges: ByteRange[], secondRanges: ByteRange[]): boolean {
  const candidates = sortRanges(secondRanges);
  let index = 0;
  return sortRanges(firstRanges).some(({ offset, sizeBytes }) => {
    let candidate = candidates[index];
    while (candidate && candidate.offset + candidate.sizeBytes <= offset) {
      index += 1;
      candidate = candidates[index];
    }
    return candidate !== undefined && candidate.offset < offset + sizeBytes;
  });
}
