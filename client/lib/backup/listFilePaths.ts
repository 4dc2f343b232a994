import type { RecordSet } from "@/types/entities";

/** Distinct document-relative paths of profile photos, media files and thumbnails. */
export function listFilePaths({
  individuals,
  media,
}: Pick<RecordSet, "individuals" | "media">): string[] {
  const paths = [
    ...individuals.map(({ photoUri }) => photoUri),
    ...media.flatMap(({ fileUri, thumbUri }) => [fileUri, thumbUri]),
  ];
  return [...new Set(paths)].filter((path) => path !== null);
}
