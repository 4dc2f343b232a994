import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { RADII, SIZES, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { Button } from "./Button";
import { IconButton } from "./IconButton";
import type { TouchableProps } from "./Touchable";

const MIN_LABELLED_WINDOW_WIDTH = 360;

interface ToolbarButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  label: string;
}

/** Shows only `icon` in a narrow window, where `label` would wrap the toolbar to a second row. */
export function ToolbarButton({ style, ...buttonProps }: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return width < MIN_LABELLED_WINDOW_WIDTH ? (
    <IconButton
      color="primary"
      {...buttonProps}
      style={[styles.iconOnly, { backgroundColor: colors.primaryContainer }, style]}
    />
  ) : (
    <Button isCompact variant="tonal" {...buttonProps} style={[styles.labelled, style]} />
  );
}

const styles = StyleSheet.create({
  iconOnly: { minWidth: SIZES.primaryButton, borderRadius: RADII.pill },
  labelled: { paddingHorizontal: SPACING.md },
});
