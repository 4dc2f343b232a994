import { type RefObject, useRef } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

/** Leaves the preceding row visible above the target field. */
const SCROLL_MARGIN = 96;

type FieldName = "start" | "severity";

interface FieldScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The field must be a direct child of the scroll view. */
  recordLayout: (fieldName: FieldName, event: LayoutChangeEvent) => void;
  scrollToField: (fieldName: FieldName) => void;
}

export function useFieldScroll(): FieldScroll {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef({ start: 0, severity: 0 });
  return {
    scrollViewRef,
    recordLayout: (fieldName, { nativeEvent }) => {
      offsetsRef.current[fieldName] = nativeEvent.layout.y;
    },
    scrollToField: (fieldName) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, offsetsRef.current[fieldName] - SCROLL_MARGIN),
        animated: !isMotionReduced,
      }),
  };
}
