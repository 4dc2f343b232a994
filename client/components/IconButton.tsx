import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorName, SIZES } from "@/constants/theme";
import type { IconName } from "@/types/icons";

import { Icon } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Accessible name. */
  label: string;
  /** `tonal` is a filled circle as tall as a primary button. */
  variant?: "plain" | "tonal";
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} feedback="dim" {...touchableProps} style={[styles.target, style]}>
      {variant === "tonal" ? (
        <IconBadge name={icon} size={SIZES.primaryButton} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
