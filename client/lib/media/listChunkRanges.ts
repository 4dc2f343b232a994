import type { RandomAccessFile } from "@/types/adapters/files";

import { type Box, findBoxes, findPayload, getUint64, readPayload } from "./mp4Boxes";

const SAMPLE_TABLE_PATH = "mdia/minf/stbl";
/** A table starts with its version and flags, then its entry count. */
const ENTRY_COUNT_OFFSET = 4;
const ENTRIES_OFFSET = 8;
/** A sample-to-chunk entry has a 1-based first chunk, a sample count and a description index. */
const RUN_ENTRY_BYTES = 12;
const CONSTANT_SIZE_OFFSET = 4;
const SAMPLE_COUNT_OFFSET = 8;
const SAMPLE_SIZES_OFFSET = 12;

export interface ByteRange {
  offset: number;
  sizeBytes: number;
}

async function listChunkOffsets(file: RandomAccessFile, track: Box): Promise<number[]> {
  const offsets: number[] = [];
  for (const type of ["stco", "co64"]) {
    for (const box of await findBoxes(file, `${SAMPLE_TABLE_PATH}/${type}`, track)) {
      const table = await readPayload(file, box);
      for (let index = 0; index < table.getUint32(ENTRY_COUNT_OFFSET); index += 1) {
        offsets.push(
          type === "stco"
            ? table.getUint32(ENTRIES_OFFSET + index * 4)
            : getUint64(table, ENTRIES_OFFSET + index * 8),
        );
      }
    }
  }
  return offsets;
}

function sumSampleSizes(sizeTable: DataView, firstIndex: number, sampleCount: number): number {
  const constantBytes = sizeTable.getUint32(CONSTANT_SIZE_OFFSET);
  if (constantBytes > 0) {
    return constantBytes * sampleCount;
  }
  let totalBytes = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index += 1) {
    totalBytes += sizeTable.getUint32(SAMPLE_SIZES_OFFSET + index * 4);
  }
  return totalBytes;
}

/** Locates the samples in the tables of `track`. Throws a RangeError for an incomplete table. */
export async function listChunkRanges(file: RandomAccessFile, track: Box): Promise<ByteRange[]> {
  const chunkOffsets = await listChunkOffsets(file, track);
  const runTable = await findPayload(file, `${SAMPLE_TABLE_PATH}/stsc`, track);
  const sizeTable = await findPayload(file, `${SAMPLE_TABLE_PATH}/stsz`, track);
  const ranges: ByteRange[] = [];
  let nextRunIndex = 0;
  let samplesPerChunk = 0;
  let sampleIndex = 0;
  for (const [chunkIndex, offset] of chunkOffsets.entries()) {
    const runOffset = ENTRIES_OFFSET + nextRunIndex * RUN_ENTRY_BYTES;
    const hasNextRun = nextRunIndex < runTable.getUint32(ENTRY_COUNT_OFFSET);
    if (hasNextRun && runTable.getUint32(runOffset) <= chunkIndex + 1) {
      samplesPerChunk = runTable.getUint32(runOffset + 4);
      nextRunIndex += 1;
    }
    // The last chunk can have fewer samples than its run declares.
    const remainingCount = sizeTable.getUint32(SAMPLE_COUNT_OFFSET) - sampleIndex;
    const sampleCount = Math.min(samplesPerChunk, remainingCount);
    ranges.push({ offset, sizeBytes: sumSampleSizes(sizeTable, sampleIndex, sampleCount) });
    sampleIndex += sampleCount;
  }
  return ranges;
}
