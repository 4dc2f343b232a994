import { listAxisTicks, listPhaseMarkers } from "@/lib/statistics/chartLayout";
import { formatBucketStart } from "@/lib/statistics/describeFigures";
import type { PhaseLine } from "@/lib/statistics/trend";
import type { Trend, TrendBucket } from "@/types/statistics";

import { toPercentLength } from "./layout";
import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

// Lengths are CSS pixels. Horizontal positions are percentages, so paper width changes no height.
const TEXT_HEIGHT = 13;
const DIGIT_WIDTH = 5.6;
const DATE_LABEL_WIDTH = 50;
const PHASE_MARKER_WIDTH = 40;
const PLOT_TOP = 2 * TEXT_HEIGHT;
const MAX_BAR_WIDTH_FRACTION = 0.08;
const NOT_LOGGED_SYMBOL = "×";

export interface PlotSize {
  /** The width on the narrowest paper, which decides how many labels fit. */
  minWidth: number;
  height: number;
}

function renderText(position: number, y: number, text: HtmlValue, className = ""): Html {
  return html`<text class="${className}" x="${toPercentLength(position)}" y="${y}">${text}</text>`;
}

function renderAxisTitle(y: number, text: HtmlValue): Html {
  return html`<text class="axis-title" x="-6" y="${y}">${text}</text>`;
}

export function renderPhaseLine(position: number, top: number, bottom: number): Html {
  const x = toPercentLength(position);
  return html`<line class="phase-line" x1="${x}" x2="${x}" y1="${top}" y2="${bottom}" />`;
}

export function renderPhaseMarkers(phaseLines: PhaseLine[], { minWidth }: PlotSize): Html[] {
  return listPhaseMarkers(phaseLines, PHASE_MARKER_WIDTH / minWidth).map(({ position, text }) => {
    const width = text.length * DIGIT_WIDTH + 9;
    const x = toPercentLength(Math.min(position, 1 - width / 2 / minWidth));
    return html`<svg class="phase-marker" x="${x}">
      <rect x="${-width / 2}" width="${width}" height="${TEXT_HEIGHT}" rx="2.5" />
      <text y="10">${text}</text>
    </svg>`;
  });
}

export function renderTrendLegend({ t }: ReportContext, { unit, buckets }: Trend): Html {
  const renderEntry = (symbol: Html, label: string): Html =>
    html`<svg width="9" height="9">${symbol}</svg> ${label}`;
  const entries = [
    buckets.some(({ isPartial, incidentCount }) => isPartial && incidentCount > 0) &&
      renderEntry(
        html`<rect class="partial" width="9" height="9" rx="2" />`,
        t(`stats.trend.${unit}.partial`),
      ),
    buckets.some(({ loggedDayCount }) => loggedDayCount === 0) &&
      renderEntry(renderText(0.5, 8, NOT_LOGGED_SYMBOL), t("stats.notLogged")),
  ];
  return html`<span class="legend">${entries}</span>`;
}

/** Each bar has its incident count above it and its logged day count below, where they fit. */
export function renderTrendChart(
  { t, formatter }: ReportContext,
  { unit, buckets }: Trend,
  phaseLines: PhaseLine[],
  { minWidth, height }: PlotSize,
  annotations?: HtmlValue,
): Html {
  const maxCount = Math.max(...buckets.map(({ incidentCount }) => incidentCount));
  const maxDayCount = Math.max(...buckets.map(({ loggedDayCount }) => loggedDayCount));
  const ticks = listAxisTicks(maxCount);
  const bottom = PLOT_TOP + height;
  const dayCountY = bottom + 2 * TEXT_HEIGHT;
  const columnWidth = minWidth / buckets.length;
  const barWidth = Math.min(0.7 / buckets.length, MAX_BAR_WIDTH_FRACTION);
  const dateLabelInterval = Math.ceil(DATE_LABEL_WIDTH / columnWidth);
  const getY = (count: number): number => bottom - (count / Math.max(...ticks)) * height;
  const hasSpaceFor = (count: number): boolean => `${count}`.length * DIGIT_WIDTH < columnWidth - 1;

  function renderTick(tick: number): Html {
    const y = getY(tick);
    return html`<line
        class="${tick === 0 ? "baseline" : "gridline"}"
        x2="100%"
        y1="${y}"
        y2="${y}"
      />
      ${renderAxisTitle(y + 3, t("stats.number", { value: tick }))}`;
  }

  function renderColumn({ incidentCount, isPartial }: TrendBucket, index: number): Html {
    return html`<rect
      class="${isPartial ? "partial" : "mark"}"
      x="${toPercentLength((index + 0.5) / buckets.length - barWidth / 2)}"
      y="${getY(incidentCount)}"
      width="${toPercentLength(barWidth)}"
      height="${bottom - getY(incidentCount)}"
      rx="2"
    />`;
  }

  function renderLabels(bucket: TrendBucket, index: number): HtmlValue {
    const { incidentCount, loggedDayCount } = bucket;
    const position = (index + 0.5) / buckets.length;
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

  const layers = [
    ticks.map(renderTick),
    buckets.map(renderColumn),
    phaseLines.map(({ position }) => renderPhaseLine(position, TEXT_HEIGHT, bottom)),
    buckets.map(renderLabels),
    hasSpaceFor(maxDayCount) && renderAxisTitle(dayCountY, t("report.summary.loggedDays")),
    annotations,
  ];
  return html`<div class="plot"><svg width="100%" height="${dayCountY + 1}">${layers}</svg></div>`;
}
