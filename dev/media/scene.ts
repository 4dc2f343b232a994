import { renderJpeg } from "./renderJpeg";

const PALETTES = [
  { sky: ["#A9DCEC", "#F3F7E9"], sun: "#F4CB55", waves: ["#8CCBC4", "#4E9E9A", "#0F4A50"] },
  { sky: ["#F3B08A", "#FCEBC8"], sun: "#FFF6DD", waves: ["#D98C86", "#A3607A", "#5A3A63"] },
  { sky: ["#BBDDF5", "#EFF8EE"], sun: "#FBE08A", waves: ["#B3D68E", "#74B06F", "#35704F"] },
  { sky: ["#1C2B55", "#6572AB"], sun: "#F4F1DE", waves: ["#4B5C96", "#2F3D70", "#161F42"] },
  { sky: ["#CDE6E6", "#FBF0D9"], sun: "#EE8838", waves: ["#EDCF9A", "#D6A468", "#A06A45"] },
] as const;
const WAVE_SEGMENT_COUNT = 48;
const PHOTO_ASPECT_RATIO = 4 / 3;

/** Fills the canvas with a landscape. `variant` selects its colours and `phase` moves its waves. */
export function drawScene(context: CanvasRenderingContext2D, variant: number, phase: number): void {
  const { width, height } = context.canvas;
  const { sky, sun, waves } = PALETTES[variant % PALETTES.length]!;

  const gradient = context.createLinearGradient(0, 0, 0, height * 0.6);
  sky.forEach((color, offset) => gradient.addColorStop(offset, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  context.fillStyle = sun;
  context.beginPath();
  context.arc(width * (0.62 - (variant % 3) * 0.14), height * 0.34, width * 0.11, 0, 2 * Math.PI);
  context.fill();

  waves.forEach((color, layerIndex) => {
    context.fillStyle = color;
    context.beginPath();
    context.moveTo(0, height);
    for (let segmentIndex = 0; segmentIndex <= WAVE_SEGMENT_COUNT; segmentIndex++) {
      const fraction = segmentIndex / WAVE_SEGMENT_COUNT;
      const angle = fraction * 6 + variant + (layerIndex + 1) * (2 + phase);
      context.lineTo(width * fraction, height * (0.55 + layerIndex * 0.12 + Math.sin(angle) / 32));
    }
    context.lineTo(width, height);
    context.fill();
  });
}

export function renderScene(variant: number, widthPx: number): Promise<Blob> {
  const heightPx = Math.round(widthPx * PHOTO_ASPECT_RATIO);
  return renderJpeg(widthPx, heightPx, (context) => drawScene(context, variant, 0));
}
