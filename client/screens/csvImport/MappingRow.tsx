import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useIsLargeText } from "@/hooks/useIsLargeText";

interface MappingRowProps {
  /** A name, header or value in the file. */
  source: string;
  detail: string;
  /** Undefined until the user chooses. */
  target: string | undefined;
  targetImage?: ReactNode;
  onPress: () => void;
}

/** Something in the file, and what it becomes in Ebbnote. */
export function MappingRow({
  source,
  detail,
  target,
  targetImage,
  onPress,
}: MappingRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const targetLabel = target ?? t("csvImport.choose");
  const targetColor = target === undefined ? "onPrimary" : "primary";
  return (
    <Touchable
      aria-label={`${source}, ${targetLabel}`}
      accessibilityHint={detail}
      feedback="dim"
      onPress={onPress}
      style={[
        styles.row,
        isLargeText && styles.stackedRow,
        { backgroundColor: colors.background, borderColor: colors.divider },
      ]}
    >
      <View style={!isLargeText && styles.source}>
        <AppText variant="label" numberOfLines={3}>
          {source}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <View
        style={[
          styles.target,
          isLargeText && styles.stackedTarget,
          { backgroundColor: target === undefined ? colors.primary : colors.primaryContainer },
        ]}
      >
        {targetImage}
        <AppText variant="caption" weight="semibold" color={targetColor} numberOfLines={2}>
          {targetLabel}
        </AppText>
        <Icon name="chevron-down" size={16} color={targetColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: 14,
    padding: 10,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  stackedRow: { flexDirection: "column", alignItems: "stretch" },
  source: { flex: 1 },
  target: {
    minHeight: 36,
    maxWidth: "60%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.segment,
  },
  stackedTarget: { maxWidth: "100%", alignSelf: "flex-start" },
});
