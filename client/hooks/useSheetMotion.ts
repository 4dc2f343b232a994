import { useEffect } from "react";
import type { ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const SHEET_ENTRY_DURATION_MS = 220;

const TIMING = { duration: SHEET_ENTRY_DURATION_MS, easing: Easing.out(Easing.cubic) };
const ENTRY_DISTANCE = 400;
const CLOSE_DRAG_DISTANCE = 80;

interface SheetMotion {
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
}

/** Slides a sheet in on mount and calls `onClose` after a downward drag. */
export function useSheetMotion(onClose: () => void): SheetMotion {
  const entryProgress = useSharedValue(useReducedMotion() ? 1 : 0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    entryProgress.set(withTiming(1, TIMING));
  }, [entryProgress]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * ENTRY_DISTANCE + dragOffset.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => {
      "worklet";
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }) => {
      "worklet";
      dragOffset.set(withTiming(0, TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  return { scrimStyle, panelStyle, dragGesture };
}
