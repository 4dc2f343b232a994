import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({ name, size = 20, color = "onSurface" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
