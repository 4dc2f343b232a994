import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";

import { createId } from "@/lib/createId";
import type { CameraProps, NativeViews } from "@/types/adapters/views";

import type { FakeFileSystem } from "./fileSystem";

/** An MP4 file that consists of an `ftyp` box and an empty `moov` box. */
const EMPTY_VIDEO = Buffer.from("\0\0\0\x10ftypisom\0\0\0\0\0\0\0\x08moov", "latin1");

/** Each view exposes its props on a host element, so tests can read them and fire its callbacks. */
export function createFakeViews(fileSystem: FakeFileSystem): NativeViews {
  function Camera({ ref, ...props }: CameraProps) {
    const stopRecordingRef = useRef(() => {});
    const notifyReady = useEffectEvent(props.onReady);
    useEffect(() => notifyReady(), [props.mode, props.facing]);
    useImperativeHandle(ref, () => ({
      takePhoto: async () => fileSystem.writeFile(`file:///cache/${createId()}.jpg`, "photo"),
      async recordVideo(maxDurationSec) {
        await new Promise<void>((resolve) => {
          stopRecordingRef.current = resolve;
          setTimeout(resolve, maxDurationSec * 1000);
        });
        return fileSystem.writeFile(`file:///cache/${createId()}.mp4`, EMPTY_VIDEO);
      },
      stopRecording: () => stopRecordingRef.current(),
    }));
    return <View testID="camera" {...props} />;
  }

  return {
    Camera,
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    DateTimePicker: (props) => <View testID={`${props.mode}-picker`} {...props} />,
  };
}
