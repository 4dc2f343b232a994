import type { RandomAccessFile } from "@/types/adapters/files";

import { type Box, listBoxes, TYPE_OFFSET } from "./mp4Boxes";
import { writeZeros } from "./writeZeros";

const CONTAINER_TYPES = ["moov", "trak"];
/** Android writes the location to `udta`, iOS to `meta`, and editors to an XMP `uuid` box. */
const METADATA_TYPES = ["udta", "meta", "uuid"];
const FREE_TYPE = Uint8Array.from("free", (character) => character.charCodeAt(0));

// The box keeps its size because the sample tables address media data by absolute offset.
async function eraseBox(file: RandomAccessFile, box: Box): Promise<void> {
  await file.writeBytes(box.offset + TYPE_OFFSET, FREE_TYPE);
  await writeZeros(file, box.payloadOffset, box.endOffset);
}

export async function eraseMp4Tags(file: RandomAccessFile, parent?: Box): Promise<void> {
  for (const box of await listBoxes(file, parent)) {
    if (METADATA_TYPES.includes(box.type)) {
      await eraseBox(file, box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      await eraseMp4Tags(file, box);
    }
  }
}
