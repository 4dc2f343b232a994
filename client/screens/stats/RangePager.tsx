import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { RADII } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useInsetColor } from "@/contexts/ThemeContext";
import { useChangeAnnouncement } from "@/hooks/useAnnouncement";

import type { PagedRange } from "./usePagedRange";

export function RangePager({
  pageRange,
  pageIndex,
  pageCount,
  setPageIndex,
}: PagedRange): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const backgroundColor = useInsetColor();
  const rangeLabel = formatter.formatDateRange(pageRange);
  useChangeAnnouncement(rangeLabel);
  return (
    <View style={[styles.row, { backgroundColor }]}>
      <IconButton
        icon="chevron-left"
        label={t("stats.earlier")}
        disabled={pageIndex >= pageCount - 1}
        onPress={() => setPageIndex(pageIndex + 1)}
      />
      <AppText variant="caption" weight="semibold" align="center">
        {rangeLabel}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t("stats.later")}
        disabled={pageIndex === 0}
        onPress={() => setPageIndex(pageIndex - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: RADII.tile,
  },
});
