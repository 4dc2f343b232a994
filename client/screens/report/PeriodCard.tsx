import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Illustration } from "@/components/Illustration";
import { QueryView } from "@/components/QueryView";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { describeCoverage } from "@/lib/statistics/describeFigures";
import type { PeriodSummary } from "@/types/comparisons";

interface PeriodCardProps {
  individualName: string;
  periodQuery: UseQueryResult<PeriodSummary>;
}

export function PeriodCard({ individualName, periodQuery }: PeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <View style={styles.row}>
        <Illustration size={72} icon="file-text" />
        <View style={styles.text}>
          <AppText variant="label" color="primary" numberOfLines={2}>
            {individualName}
          </AppText>
          <QueryView query={periodQuery} isInline>
            {(period) => (
              <>
                <AppText role="heading" variant="title">
                  {t("common.incidentCount", { count: period.incidentCount })}
                </AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {formatter.formatDateRange(period.dateRange)}
                </AppText>
                <AppText variant="caption" color="onSurfaceVariant">
                  {describeCoverage(t, period)}
                </AppText>
              </>
            )}
          </QueryView>
        </View>
      </View>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {periodQuery.data?.loggedDayCount === 0
          ? t("report.screen.notLogged")
          : t("report.screen.introduction")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  text: { flex: 1, gap: 2 },
});
