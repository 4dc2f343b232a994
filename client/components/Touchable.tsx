import { type ReactElement, type ReactNode, type Ref, useContext, useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import { PRESSED_HIGHLIGHT_COLOR } from "@/constants/theme";
import { IsLockedContext } from "@/contexts/AppLockContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { recordPress } from "@/stores/sheetStore";

const PRESSED_SCALE = 0.97;
const PRESS_SPRING = { duration: 180, dampingRatio: 0.8 };

const ReanimatedPressable = Animated.createAnimatedComponent(Pressable);

interface BaseProps extends Omit<
  PressableProps,
  "style" | "children" | "onPressIn" | "onPressOut"
> {
  ref?: Ref<View>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface TouchableProps extends Omit<BaseProps, "ref"> {
  /**
   * `dim` mounts no animation, which suits rows and cells that repeat many times. `highlight` suits
   * a transparent target above content that it does not contain.
   */
  feedback?: "spring" | "dim" | "highlight";
}

function SpringPressable({ style, ...pressableProps }: BaseProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <ReanimatedPressable
      {...pressableProps}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[style, scaleStyle]}
    />
  );
}

/** The app's only pressable: button role, press feedback and a haptic. */
export function Touchable({
  feedback = "spring",
  role = "button",
  onPress,
  style,
  ...otherProps
}: TouchableProps): ReactElement {
  const { haptics } = useAdapters();
  const isLocked = useContext(IsLockedContext);
  const isMotionReduced = useReducedMotion();
  const pressableRef = useRef<View>(null);

  function handlePress(): void {
    if (!isLocked) {
      haptics.playEffect("selection");
      recordPress(pressableRef);
      onPress();
    }
  }

  const pressableProps: BaseProps = {
    ...otherProps,
    ...(isLocked && { tabIndex: -1 }),
    role,
    onPress: handlePress,
  };
  const baseStyle = [style, otherProps.disabled && styles.disabled];
  if (feedback === "spring" && !isMotionReduced) {
    return <SpringPressable {...pressableProps} ref={pressableRef} style={baseStyle} />;
  }
  const pressedStyle = feedback === "highlight" ? styles.highlighted : styles.dimmed;
  return (
    <Pressable
      {...pressableProps}
      ref={pressableRef}
      style={({ pressed }) => [baseStyle, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.6 },
  highlighted: { backgroundColor: PRESSED_HIGHLIGHT_COLOR },
  disabled: { opacity: 0.45 },
});
