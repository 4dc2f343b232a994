import { getThumbnailAsync } from "expo-video-thumbnails";

import type { MediaProcessingAdapter } from "@/types/adapters/media";

import { compressVideo } from "./compressVideo";
import { loadImageResizer } from "./lazyModules";
import { mapStorageErrors } from "./nativeErrors";

export const mediaProcessingAdapter: MediaProcessingAdapter = {
  resizeImage: (uri, maxSidePx) =>
    mapStorageErrors(() => loadImageResizer().resizeImage(uri, maxSidePx)),

  async extractVideoFrame(uri) {
    const frame = await mapStorageErrors(() => getThumbnailAsync(uri, { time: 0 }));
    return frame.uri;
  },

  compressVideo,
};
