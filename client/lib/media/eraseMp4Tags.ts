import type { RandomAccessFile } from "@/types/adapters/files";

import { writeZeros } from "./writeZeros";

// Box layout per ISO/IEC 14496-12, which MP4 and QuickTime files share.
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;

const CONTAINER_TYPES = ["moov", "trak"];
/** Android writes the location to `udta`, iOS to `meta`, and editors to an XMP `uuid` box. */
const METADATA_TYPES = ["udta", "meta", "uuid"];
const FREE_TYPE = Uint8Array.from("free", (character) => character.charCodeAt(0));

interface Box {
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

// The box keeps its size because the sample tables address media data by absolute offset.
async function eraseBox(file: RandomAccessFile, box: Box): Promise<void> {
  await file.writeBytes(box.offset + TYPE_OFFSET, FREE_TYPE);
  await writeZeros(file, box.payloadOffset, box.endOffset);
}

export async function eraseMp4Tags(
  file: RandomAccessFile,
  startOffset: number = 0,
  endOffset: number = file.sizeBytes,
): Promise<void> {
  let box = await readBox(file, startOffset, endOffset);
  while (box !== null) {
    if (METADATA_TYPES.includes(box.type)) {
      await eraseBox(file, box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      await eraseMp4Tags(file, box.payloadOffset, box.endOffset);
    }
    box = await readBox(file, box.endOffset, endOffset);
  }
}
