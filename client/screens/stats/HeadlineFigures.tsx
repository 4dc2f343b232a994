import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { listHeadlineFigures } from "@/lib/statistics/describeFigures";
import type { Overview } from "@/types/statistics";

const MIN_TILE_WIDTH = 88;

export function HeadlineFigures({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const tileStyle = { backgroundColor: colors.surface, flexBasis: MIN_TILE_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {listHeadlineFigures(t, formatter, overview).map(({ value, label }) => (
        <View key={label} accessible style={[styles.tile, tileStyle]}>
          <AppText variant="title" align="center">
            {value}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.row,
  },
});
