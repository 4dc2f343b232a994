import type { ReactElement, ReactNode, Ref } from "react";
import type { ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

import { SIZES } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";

import { BOTTOM_BAR_HEIGHT, BottomBar } from "./BottomBar";
import { contentStyles } from "./ScrollContent";

interface FormContentProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  /** Content of the pinned bar, normally the primary button. */
  footer: ReactNode;
}

/** A scrolling column and a pinned bar. The focused field and the bar stay above the keyboard. */
export function FormContent({
  footer,
  contentContainerStyle,
  ...scrollViewProps
}: FormContentProps): ReactElement {
  // A large button label can wrap to a second line.
  const maxBarHeight = BOTTOM_BAR_HEIGHT * (useIsLargeText() ? 2 : 1);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={maxBarHeight + SIZES.touchTarget}
        keyboardShouldPersistTaps="handled"
        {...scrollViewProps}
        contentContainerStyle={[contentStyles.column, contentContainerStyle]}
      />
      <BottomBar>{footer}</BottomBar>
    </>
  );
}
