import type { FileSystemAdapter } from "@/types/adapters/files";

import { findBoxes } from "./mp4Boxes";

/** Only an audio track has a sound media header. */
const SOUND_HEADER_PATH = "moov/trak/mdia/minf/smhd";

/** False for a container other than MP4 or QuickTime. */
export async function hasAudioTrack(fileSystem: FileSystemAdapter, uri: string): Promise<boolean> {
  const file = await fileSystem.openFile(uri);
  const soundHeaders = await findBoxes(file, SOUND_HEADER_PATH).finally(() => file.closeFile());
  return soundHeaders.length > 0;
}
