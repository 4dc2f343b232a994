import type { RandomAccessFile } from "@/types/adapters/files";

// Element layout per RFC 8794 and RFC 9559. The IDs omit their length marker bit.
export const ELEMENT_IDS = {
  ebml: 0x0a45dfa3,
  segment: 0x08538067,
  tags: 0x0254c367,
  tracks: 0x0654ae6b,
  trackEntry: 0x2e,
  trackNumber: 0x57,
  trackType: 0x03,
  cluster: 0x0f43b675,
  simpleBlock: 0x23,
  blockGroup: 0x20,
  block: 0x21,
  checksum: 0x3f,
};
const MAX_HEADER_BYTES = 12;

export interface Element {
  id: number;
  offset: number;
  payloadOffset: number;
  endOffset: number;
}

/** The reserved value of all ones, which denotes an unknown size, is returned as Infinity. */
export function parseVariableInteger(
  bytes: Uint8Array,
): { value: number; byteCount: number } | null {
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
  return { id: id.value, offset, payloadOffset, endOffset };
}

export async function isMatroskaFile(file: RandomAccessFile): Promise<boolean> {
  return (await readElement(file, 0))?.id === ELEMENT_IDS.ebml;
}

/**
 * Lists the children of `parent`, or the top-level elements when it is omitted. An element in
 * `containerIds` is followed by its own children, which also works when its size is unknown.
 */
export async function listElements(
  file: RandomAccessFile,
  { parent, containerIds = [] }: { parent?: Element; containerIds?: number[] },
): Promise<Element[]> {
  const endOffset = parent?.endOffset ?? file.sizeBytes;
  const elements: Element[] = [];
  let element = await readElement(file, parent?.payloadOffset ?? 0);
  while (element !== null && element.offset < endOffset) {
    elements.push(element);
    element = await readElement(
      file,
      containerIds.includes(element.id) ? element.payloadOffset : element.endOffset,
    );
  }
  return elements;
}
