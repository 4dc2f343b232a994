import type { Media } from "@/types/entities";

type MediaFile = Pick<Media, "fileUri" | "thumbUri" | "sizeBytes" | "isCompressionPending">;

/** The fields that describe the file on one device. They change without a new revision ID. */
export function getMediaFile(media: Media): MediaFile {
  const { fileUri, thumbUri, sizeBytes, isCompressionPending } = media;
  return { fileUri, thumbUri, sizeBytes, isCompressionPending };
}
