import { listAxisTicks, listPhaseMarkers } from "@/lib/statistics/chartLayout";
import { formatBucketStart } from "@/lib/statistics/describeFigures";
import type { PhaseLine } from "@/lib/statistics/trend";
import type { Trend, TrendBucket } from "@/types/statistics";

import { toPercentLength } from "./layout";
import {
  NOT_LOGGED_SYMBOL,
  renderAxisTitle,
  renderColumn,
  renderLegendEntry,
  renderPhaseLine,
  renderPlot,
  renderText,
  TEXT_HEIGHT,
} from "./svg";
import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

const DIGIT_WIDTH = 5.6;
const DATE_LABEL_WIDTH = 50;
const MAX_BAR_WIDTH_FRACTION = 0.08;

/** In CSS pixels. */
interface PlotOptions {
  /** The width on the narrowest paper, which decides how many labels fit. */
  minWidth: number;
  height: number;
  hasPhaseMarkers: boolean;
}

function renderPhaseMarkers(phaseLines: PhaseLine[], minWidth: number): Html[] {
  const getWidth = (text: string): number => text.length * DIGIT_WIDTH + 9;
  const maxWidth = getWidth(`${phaseLines.length}–${phaseLines.length}`);
  const positions = phaseLines.map(({ position }) => ({
    position: Math.min(position, 1 - maxWidth / 2 / minWidth),
  }));
  return listPhaseMarkers(positions, maxWidth / minWidth).map(({ position, text }) => {
    const width = getWidth(text);
    return html`<svg class="phase-marker" x="${toPercentLength(position)}">
      <rect x="${-width / 2}" width="${width}" height="${TEXT_HEIGHT}" rx="2.5" />
      <text y="10">${text}</text>
    </svg>`;
  });
}

export function renderTrendLegend({ t }: ReportContext, { unit, buckets }: Trend): HtmlValue {
  return [
    buckets.some(({ isPartial, incidentCount }) => isPartial && incidentCount > 0) &&
      renderLegendEntry(t(`stats.trend.${unit}.partial`), "partial"),
    buckets.some(({ loggedDayCount }) => loggedDayCount === 0) &&
      renderLegendEntry(t("stats.notLogged")),
  ];
}

/** Each bar has its incident count above it and its logged day count below, where they fit. */
export function renderTrendChart(
  { t, formatter }: ReportContext,
  { unit, buckets }: Trend,
  phaseLines: PhaseLine[],
  { minWidth, height, hasPhaseMarkers }: PlotOptions,
): Html {
  const maxCount = Math.max(...buckets.map(({ incidentCount }) => incidentCount));
  const maxDayCount = Math.max(...buckets.map(({ loggedDayCount }) => loggedDayCount));
  const ticks = listAxisTicks(maxCount);
  const top = hasPhaseMarkers ? TEXT_HEIGHT : 0;
  const bottom = top + TEXT_HEIGHT + height;
  const dayCountY = bottom + 2 * TEXT_HEIGHT;
  const columnWidth = minWidth / buckets.length;
  const dateLabelInterval = Math.ceil(DATE_LABEL_WIDTH / columnWidth);
  const getPosition = (index: number): number => (index + 0.5) / buckets.length;
  const getY = (count: number): number => bottom - (count / Math.max(...ticks)) * height;
  const hasSpaceFor = (count: number): boolean => `${count}`.length * DIGIT_WIDTH < columnWidth - 1;

  function renderTick(tick: number): Html[] {
    const y = getY(tick);
    return [
      html`<line class="${tick === 0 ? "baseline" : "gridline"}" x2="100%" y1="${y}" y2="${y}" />`,
      renderAxisTitle(y + 3, t("stats.number", { value: tick })),
    ];
  }

  function renderBucket({ incidentCount, isPartial }: TrendBucket, index: number): Html {
    return renderColumn(isPartial ? "partial" : "mark", {
      position: getPosition(index),
      width: Math.min(0.7 / buckets.length, MAX_BAR_WIDTH_FRACTION),
      y: getY(incidentCount),
      height: bottom - getY(incidentCount),
    });
  }

  function renderLabels(bucket: TrendBucket, index: number): HtmlValue {
    const { incidentCount, loggedDayCount } = bucket;
    const position = getPosition(index);
    const hasDateLabel =
      index % dateLabelInterval === 0 && (1 - position) * minWidth >= DATE_LABEL_WIDTH / 2;
    const valueY = getY(incidentCount) - 3;
    return [
      loggedDayCount === 0
        ? renderText(position, valueY, NOT_LOGGED_SYMBOL)
        : hasSpaceFor(maxCount) && renderText(position, valueY, incidentCount, "value"),
      hasDateLabel &&
        renderText(position, bottom + TEXT_HEIGHT, formatBucketStart(formatter, bucket, unit)),
      hasSpaceFor(maxDayCount) && renderText(position, dayCountY, loggedDayCount),
    ];
  }

  return renderPlot(dayCountY + 1, [
    ticks.map(renderTick),
    buckets.map(renderBucket),
    phaseLines.map(({ position }) => renderPhaseLine(position, top, bottom)),
    buckets.map(renderLabels),
    hasSpaceFor(maxDayCount) && renderAxisTitle(dayCountY, t("report.summary.loggedDays")),
    hasPhaseMarkers && renderPhaseMarkers(phaseLines, minWidth),
  ]);
}
