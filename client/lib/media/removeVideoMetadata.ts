import type { FileSystemAdapter, RandomAccessFile } from "@/types/adapters/files";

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
const WRITE_CHUNK_BYTES = 65_536;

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
  for (let offset = box.payloadOffset; offset < box.endOffset; offset += WRITE_CHUNK_BYTES) {
    const chunkBytes = Math.min(WRITE_CHUNK_BYTES, box.endOffset - offset);
    await file.writeBytes(offset, new Uint8Array(chunkBytes));
  }
}

async function eraseMetadataBoxes(
  file: RandomAccessFile,
  startOffset: number,
  endOffset: number,
): Promise<void> {
  let box = await readBox(file, startOffset, endOffset);
  while (box !== null) {
    if (METADATA_TYPES.includes(box.type)) {
      await eraseBox(file, box);
    } else if (CONTAINER_TYPES.includes(box.type)) {
      await eraseMetadataBoxes(file, box.payloadOffset, box.endOffset);
    }
    box = await readBox(file, box.endOffset, endOffset);
  }
}

/**
 * Erases the location and other tags of an MP4 or QuickTime file in place, reading only box headers.
 * A file in another container format is left unchanged.
 */
export async function removeVideoMetadata(
  fileSystem: FileSystemAdapter,
  uri: string,
): Promise<void> {
  const file = await fileSystem.openFile(uri);
  try {
    await eraseMetadataBoxes(file, 0, file.sizeBytes);
  } finally {
    await file.closeFile();
  }
}
