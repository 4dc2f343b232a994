import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { Touchable, type TouchableProps } from "../Touchable";

interface ChartMarkProps {
  /** The text equivalent of the mark. */
  label: string;
  /** The mark is pressable only when it stands for at least one incident. */
  incidentCount: number | null;
  onPress: () => void;
  feedback?: TouchableProps["feedback"];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A bar, segment or cell. */
export function ChartMark({
  label,
  incidentCount,
  feedback = "dim",
  onPress,
  ...viewProps
}: ChartMarkProps): ReactElement {
  return incidentCount ? (
    <Touchable
      testID="chart-mark"
      aria-label={label}
      feedback={feedback}
      onPress={onPress}
      {...viewProps}
    />
  ) : (
    <View accessible role="img" aria-label={label} {...viewProps} />
  );
}
