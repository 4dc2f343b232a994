import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { View } from "react-native";

import { FALLBACK_CATEGORY_ICON } from "@/constants/categoryKinds";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

interface CategoryIconProps {
  name: string;
  size?: number;
  color?: ColorName;
}

function isGlyphName(name: string): name is keyof typeof MaterialCommunityIcons.glyphMap {
  return Object.hasOwn(MaterialCommunityIcons.glyphMap, name);
}

/** Otherwise the icons of the first editor appear after its tiles. */
export function preloadCategoryFont(): void {
  MaterialCommunityIcons.loadFont().catch((error: unknown) =>
    console.warn("MaterialCommunityIcons.loadFont failed", error),
  );
}

export function CategoryIcon({
  name,
  size = 24,
  color = "primary",
}: CategoryIconProps): ReactElement {
  const { colors } = useTheme();
  // The 1.3 MB font loads after the launch; the fixed-size wrapper prevents a layout shift.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={isGlyphName(name) ? name : FALLBACK_CATEGORY_ICON}
        size={size}
        color={colors[color]}
      />
    </View>
  );
}
