import type { Media } from "@/types/entities";

const MP4_FORMAT = { fileExtension: "mp4", mimeType: "video/mp4" };
const VIDEO_FORMATS = [
  MP4_FORMAT,
  { fileExtension: "mov", mimeType: "video/quicktime" },
  { fileExtension: "3gp", mimeType: "video/3gpp" },
  { fileExtension: "webm", mimeType: "video/webm" },
  { fileExtension: "mkv", mimeType: "video/x-matroska" },
];

/** Defaults to MP4, because the photo library rejects a file without a known extension. */
export function getVideoFormat(uri: string): typeof MP4_FORMAT {
  const lowerCaseUri = uri.toLowerCase();
  return (
    VIDEO_FORMATS.find(({ fileExtension }) => lowerCaseUri.endsWith(`.${fileExtension}`)) ??
    MP4_FORMAT
  );
}

export function getMimeType({ type, fileUri }: Pick<Media, "type" | "fileUri">): string {
  return type === "photo" ? "image/jpeg" : getVideoFormat(fileUri).mimeType;
}
