import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 50;

interface MonthSwipeAreaProps {
  onShiftMonth: (monthCount: number) => void;
  children: ReactNode;
}

/** Calendar's `enableSwipeMonths` does nothing when it has a `customHeader`. */
export function MonthSwipeArea({ onShiftMonth, children }: MonthSwipeAreaProps): ReactElement {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onShiftMonth(translationX < 0 ? 1 : -1);
      }
    });
  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
