import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useInsetColor, useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** `checkbox` and `radio` report `isSelected` to screen readers and outline the selection. */
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  role = "button",
  isSelected = false,
  icon,
  leading,
  trailingIcon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const insetColor = useInsetColor();
  const isChecked = role === "button" ? undefined : isSelected;
  const backgroundColor = isSelected ? colors.primaryContainer : insetColor;
  const contentColor = isSelected ? "primary" : "onSurface";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      feedback="dim"
      {...touchableProps}
      style={[
        styles.chip,
        { backgroundColor, borderColor: isChecked ? colors.primary : backgroundColor },
        style,
      ]}
    >
      {leading}
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <AppText variant="label" color={contentColor}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </Touchable>
  );
}

/** Lays chips or compact buttons out in wrapping rows. */
export function ChipGroup({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 2,
  },
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
