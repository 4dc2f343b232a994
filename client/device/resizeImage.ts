import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

export async function resizeImage(uri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxSidePx) {
      // Passing both dimensions would distort the image.
      context.resize(
        original.width >= original.height ? { width: maxSidePx } : { height: maxSidePx },
      );
      resized = await context.renderAsync();
    }
    const output = await (resized ?? original).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return output.uri;
  } finally {
    resized?.release();
    original?.release();
    context.release();
  }
}
