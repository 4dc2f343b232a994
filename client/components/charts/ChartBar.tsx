import type { ReactElement } from "react";
import Svg, { Path, type PathProps } from "react-native-svg";
// VictoryBar would bundle a second copy of victory-core for its unused label and container.
import { Bar } from "victory-native/lib/components/victory-primitives/bar";

const OUTLINE_WIDTH = 1;

interface ChartBarProps {
  width: number;
  height: number;
  fill: string;
  /** Colour of a dashed outline. */
  outline?: string;
  isHorizontal?: boolean;
  /** Corner radius at the axis. */
  startRadius?: number;
  endRadius?: number;
}

/** Victory's own path also forwards DOM attributes, which react-native-svg does not accept. */
function BarPath({ d, style }: { d?: string; style?: PathProps }): ReactElement {
  return <Path d={d} {...style} />;
}

export function ChartBar({
  width,
  height,
  fill,
  outline,
  isHorizontal = false,
  startRadius = 2,
  endRadius = 6,
}: ChartBarProps): ReactElement {
  const strokeWidth = outline ? OUTLINE_WIDTH : 0;
  const inset = strokeWidth / 2;
  const maxRadius = Math.min(width, height) / 3;
  const geometry = isHorizontal
    ? { x0: inset, x: width - inset, y: height / 2, barWidth: height - strokeWidth }
    : { y0: height - inset, y: inset, x: width / 2, barWidth: width - strokeWidth };
  return (
    <Svg width={width} height={height}>
      <Bar
        {...geometry}
        horizontal={isHorizontal}
        cornerRadius={{
          bottom: Math.min(startRadius, maxRadius),
          top: Math.min(endRadius, maxRadius),
        }}
        style={{ fill, stroke: outline ?? "none", strokeWidth, strokeDasharray: "3 2" }}
        pathComponent={<BarPath />}
      />
    </Svg>
  );
}
