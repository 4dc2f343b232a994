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
  /** `dim` mounts no animation, which suits rows and cells that repeat many times. */
  feedback?: "spring" | "dim";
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

function DimPressable({ style, ...pressableProps }: BaseProps): ReactElement {
  return (
    <Pressable {...pressableProps} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

/** The app's only pressable: button role, press feedback and a haptic. */
export function Touchable({
  feedback = "spring",
  role = "button",
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useAdapters();
  const isLocked = useContext(IsLockedContext);
  const isMotionReduced = useReducedMotion();
  const pressableRef = useRef<View>(null);
  const FeedbackPressable =
    feedback === "spring" && !isMotionReduced ? SpringPressable : DimPressable;

  function handlePress(): void {
    if (!isLocked) {
      haptics.playEffect("selection");
      recordPress(pressableRef);
      onPress();
    }
  }

  return (
    <FeedbackPressable
      {...pressableProps}
      {...(isLocked && { tabIndex: -1 })}
      ref={pressableRef}
      role={role}
      onPress={handlePress}
      style={[style, pressableProps.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
