import { type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, type Text, TextInput, type View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";

import { SHEET_ENTRY_DURATION_MS } from "./useSheetMotion";

/** Keeps the label above the focused input visible. */
const INPUT_TOP_MARGIN = SPACING.xxxl;

interface SheetFocusRefs {
  titleRef: RefObject<Text | null>;
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
}

/** Moves the screen reader's focus to a sheet's title, and scrolls its focused input into view. */
export function useSheetFocus(): SheetFocusRefs {
  const { screenReader } = useAdapters();
  const isMotionReduced = useReducedMotion();
  const titleRef = useRef<Text>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // An element that is still off screen cannot receive the focus.
  useEffect(() => {
    const timeoutId = setTimeout(
      () => titleRef.current && screenReader.moveFocus(titleRef.current),
      SHEET_ENTRY_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [screenReader]);

  // The keyboard shrinks the scroll view after the input has received the focus.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top - INPUT_TOP_MARGIN),
            animated: !isMotionReduced,
          }),
        );
      }
    });
    return () => subscription.remove();
  }, [isMotionReduced]);

  return { titleRef, scrollViewRef, contentRef };
}
