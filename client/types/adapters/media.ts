import type { Timestamp } from "../dates";
import type { MediaType } from "../entities";
import type { ProgressOptions } from "../progress";

/** A picked or captured file in the cache directory. */
export interface MediaSource {
  uri: string;
  type: MediaType;
  /** Null for a photo, or when the picker does not report it. */
  durationMs: number | null;
  /** Undefined for a new capture, or when unknown. */
  capturedAt?: Timestamp;
}

export interface MediaLibraryAdapter {
  /** Resolves with an empty list when the user cancels. */
  pickMedia(options: { types: MediaType[]; allowsMultiple: boolean }): Promise<MediaSource[]>;
  /** Returns, once, a selection that completed after Android destroyed the activity. */
  consumePendingSelection(): Promise<MediaSource[]>;
  saveToLibrary(uri: string): Promise<void>;
}

/** Each method writes a cache file and returns its URI. */
export interface MediaProcessingAdapter {
  /** Re-encodes as JPEG without metadata. Never upscales. */
  resizeImage(uri: string, maxSidePx: number): Promise<string>;
  extractVideoFrame(uri: string): Promise<string>;
  /** Returns `uri` itself when the compressor skips the file. One call runs at a time. */
  compressVideo(uri: string, options: ProgressOptions): Promise<string>;
}
