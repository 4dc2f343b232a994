import { buildTrend, listPhaseLines, type PhaseLine } from "@/lib/statistics/trend";
import type { Trend } from "@/types/statistics";

import { renderBlock } from "./layout";
import { renderTrendChart, renderTrendLegend } from "./trendChart";
import type { Html } from "../html";
import type { ReportContext } from "../types";

const MIN_PLOT_WIDTH = 580;

/** The time axis that the trend chart and the medication timelines share. */
export function buildTimeAxis({ overview, dateRange, firstWeekday }: ReportContext): {
  trend: Trend;
  phaseLines: PhaseLine[];
} {
  const trend = buildTrend(overview.loggedDays, dateRange, firstWeekday);
  return { trend, phaseLines: listPhaseLines(trend.buckets, overview.interventions) };
}

export function renderPeriodTrend(context: ReportContext, plotHeight: number): Html {
  const { trend, phaseLines } = buildTimeAxis(context);
  return renderBlock(
    context.t(`stats.trend.${trend.unit}.title`),
    renderTrendLegend(context, trend),
    renderTrendChart(context, trend, phaseLines, {
      minWidth: MIN_PLOT_WIDTH,
      height: plotHeight,
      hasPhaseMarkers: phaseLines.length > 0,
    }),
  );
}
