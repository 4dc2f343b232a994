import type { RandomAccessFile } from "@/types/adapters/files";

import { type Element, ELEMENT_IDS, listElements } from "./matroskaElements";
import { writeZeros } from "./writeZeros";

/** The ID of a Void element and the marker of an 8-byte size. */
const VOID_PREFIX = [0xec, 0x01];
const VOID_HEADER_BYTES = 9;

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

export async function eraseMatroskaTags(file: RandomAccessFile): Promise<void> {
  for (const element of await listElements(file, { containerIds: [ELEMENT_IDS.segment] })) {
    if (element.id === ELEMENT_IDS.tags) {
      await erasePayload(file, element);
    }
  }
}
