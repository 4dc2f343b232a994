import type { CameraProps } from "@/types/adapters/views";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";

import { type CanvasRecording, recordCanvas } from "../media/recordCanvas";
import { drawScene, renderScene } from "../media/scene";
import { writeCacheFile } from "../storage/blobStore";

const FRAME_INTERVAL_MS = 66;
const PHOTO_WIDTH_PX = 1200;

/** An animated test pattern that can be photographed and recorded. */
export function Camera({ ref, mode, facing, onReady }: CameraProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const recordingRef = useRef<CanvasRecording>(null);
  const variant = facing === "back" ? 0 : 1;
  const reportReady = useEffectEvent(onReady);

  useEffect(() => {
    const context = canvasRef.current!.getContext("2d")!;
    const drawFrame = (): void => drawScene(context, variant, performance.now() / 2000);
    const intervalId = setInterval(drawFrame, FRAME_INTERVAL_MS);
    drawFrame();
    reportReady();
    return () => {
      clearInterval(intervalId);
      recordingRef.current?.stopRecording();
    };
  }, [mode, variant]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => writeCacheFile("photo.jpg", await renderScene(variant, PHOTO_WIDTH_PX)),
    async recordVideo(maxDurationSec: number): Promise<string> {
      recordingRef.current = recordCanvas(canvasRef.current!, maxDurationSec);
      return writeCacheFile("video.mp4", await recordingRef.current.video);
    },
    stopRecording: () => recordingRef.current?.stopRecording(),
  }));

  return (
    <canvas
      ref={canvasRef}
      width={480}
      height={640}
      aria-hidden
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
    />
  );
}
