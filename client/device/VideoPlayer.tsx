import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { VideoPlayerProps } from "@/types/adapters/views";

export function VideoPlayer({ uri, isActive, accessibilityLabel }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri);

  useEffect(() => {
    player.play();
  }, [player]);

  useEffect(() => {
    if (!isActive) {
      player.pause();
    }
  }, [isActive, player]);

  return (
    <VideoView
      player={player}
      style={styles.video}
      accessibilityLabel={accessibilityLabel}
      contentFit="contain"
      nativeControls
      // Fullscreen and picture-in-picture render above the app lock overlay.
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      // An Android SurfaceView ignores the transforms and opacity of screen transitions.
      surfaceType="textureView"
    />
  );
}

const styles = StyleSheet.create({
  video: { width: "100%", height: "100%" },
});
