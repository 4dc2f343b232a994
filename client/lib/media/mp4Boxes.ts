import type { RandomAccessFile } from "@/types/adapters/files";

// Box layout per ISO/IEC 14496-12, which MP4 and QuickTime files share.
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
export const TYPE_OFFSET = 4;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;

export interface Box {
  type: string;
  offset: number;
  payloadOffset: number;
  endOffset: number;
}

/** Null when no valid header starts at `offset`. A truncated box ends at `limitOffset`. */
async function readBox(
  file: RandomAccessFile,
  offset: number,
  limitOffset: number,
): Promise<Box | null> {
  const remainingBytes = limitOffset - offset;
  if (remainingBytes < HEADER_BYTES) {
    return null;
  }
  const header = await file.readBytes(offset, Math.min(LARGE_HEADER_BYTES, remainingBytes));
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  let headerBytes = HEADER_BYTES;
  let sizeBytes = view.getUint32(0);
  if (sizeBytes === SIZE_TO_END) {
    sizeBytes = remainingBytes;
  } else if (sizeBytes === SIZE_IS_64_BIT && header.length === LARGE_HEADER_BYTES) {
    headerBytes = LARGE_HEADER_BYTES;
    sizeBytes = view.getUint32(8) * 2 ** 32 + view.getUint32(12);
  }
  if (sizeBytes < headerBytes) {
    return null;
  }
  return {
    type: String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTES)),
    offset,
    payloadOffset: offset + headerBytes,
    endOffset: offset + Math.min(sizeBytes, remainingBytes),
  };
}

/** Lists the children of `parent`, or the top-level boxes when it is omitted. */
export async function listBoxes(file: RandomAccessFile, parent?: Box): Promise<Box[]> {
  const endOffset = parent?.endOffset ?? file.sizeBytes;
  const boxes: Box[] = [];
  let box = await readBox(file, parent?.payloadOffset ?? 0, endOffset);
  while (box !== null) {
    boxes.push(box);
    box = await readBox(file, box.endOffset, endOffset);
  }
  return boxes;
}
