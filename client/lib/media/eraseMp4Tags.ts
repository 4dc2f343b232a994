import type { RandomAccessFile } from "@/types/adapters/files";

import { type Box, eraseBox, listBoxes, readBox, readPayload } from "./mp4Boxes";

const CONTAINER_TYPES = ["moov", "trak"];
/**
 * Android writes the location to `udta`, iOS to `meta`, editors to an XMP `uuid` box, and dashcams
 * to the other types.
 */
const METADATA_TYPES = ["udta", "meta", "uuid", "free", "skip", "GPS ", "gps0"];
const GPS_INDEX_TYPE = "gps ";

/** After 8 header bytes, `index` has the offset and size of each `free` box of GPS in `mdat`. */
async function eraseIndexedBoxes(file: RandomAccessFile, index: Box): Promise<void> {
  const entries = await readPayload(file, index);
  for (let offset = 8; offset + 8 <= entries.byteLength; offset += 8) {
    const box = await readBox(file, entries.getUint32(offset), file.sizeBytes);
    if (box?.type === "free") {
      await eraseBox(file, box);
    }
  }
}

export async function eraseMp4Tags(file: RandomAccessFile, parent?: Box): Promise<void> {
  for (const box of await listBoxes(file, parent)) {
    if (box.type === GPS_INDEX_TYPE) {
      await eraseIndexedBoxes(file, box);
      await eraseBox(file, box);
    } else if (METADATA_TYPES.includes(box.type)) {
      await eraseBox(file, box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      await eraseMp4Tags(file, box);
    }
  }
}
