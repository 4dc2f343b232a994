import type { ReactElement } from "react";
import Svg from "react-native-svg";
// Victory's Bar combines these two, but importing it also bundles victory-core and its d3 modules.
import { getBarPath } from "victory-bar/es/path-helper-methods";
import { Path } from "victory-native/lib/components/victory-primitives/path";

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
  const bottomRadius = Math.min(startRadius, maxRadius);
  const topRadius = Math.min(endRadius, maxRadius);
  const position = isHorizontal
    ? { horizontal: true, x0: inset, x: width - inset, y: height / 2 }
    : { y0: height - inset, y: inset, x: width / 2 };
  const pathData = getBarPath(position, (isHorizontal ? height : width) - strokeWidth, {
    bottomLeft: bottomRadius,
    bottomRight: bottomRadius,
    topLeft: topRadius,
    topRight: topRadius,
  });
  return (
    <Svg width={width} height={height}>
      <Path
        d={pathData}
        fill={fill}
        stroke={outline ?? "none"}
        strokeWidth={strokeWidth}
        strokeDasharray="3 2"
      />
    </Svg>
  );
}
