import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { LOGO_BACK_WAVE_PATH, LOGO_FRONT_WAVE_PATH, LOGO_SIZE, LOGO_SUN } from "@/constants/logo";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { Icon } from "./Icon";

const VIEW_BOX = `0 0 ${LOGO_SIZE} ${LOGO_SIZE}`;
const SMALL_SUN = { cx: 75, cy: 27, r: 9 };

interface IllustrationProps {
  size: number;
  /** Drawn on a tile between the two waves. Without it, the illustration is the logo. */
  icon?: IconName;
}

export function Illustration({ size, icon }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const tileSize = size * 0.42;
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primaryContainer },
      ]}
    >
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={styles.layer}>
        <Circle {...(icon ? SMALL_SUN : LOGO_SUN)} fill={colors.illustrationSun} />
        <Path d={LOGO_BACK_WAVE_PATH} fill={colors.illustrationWave} />
      </Svg>
      {icon && (
        <View
          style={[
            styles.tile,
            {
              width: tileSize,
              height: tileSize * 1.15,
              borderRadius: tileSize / 5,
              backgroundColor: colors.illustrationTile,
            },
          ]}
        >
          <Icon name={icon} size={tileSize / 2} color="illustrationForeground" />
        </View>
      )}
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={styles.layer}>
        <Path d={LOGO_FRONT_WAVE_PATH} fill={colors.illustrationForeground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  layer: { position: "absolute", top: 0, left: 0 },
  tile: {
    top: "2%",
    alignItems: "center",
    justifyContent: "center",
    transform: [{ rotate: "-8deg" }],
  },
});
