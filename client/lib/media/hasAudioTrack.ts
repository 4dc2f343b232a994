import type { FileSystemAdapter, RandomAccessFile } from "@/types/adapters/files";

import { type Box, listBoxes } from "./mp4Boxes";

/** Only an audio track has a sound media header. */
const SOUND_HEADER_PATH = ["moov", "trak", "mdia", "minf", "smhd"];

async function hasBoxPath(
  file: RandomAccessFile,
  [type, ...childTypes]: string[],
  parent?: Box,
): Promise<boolean> {
  if (type === undefined) {
    return true;
  }
  for (const box of await listBoxes(file, parent)) {
    if (box.type === type && (await hasBoxPath(file, childTypes, box))) {
      return true;
    }
  }
  return false;
}

/** False for a container other than MP4 or QuickTime. */
export async function hasAudioTrack(fileSystem: FileSystemAdapter, uri: string): Promise<boolean> {
  const file = await fileSystem.openFile(uri);
  return hasBoxPath(file, SOUND_HEADER_PATH).finally(() => file.closeFile());
}
