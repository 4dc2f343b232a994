import type { FileSystemAdapter, RandomAccessFile } from "@/types/adapters/files";
import type { Timestamp } from "@/types/dates";

import { findBoxes, findPayload, getUint64 } from "./mp4Boxes";

const MP4_EPOCH: Timestamp = Date.UTC(1904, 0, 1);

interface MovieHeader {
  /** `MP4_EPOCH` when the recorder left it unset. */
  createdAt: Timestamp;
  /** 0 when unknown. */
  durationMs: number;
}

async function parseMovieHeader(file: RandomAccessFile): Promise<MovieHeader | null> {
  const header = await findPayload(file, "moov/mvhd");
  if (header.byteLength === 0) {
    return null;
  }
  const has64BitFields = header.getUint8(0) === 1;
  const creationTimeSec = has64BitFields ? getUint64(header, 4) : header.getUint32(4);
  const unitsPerSecond = header.getUint32(has64BitFields ? 20 : 12);
  const durationUnits = has64BitFields ? getUint64(header, 24) : header.getUint32(16);
  // The duration in the header of a fragmented file excludes the fragments.
  const isFragmented = (await findBoxes(file, "moov/mvex")).length > 0;
  return {
    createdAt: MP4_EPOCH + creationTimeSec * 1000,
    durationMs: isFragmented ? 0 : (durationUnits * 1000) / unitsPerSecond,
  };
}

/** Null for a container other than MP4 or QuickTime. */
export async function readMovieHeader(
  fileSystem: FileSystemAdapter,
  uri: string,
): Promise<MovieHeader | null> {
  const file = await fileSystem.openFile(uri);
  return parseMovieHeader(file).finally(() => file.closeFile());
}
