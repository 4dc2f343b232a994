const JPEG_QUALITY = 0.85;

export async function renderJpeg(
  width: number,
  height: number,
  drawImage: (context: CanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  drawImage(canvas.getContext("2d", { willReadFrequently: true })!);
  // toBlob encodes in idle callbacks, which a busy page delays by seconds.
  return (await fetch(canvas.toDataURL("image/jpeg", JPEG_QUALITY))).blob();
}
