import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { CameraProps } from "@/types/adapters/views";

import { mapStorageErrors } from "./nativeErrors";

// About 200 MB for ten minutes.
const VIDEO_BITS_PER_SECOND = 2_500_000;

async function getCaptureUri(
  capture: Promise<{ uri: string } | undefined> | undefined,
): Promise<string> {
  const result = await mapStorageErrors(() => capture);
  if (!result) {
    throw new Error("CameraView returned no file");
  }
  return result.uri;
}

export function Camera({
  ref,
  mode,
  facing,
  isMuted,
  onReady,
  onError,
}: CameraProps): ReactElement {
  const viewRef = useRef<CameraView>(null);
  const recordingRef = useRef<Promise<string> | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () => getCaptureUri(viewRef.current?.takePictureAsync()),

      recordVideo(maxDurationSec) {
        // On iOS, a second concurrent recordAsync call never settles.
        if (!recordingRef.current) {
          recordingRef.current = getCaptureUri(
            // iOS ignores videoBitrate unless a codec is specified.
            viewRef.current?.recordAsync({ maxDuration: maxDurationSec, codec: "avc1" }),
          ).finally(() => {
            recordingRef.current = null;
          });
        }
        return recordingRef.current;
      },

      stopRecording: () => viewRef.current?.stopRecording(),
    }),
    [],
  );

  return (
    <CameraView
      // iOS calls onCameraReady only once per mount.
      key={`${mode}-${facing}`}
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      mode={mode === "photo" ? "picture" : "video"}
      facing={facing}
      mute={isMuted}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
