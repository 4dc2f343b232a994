import { sumBy } from "@/lib/sumBy";
import type { RandomAccessFile } from "@/types/adapters/files";

import { hasOverlap } from "./hasOverlap";
import { type ByteRange, listChunkRanges } from "./listChunkRanges";
import { listFragmentRanges } from "./listFragmentRanges";
import { type Box, eraseBox, findBoxes, findPayload, getFourCharacterCode } from "./mp4Boxes";
import { writeZeros } from "./writeZeros";

/** Video, auxiliary video, sound, and the timecode that a video track can reference. */
const RETAINED_HANDLER_TYPES = ["vide", "auxv", "soun", "tmcd"];
const HANDLER_TYPE_OFFSET = 8;

async function readHandlerType(file: RandomAccessFile, track: Box): Promise<string | null> {
  const handler = await findPayload(file, "mdia/hdlr", track);
  return handler.byteLength > 0 ? getFourCharacterCode(handler, HANDLER_TYPE_OFFSET) : null;
}

async function isDataTrack(file: RandomAccessFile, track: Box): Promise<boolean> {
  const handlerType = await readHandlerType(file, track);
  return handlerType !== null && !RETAINED_HANDLER_TYPES.includes(handlerType);
}

/** The movie box and the video chunks. QuickTime's sound tables do not give sizes in bytes. */
async function listProtectedRanges(file: RandomAccessFile): Promise<ByteRange[]> {
  const movies = await findBoxes(file, "moov");
  let ranges = movies.map(({ offset, endOffset }) => ({ offset, sizeBytes: endOffset - offset }));
  for (const track of await findBoxes(file, "moov/trak")) {
    if ((await readHandlerType(file, track)) === "vide") {
      ranges = ranges.concat(await listChunkRanges(file, track));
    }
  }
  return ranges;
}

async function readTrackId(file: RandomAccessFile, track: Box): Promise<number> {
  const header = await findPayload(file, "tkhd", track);
  // The ID follows two timestamps, which have 64 bits in version 1.
  return header.getUint32(header.getUint8(0) === 1 ? 20 : 12);
}

async function eraseRanges(file: RandomAccessFile, ranges: ByteRange[]): Promise<void> {
  // A truncated file lacks its last samples.
  const getStoredBytes = ({ offset, sizeBytes }: ByteRange): number =>
    Math.max(0, Math.min(sizeBytes, file.sizeBytes - offset));
  const totalBytes = sumBy(ranges, getStoredBytes);
  if (totalBytes > file.sizeBytes) {
    throw new RangeError(
      `ranges must total at most ${file.sizeBytes} bytes, received ${totalBytes}`,
    );
  }
  // A player ignores a data track, so a playable file can have wrong offsets in one.
  if (hasOverlap(ranges, await listProtectedRanges(file))) {
    throw new RangeError("ranges must not overlap the movie box or a video chunk");
  }
  for (const range of ranges) {
    await writeZeros(file, range.offset, range.offset + getStoredBytes(range));
  }
}

/** Erases timed metadata (gpmd, camm, mebx) and subtitles, in which drones record their position. */
export async function eraseMp4DataTracks(file: RandomAccessFile): Promise<void> {
  for (const track of await findBoxes(file, "moov/trak")) {
    if (await isDataTrack(file, track)) {
      const id = await readTrackId(file, track);
      const fragmentRanges = (await listFragmentRanges(file)).filter(
        ({ trackId }) => trackId === id,
      );
      await eraseRanges(file, [...(await listChunkRanges(file, track)), ...fragmentRanges]);
      // A player needs the track's box to parse the fragments that reference it.
      if (fragmentRanges.length === 0) {
        await eraseBox(file, track);
      }
    }
  }
}
