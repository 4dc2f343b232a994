import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Svg, { Path, type PathProps } from "react-native-svg";
// VictoryBar would bundle a second copy of victory-core for its unused label and container.
import { Bar } from "victory-native/lib/components/victory-primitives/bar";

const OUTLINE_WIDTH = 1;

/** A rectangle aligned with the bottom edge of its `Svg`. */
export interface BarShape {
  left: number;
  width: number;
  height: number;
  fill: string;
  /** Colour of a dashed outline. */
  outline?: string;
  /** Corner radius at the axis. */
  startRadius?: number;
  endRadius?: number;
}

interface ChartBarsProps {
  shapes: BarShape[];
  width: number;
  height: number;
  isHorizontal?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Victory's own path also forwards DOM attributes, which react-native-svg does not accept. */
function BarPath({ d, style }: { d?: string; style?: PathProps }): ReactElement {
  return <Path d={d} {...style} />;
}

/** Draws all `shapes` in one `Svg`, because each `Svg` is a native view with its own bitmap. */
export function ChartBars({
  shapes,
  isHorizontal = false,
  ...svgProps
}: ChartBarsProps): ReactElement {
  const bottom = svgProps.height;

  function renderBar(shape: BarShape, index: number): ReactElement {
    const { left, width, height, fill, outline, startRadius = 2, endRadius = 6 } = shape;
    const strokeWidth = outline ? OUTLINE_WIDTH : 0;
    const inset = strokeWidth / 2;
    const maxRadius = Math.min(width, height) / 3;
    const endpoints = isHorizontal
      ? { x0: left + inset, x: left + width - inset, y: bottom - height / 2 }
      : { y0: bottom - inset, y: bottom - height + inset, x: left + width / 2 };
    return (
      <Bar
        key={index}
        {...endpoints}
        horizontal={isHorizontal}
        barWidth={(isHorizontal ? height : width) - strokeWidth}
        cornerRadius={{
          bottom: Math.min(startRadius, maxRadius),
          top: Math.min(endRadius, maxRadius),
        }}
        style={
          outline
            ? { fill, stroke: outline, strokeWidth, strokeDasharray: "3 2" }
            : { fill, stroke: "none" }
        }
        pathComponent={<BarPath />}
      />
    );
  }

  return (
    <Svg aria-hidden {...svgProps}>
      {shapes.map(renderBar)}
    </Svg>
  );
}
