import type { Media } from "@/types/entities";

import type { SampleMedia } from "./createRecords";
import { renderScene } from "../media/scene";
import { resolveUri, writeBlob } from "../storage/blobStore";

const PHOTO_VARIANT_COUNT = 5;
// public/sampleVideo.mp4 is an animation of this scene variant.
const VIDEO_VARIANT = 1;

/** Writes each row's file and thumbnail, and returns the rows with their sizes. */
export async function writeMediaFiles(rows: SampleMedia[], photoWidthPx: number): Promise<Media[]> {
  const video = await (await fetch("/sampleVideo.mp4")).blob();
  const photos = await Promise.all(
    Array.from({ length: PHOTO_VARIANT_COUNT }, (_, variant) => renderScene(variant, photoWidthPx)),
  );
  return Promise.all(
    rows.map(async (row, index) => {
      const isVideo = row.type === "video";
      const image = photos[isVideo ? VIDEO_VARIANT : index % PHOTO_VARIANT_COUNT]!;
      const file = isVideo ? video : image;
      await writeBlob(resolveUri("documents", row.fileUri), file);
      await writeBlob(resolveUri("documents", row.thumbUri), image);
      return { ...row, sizeBytes: file.size };
    }),
  );
}
