import type { RandomAccessFile } from "@/types/adapters/files";

import { writeZeros } from "./writeZeros";

// Box layout per ISO/IEC 14496-12, which MP4 and QuickTime files share.
const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const TYPE_OFFSET = 4;
const SIZE_TO_END = 0;
const SIZE_IS_64_BIT = 1;
const FREE_TYPE = Uint8Array.from("free", (character) => character.charCodeAt(0));
const MAX_PAYLOAD_BYTES = 16_000_000;

export interface Box {
  type: string;
  offset: number;
  payloadOffset: number;
  endOffset: number;
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

export function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

async function readView(file: RandomAccessFile, offset: number, length: number): Promise<DataView> {
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Null when no valid header starts at `offset`. A truncated box ends at `limitOffset`. */
export async function readBox(
  file: RandomAccessFile,
  offset: number,
  limitOffset: number,
): Promise<Box | null> {
  const remainingBytes = limitOffset - offset;
  if (remainingBytes < HEADER_BYTES) {
    return null;
  }
  const view = await readView(file, offset, Math.min(LARGE_HEADER_BYTES, remainingBytes));
  let headerBytes = HEADER_BYTES;
  let sizeBytes = view.getUint32(0);
  if (sizeBytes === SIZE_TO_END) {
    sizeBytes = remainingBytes;
  } else if (sizeBytes === SIZE_IS_64_BIT && view.byteLength === LARGE_HEADER_BYTES) {
    headerBytes = LARGE_HEADER_BYTES;
    sizeBytes = getUint64(view, HEADER_BYTES);
  }
  if (sizeBytes < headerBytes) {
    return null;
  }
  return {
    type: getFourCharacterCode(view, TYPE_OFFSET),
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

/** Lists the descendants of `parent` at a path of box types, such as `moov/trak`. */
export async function findBoxes(
  file: RandomAccessFile,
  path: string,
  parent?: Box,
): Promise<Box[]> {
  const [type, ...childTypes] = path.split("/");
  const boxes = (await listBoxes(file, parent)).filter((box) => box.type === type);
  if (childTypes.length === 0) {
    return boxes;
  }
  const descendants: Box[] = [];
  for (const box of boxes) {
    descendants.push(...(await findBoxes(file, childTypes.join("/"), box)));
  }
  return descendants;
}

export async function readPayload(file: RandomAccessFile, box: Box): Promise<DataView> {
  const sizeBytes = box.endOffset - box.payloadOffset;
  if (sizeBytes > MAX_PAYLOAD_BYTES) {
    throw new RangeError(
      `Payload of ${box.type} must be at most ${MAX_PAYLOAD_BYTES} bytes, received ${sizeBytes}`,
    );
  }
  return readView(file, box.payloadOffset, sizeBytes);
}

/** Reads the first box at `path`. Without one the view is empty, so its getters throw. */
export async function findPayload(
  file: RandomAccessFile,
  path: string,
  parent?: Box,
): Promise<DataView> {
  const [box] = await findBoxes(file, path, parent);
  return box ? readPayload(file, box) : new DataView(new ArrayBuffer(0));
}

/** The box keeps its size, because the sample tables address media data by absolute offset. */
export async function eraseBox(file: RandomAccessFile, box: Box): Promise<void> {
  await file.writeBytes(box.offset + TYPE_OFFSET, FREE_TYPE);
  await writeZeros(file, box.payloadOffset, box.endOffset);
}
