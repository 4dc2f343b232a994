import { parseISO } from "date-fns/parseISO";
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from "expo-image-picker";

import type { MediaLibraryAdapter, MediaSource } from "@/types/adapters/media";
import type { Timestamp } from "@/types/dates";

import { loadMediaLibrary } from "./lazyModules";
import { mapStorageErrors } from "./nativeErrors";

/** Interprets `YYYY:MM:DD HH:mm:ss` in the device time zone, because Android omits its offset. */
function parseExifTime(value: unknown): Timestamp | undefined {
  const timestamp = parseISO(String(value).replace(/^(\d{4}):(\d{2}):/, "$1-$2-")).getTime();
  return Number.isNaN(timestamp) ? undefined : timestamp;
}

function toMediaSource({ uri, type, mimeType, duration, exif }: ImagePickerAsset): MediaSource {
  // Some Android content providers yield a null type.
  const isVideo = type ? type === "video" : mimeType?.startsWith("video/");
  return isVideo
    ? { uri, type: "video", durationMs: duration ?? null }
    : { uri, type: "photo", durationMs: null, capturedAt: parseExifTime(exif?.DateTimeOriginal) };
}

export const mediaLibraryAdapter: MediaLibraryAdapter = {
  async pickMedia({ types, allowsMultiple }) {
    const { assets } = await mapStorageErrors(() =>
      launchImageLibraryAsync({
        mediaTypes: types.map((type) => (type === "photo" ? "images" : "videos")),
        allowsMultipleSelection: allowsMultiple,
        exif: true,
        // Otherwise iOS rejects a video whose original is in iCloud Photos.
        shouldDownloadFromNetwork: true,
      }),
    );
    return assets?.map(toMediaSource) ?? [];
  },

  async consumePendingSelection() {
    // This call creates the cache copies, so clearTemporaryFiles may precede it but not follow it.
    const result = await mapStorageErrors(() => getPendingResultAsync());
    if (result && "code" in result) {
      throw new Error(`Pending selection failed with code ${result.code}: ${result.message}`);
    }
    return result?.assets?.map(toMediaSource) ?? [];
  },

  async saveToLibrary(uri) {
    await mapStorageErrors(() => loadMediaLibrary().Asset.create(uri));
  },
};
