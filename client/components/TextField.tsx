import { type ReactElement, type ReactNode, type Ref, useContext, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
} from "@/constants/theme";
import { IsLockedContext } from "@/contexts/AppLockContext";
import { useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** An `IconButton` inside the end of the input. */
  trailing?: ReactNode;
  /** Stretches a multiline input to the remaining height of its parent. */
  shouldFillParent?: boolean;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  trailing,
  shouldFillParent = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : validColor;
  const isLocked = useContext(IsLockedContext);
  const fillStyle = shouldFillParent && styles.fill;
  return (
    <View style={[styles.field, fillStyle]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={fillStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.secondary}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? "dark" : "light"}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...(isLocked && { readOnly: true, tabIndex: -1 })}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            fillStyle,
            icon && styles.withIcon,
            Boolean(trailing) && styles.withTrailing,
            {
              color: colors.onSurface,
              backgroundColor: colors.background,
              borderColor,
              outlineColor: borderColor,
              outlineWidth: isFocused ? 1 : 0,
            },
            style,
          ]}
        />
        {icon && (
          <View style={[styles.accessory, styles.icon]}>
            <Icon name={icon} size={18} color="onSurfaceVariant" />
          </View>
        )}
        <View style={[styles.accessory, styles.trailing]}>{trailing}</View>
      </View>
      <FieldError message={error} />
      {hint !== undefined && (
        <AppText variant="caption" color="onSurfaceVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  // A lineHeight misaligns single-line text on iOS, so only multiline inputs set one.
  input: {
    minHeight: SIZES.primaryButton,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    outlineStyle: "solid",
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  multiline: { minHeight: 120, lineHeight: TEXT_STYLES.body.lineHeight, textAlignVertical: "top" },
  fill: { flex: 1, minHeight: 0 },
  withIcon: { paddingLeft: SIZES.touchTarget },
  withTrailing: { paddingRight: SIZES.primaryButton },
  accessory: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  icon: { left: SPACING.lg, pointerEvents: "none" },
  trailing: { right: SPACING.xs },
});
