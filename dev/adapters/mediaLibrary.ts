import type { MediaLibraryAdapter, MediaSource } from "@/types/adapters/media";
import type { MediaType } from "@/types/entities";

import { readVideoDurationMs } from "../media/video";
import { writeCacheFile } from "../storage/blobStore";
import { chooseFiles, downloadFile } from "../storage/fileTransfer";

async function createMediaSource(file: File): Promise<MediaSource> {
  const uri = await writeCacheFile(file.name, file);
  return file.type.startsWith("video/")
    ? { uri, type: "video", durationMs: await readVideoDurationMs(uri) }
    : { uri, type: "photo", durationMs: null };
}

export const mediaLibrary: MediaLibraryAdapter = {
  async pickMedia(options: {
    types: MediaType[];
    allowsMultiple: boolean;
  }): Promise<MediaSource[]> {
    const accept = options.types.map((type) => (type === "photo" ? "image/*" : "video/*")).join();
    const files = await chooseFiles(accept, options.allowsMultiple);
    return Promise.all(files.map(createMediaSource));
  },
  consumePendingSelection: async () => [],
  saveToLibrary: downloadFile,
};
