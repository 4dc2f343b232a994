import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Touchable } from "@/components/Touchable";
import { useFormatter } from "@/contexts/LocaleContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";
import { describeMedia } from "@/lib/media/describeMedia";

import { PLAY_BUTTON_SIZE } from "./MediaPage";
import type { ViewerItem } from "./useViewerItem";

const SWIPE_DISTANCE = 40;
/** A drag that starts this close to the bottom edge belongs to the player's seek bar. */
const SEEK_BAR_HEIGHT = 140;

interface VideoOverlayProps {
  item: ViewerItem;
  /** Receives 1 for the next item and -1 for the previous one. */
  onSwipe: (offset: number) => void;
}

/**
 * The gallery's gesture layer takes every touch on its pages, so the target of the poster's play icon
 * and the player itself are drawn above it.
 */
export function VideoOverlay({ item, onSwipe }: VideoOverlayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { VideoPlayer } = useAdapters().views;
  const isFocused = useIsFocused();
  const [hasStarted, setHasStarted] = useState(false);

  if (!hasStarted) {
    return (
      <Touchable
        aria-label={t("media.viewer.play")}
        onPress={() => setHasStarted(true)}
        style={styles.playTarget}
      />
    );
  }
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .hitSlop({ bottom: -SEEK_BAR_HEIGHT })
    .onEnd(({ translationX }) => onSwipe(-Math.sign(translationX)));
  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
        <VideoPlayer
          uri={item.uri}
          isActive={isFocused}
          accessibilityLabel={describeMedia(t, formatter, item.media)}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  playTarget: {
    position: "absolute",
    top: "50%",
    left: "50%",
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    margin: -PLAY_BUTTON_SIZE / 2,
  },
});
