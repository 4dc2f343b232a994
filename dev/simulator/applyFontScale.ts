import type { ReactNode } from "react";
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from "react-native";

/** The shape of react-native-web's `forwardRef` components. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * Simulates the system text size, which react-native-web fixes at 1. Must be called once, before the
 * first render.
 */
export function applyFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
  // Each resize replaces the dimensions object.
  const updateDimensions = (): void => {
    Dimensions.get("window").fontScale = fontScale;
  };
  updateDimensions();
  Dimensions.addEventListener("change", updateDimensions);
}
