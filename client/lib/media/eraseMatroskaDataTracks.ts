import type { RandomAccessFile } from "@/types/adapters/files";

import { type Element, ELEMENT_IDS, listElements, parseVariableInteger } from "./matroskaElements";
import { writeZeros } from "./writeZeros";

/** Video, audio, and both in one track. */
const RETAINED_TRACK_TYPES = [1, 2, 3];
const VOID_ID = Uint8Array.of(0xec);
const MAX_INTEGER_BYTES = 8;

async function findChild(
  file: RandomAccessFile,
  parent: Element,
  id: number,
): Promise<Element | undefined> {
  return (await listElements(file, { parent })).find((child) => child.id === id);
}

function readIntegerBytes(
  file: RandomAccessFile,
  { payloadOffset, endOffset }: Element,
): Promise<Uint8Array> {
  return file.readBytes(payloadOffset, Math.min(MAX_INTEGER_BYTES, endOffset - payloadOffset));
}

async function readChildInteger(
  file: RandomAccessFile,
  parent: Element,
  id: number,
): Promise<number> {
  const child = await findChild(file, parent, id);
  if (!child) {
    throw new Error(`Element at offset ${parent.offset} has no child with ID ${id}`);
  }
  return (await readIntegerBytes(file, child)).reduce((total, byte) => total * 256 + byte, 0);
}

async function listDataTrackNumbers(file: RandomAccessFile): Promise<number[]> {
  const elements = await listElements(file, {
    containerIds: [ELEMENT_IDS.segment, ELEMENT_IDS.tracks],
  });
  const trackNumbers: number[] = [];
  for (const entry of elements.filter(({ id }) => id === ELEMENT_IDS.trackEntry)) {
    const trackType = await readChildInteger(file, entry, ELEMENT_IDS.trackType);
    if (!RETAINED_TRACK_TYPES.includes(trackType)) {
      trackNumbers.push(await readChildInteger(file, entry, ELEMENT_IDS.trackNumber));
    }
  }
  return trackNumbers;
}

async function isBlockOfTracks(
  file: RandomAccessFile,
  element: Element,
  trackNumbers: number[],
): Promise<boolean> {
  const isGroup = element.id === ELEMENT_IDS.blockGroup;
  if (!isGroup && element.id !== ELEMENT_IDS.simpleBlock) {
    return false;
  }
  const block = isGroup ? await findChild(file, element, ELEMENT_IDS.block) : element;
  const trackNumber = block && parseVariableInteger(await readIntegerBytes(file, block))?.value;
  return trackNumber !== undefined && trackNumbers.includes(trackNumber);
}

/** Replaces the blocks of subtitle and metadata tracks with zero-filled Void elements. */
export async function eraseMatroskaDataTracks(file: RandomAccessFile): Promise<void> {
  const trackNumbers = await listDataTrackNumbers(file);
  if (trackNumbers.length === 0) {
    return;
  }
  const containerIds = [ELEMENT_IDS.segment, ELEMENT_IDS.cluster];
  for (const element of await listElements(file, { containerIds })) {
    // Erasing a block invalidates the optional checksum of its cluster.
    if (
      element.id === ELEMENT_IDS.checksum ||
      (await isBlockOfTracks(file, element, trackNumbers))
    ) {
      await file.writeBytes(element.offset, VOID_ID);
      await writeZeros(file, element.payloadOffset, element.endOffset);
    }
  }
}
