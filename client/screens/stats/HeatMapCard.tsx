import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { HeatMapChart } from "@/components/charts/HeatMapChart";
import { useFormatter, useRegionConventions } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { describeHeatMap } from "@/lib/statistics/describeFigures";
import { buildHeatMap } from "@/lib/statistics/heatMap";
import type { StatisticsFilter } from "@/types/statistics";

import { QueryCard } from "./QueryCard";

export function HeatMapCard({ filter }: { filter: StatisticsFilter }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { firstWeekday } = useRegionConventions();
  const heatMapQuery = useRepositoryQuery(
    ["heatMap", filter, firstWeekday],
    async ({ statistics }) => buildHeatMap(await statistics.countByTime(filter), firstWeekday),
  );
  return (
    <QueryCard
      icon="clock"
      title={t("stats.heatMap.title")}
      query={heatMapQuery}
      describeData={(heatMap) => describeHeatMap(t, formatter, heatMap)}
    >
      {(heatMap) => (
        <>
          {heatMap.maxCellCount > 0 && <HeatMapChart heatMap={heatMap} filter={filter} />}
          {heatMap.unknownTimeCount > 0 && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t("stats.heatMap.unknownTime", { count: heatMap.unknownTimeCount })}
            </AppText>
          )}
        </>
      )}
    </QueryCard>
  );
}
