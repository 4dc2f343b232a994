import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useInsetColor, useTheme } from "@/contexts/ThemeContext";
import type { IconName } from "@/types/icons";

import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

interface PickerFieldProps {
  icon: IconName;
  label: string;
  value: string;
  error?: string;
  /** Draws the error border without `error`, for a parent that renders the message. */
  isInvalid?: boolean;
  onPress: () => void;
  /** When defined, the field shows a clear button. */
  onClear?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A labelled value that opens a picker or sheet. */
export function PickerField({
  icon,
  label,
  value,
  error,
  isInvalid = Boolean(error),
  onPress,
  onClear,
  style,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backgroundColor = useInsetColor();
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.tile,
          { backgroundColor, borderColor: isInvalid ? colors.error : backgroundColor },
        ]}
      >
        <Touchable
          aria-label={`${label}, ${value}`}
          feedback="dim"
          onPress={onPress}
          style={styles.target}
        >
          <Icon name={icon} color="primary" />
          <View style={styles.text}>
            <AppText variant="caption" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppText variant="subheading">{value}</AppText>
          </View>
        </Touchable>
        {onClear && (
          <IconButton icon="x" label={t("common.clearField", { label })} onPress={onClear} />
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
