import type { RandomAccessFile } from "@/types/adapters/files";

import { writeZeros } from "./writeZeros";

// Element layout per RFC 8794 and RFC 9559. The IDs omit their length marker bit.
const EBML_ID = 0x0a45dfa3;
const SEGMENT_ID = 0x08538067;
const TAGS_ID = 0x0254c367;
const MAX_HEADER_BYTES = 12;

/** The ID of a Void element and the marker of an 8-byte size. */
const VOID_PREFIX = [0xec, 0x01];
const VOID_HEADER_BYTES = 9;

interface Element {
  id: number;
  payloadOffset: number;
  endOffset: number;
}

/** The reserved value of all ones, which denotes an unknown size, is returned as Infinity. */
function parseVariableInteger(bytes: Uint8Array): { value: number; byteCount: number } | null {
  const firstByte = bytes[0] ?? 0;
  const byteCount = Math.clz32(firstByte << 24) + 1;
  if (byteCount > bytes.length) {
    return null;
  }
  const valueMask = 0xff >> byteCount;
  const highBits = firstByte & valueMask;
  const lowBytes = bytes.subarray(1, byteCount);
  const isUnknown = highBits === valueMask && lowBytes.every((byte) => byte === 0xff);
  const value = lowBytes.reduce((total, byte) => total * 256 + byte, highBits);
  return { value: isUnknown ? Infinity : value, byteCount };
}

/** Null when no valid header starts at `offset`. */
async function readElement(file: RandomAccessFile, offset: number): Promise<Element | null> {
  if (offset >= file.sizeBytes) {
    return null;
  }
  const header = await file.readBytes(offset, Math.min(MAX_HEADER_BYTES, file.sizeBytes - offset));
  const id = parseVariableInteger(header);
  const size = id && parseVariableInteger(header.subarray(id.byteCount));
  if (!id || !size) {
    return null;
  }
  const payloadOffset = offset + id.byteCount + size.byteCount;
  const endOffset = Math.min(payloadOffset + size.value, file.sizeBytes);
  return { id: id.value, payloadOffset, endOffset };
}

/** Replaces the children of an element with one zero-filled Void element. */
async function erasePayload(
  file: RandomAccessFile,
  { payloadOffset, endOffset }: Element,
): Promise<void> {
  const voidPayloadOffset = payloadOffset + VOID_HEADER_BYTES;
  if (voidPayloadOffset > endOffset) {
    return;
  }
  const header = new Uint8Array(VOID_HEADER_BYTES);
  header.set(VOID_PREFIX);
  new DataView(header.buffer).setUint32(VOID_HEADER_BYTES - 4, endOffset - voidPayloadOffset);
  await file.writeBytes(payloadOffset, header);
  await writeZeros(file, voidPayloadOffset, endOffset);
}

export async function isMatroskaFile(file: RandomAccessFile): Promise<boolean> {
  return (await readElement(file, 0))?.id === EBML_ID;
}

export async function eraseMatroskaTags(file: RandomAccessFile): Promise<void> {
  let element = await readElement(file, 0);
  while (element !== null) {
    if (element.id === TAGS_ID) {
      await erasePayload(file, element);
    }
    element = await readElement(
      file,
      element.id === SEGMENT_ID ? element.payloadOffset : element.endOffset,
    );
  }
}
