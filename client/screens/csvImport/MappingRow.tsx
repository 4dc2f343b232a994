import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";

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
  const targetLabel = target ?? t("csvImport.choose");
  const targetColor = target === undefined ? "onPrimary" : "primary";
  return (
    <Touchable
      aria-label={`${source}, ${targetLabel}`}
      accessibilityHint={detail}
      feedback="dim"
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.background, borderColor: colors.divider }]}
    >
      <View style={styles.source}>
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
});
