import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { TrendChart } from "@/components/charts/TrendChart";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { useRegionConventions } from "@/contexts/LocaleContext";
import { addDays, getWeekStart } from "@/lib/dates/localDate";
import { describeCoverage } from "@/lib/statistics/describeFigures";
import { buildTrend, selectTrendUnit } from "@/lib/statistics/trend";
import type { Overview } from "@/types/statistics";

import { RangePager } from "./RangePager";
import { usePagedRange } from "./usePagedRange";

const PLOT_HEIGHT = 100;
const PAGE_DAY_COUNT = 26 * 7;

/** A range over a year is shown whole in a longer unit, or in pages of weeks. */
export function TrendCard({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const { firstWeekday } = useRegionConventions();
  const { filter, loggedDays, period, interventions } = overview;
  const [isWeekPreferred, setIsWeekPreferred] = useState(false);
  const lastWeekEndDate = addDays(getWeekStart(filter.dateRange.endDate, firstWeekday), 6);
  const pagedRange = usePagedRange(filter.dateRange, PAGE_DAY_COUNT, lastWeekEndDate);
  const defaultUnit = selectTrendUnit(filter.dateRange);
  const isPaged = isWeekPreferred && defaultUnit !== "week";
  const trend = buildTrend(
    loggedDays,
    isPaged ? pagedRange.pageRange : filter.dateRange,
    firstWeekday,
  );
  return (
    <Card
      icon="bar-chart-2"
      title={t(`stats.trend.${trend.unit}.title`)}
      description={describeCoverage(t, period)}
    >
      <TrendChart
        trend={trend}
        filter={filter}
        interventions={interventions}
        plotHeight={PLOT_HEIGHT}
      />
      {isPaged && <RangePager {...pagedRange} />}
      {defaultUnit !== "week" && (
        <SegmentedPicker
          label={t("stats.trend.unitLabel")}
          segments={([defaultUnit, "week"] as const).map((unit) => ({
            value: unit,
            label: t(`stats.trend.${unit}.name`),
          }))}
          value={trend.unit}
          onSelect={(unit) => setIsWeekPreferred(unit === "week")}
        />
      )}
    </Card>
  );
}
