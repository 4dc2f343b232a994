import type { RandomAccessFile } from "@/types/adapters/files";

import type { ByteRange } from "./listChunkRanges";
import { findBoxes, findPayload, getUint64, readPayload } from "./mp4Boxes";

// In `tfhd` and `trun`, the flags and one value precede optional fields, which have one flag each.
const OPTIONAL_FIELDS_OFFSET = 8;
const HEADER_FLAGS = {
  baseOffset: 0x1,
  descriptionIndex: 0x2,
  duration: 0x8,
  size: 0x10,
  baseIsFragment: 0x20000,
};
const RUN_FLAGS = { dataOffset: 0x1, firstSampleFlags: 0x4 };
const SAMPLE_FLAGS = { duration: 0x100, size: 0x200, flags: 0x400, compositionOffset: 0x800 };

interface FragmentRange extends ByteRange {
  trackId: number;
}

interface FragmentHeader {
  trackId: number;
  /** Null when the data follows that of the previous track fragment. */
  baseOffset: number | null;
  /** Null when the movie's default applies. */
  sampleBytes: number | null;
}

function hasFlag(payload: DataView, flag: number): boolean {
  return (payload.getUint32(0) & flag) !== 0;
}

/** Total size of the 32-bit fields that are present among `flags`. */
function countFieldBytes(payload: DataView, flags: number[]): number {
  return flags.filter((flag) => hasFlag(payload, flag)).length * 4;
}

function parseFragmentHeader(header: DataView, fragmentOffset: number): FragmentHeader {
  const hasBaseOffset = hasFlag(header, HEADER_FLAGS.baseOffset);
  const implicitOffset = hasFlag(header, HEADER_FLAGS.baseIsFragment) ? fragmentOffset : null;
  const sizeOffset =
    OPTIONAL_FIELDS_OFFSET +
    (hasBaseOffset ? 8 : 0) +
    countFieldBytes(header, [HEADER_FLAGS.descriptionIndex, HEADER_FLAGS.duration]);
  return {
    trackId: header.getUint32(4),
    baseOffset: hasBaseOffset ? getUint64(header, OPTIONAL_FIELDS_OFFSET) : implicitOffset,
    sampleBytes: hasFlag(header, HEADER_FLAGS.size) ? header.getUint32(sizeOffset) : null,
  };
}

function countRunBytes(run: DataView, defaultSampleBytes: number): number {
  const sampleCount = run.getUint32(4);
  if (!hasFlag(run, SAMPLE_FLAGS.size)) {
    return sampleCount * defaultSampleBytes;
  }
  const precedingFlags = [...Object.values(RUN_FLAGS), SAMPLE_FLAGS.duration];
  const firstSizeOffset = OPTIONAL_FIELDS_OFFSET + countFieldBytes(run, precedingFlags);
  const entryBytes = countFieldBytes(run, Object.values(SAMPLE_FLAGS));
  let totalBytes = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    totalBytes += run.getUint32(firstSizeOffset + index * entryBytes);
  }
  return totalBytes;
}

/** Default sample sizes by track ID. */
async function readDefaultSizes(file: RandomAccessFile): Promise<Map<number, number>> {
  const sizes = new Map<number, number>();
  for (const box of await findBoxes(file, "moov/mvex/trex")) {
    const defaults = await readPayload(file, box);
    sizes.set(defaults.getUint32(4), defaults.getUint32(16));
  }
  return sizes;
}

/** Locates the samples of every track in the fragments of a fragmented file. */
export async function listFragmentRanges(file: RandomAccessFile): Promise<FragmentRange[]> {
  const defaultSizes = await readDefaultSizes(file);
  const ranges: FragmentRange[] = [];
  for (const fragment of await findBoxes(file, "moof")) {
    let offset = fragment.offset;
    for (const trackFragment of await findBoxes(file, "traf", fragment)) {
      const header = parseFragmentHeader(
        await findPayload(file, "tfhd", trackFragment),
        fragment.offset,
      );
      const sampleBytes = header.sampleBytes ?? defaultSizes.get(header.trackId) ?? 0;
      const baseOffset = header.baseOffset ?? offset;
      offset = baseOffset;
      for (const runBox of await findBoxes(file, "trun", trackFragment)) {
        const run = await readPayload(file, runBox);
        if (hasFlag(run, RUN_FLAGS.dataOffset)) {
          offset = baseOffset + run.getInt32(OPTIONAL_FIELDS_OFFSET);
        }
        const sizeBytes = countRunBytes(run, sampleBytes);
        ranges.push({ trackId: header.trackId, offset, sizeBytes });
        offset += sizeBytes;
      }
    }
  }
  return ranges;
}
