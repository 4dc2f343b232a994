import {
  describeEstimate,
  describeInterventionOutcome,
  describeInterventionPeriod,
} from "@/lib/statistics/describeComparisons";
import type { InterventionResult } from "@/lib/statistics/loadComparisons";
import { listPhaseLines } from "@/lib/statistics/trend";
import type { Intervention } from "@/types/entities";

import { renderBlock, renderParagraphs, renderSection } from "./layout";
import { planSummaryLayout } from "../summaryLayout";
import { renderTrendChart, renderTrendLegend } from "./trendChart";
import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

const PLOT_OPTIONS = { minWidth: 250, height: 60, hasPhaseMarkers: false };
const PERIODS = ["before", "after"] as const;

function renderPhaseNumber(index: number): Html {
  return html`<b class="badge phase-number fixed">${index + 1}</b>`;
}

function renderHeading(
  { t, formatter }: ReportContext,
  { label, kind, date }: Intervention,
  index: number,
  labelClassName: "truncated" | "wrapped",
): Html {
  const caption = `${t(`interventions.kinds.${kind}`)} · ${formatter.formatDate(date)}`;
  return html`<div class="row">
    ${renderPhaseNumber(index)}
    <b class="${labelClassName}">${label}</b>
    <span class="caption trailing fixed">${caption}</span>
  </div>`;
}

function renderSummaryRow(
  context: ReportContext,
  { comparison }: InterventionResult,
  index: number,
): Html {
  const { t, formatter } = context;
  const periods = PERIODS.map((period) => describeInterventionPeriod(t, comparison, period));
  const overlapCount = comparison.overlappingInterventions.length;
  return html`<div class="intervention">
    ${renderHeading(context, comparison.intervention, index, "truncated")}
    <p class="truncated">${periods.join(" ")}</p>
    <p class="truncated">
      ${describeInterventionOutcome(t, formatter, comparison).title}.
      ${overlapCount > 0 && t("report.interventions.overlap", { count: overlapCount })}
    </p>
  </div>`;
}

/** The latest interventions with their comparisons, then one line that names the earlier ones. */
export function renderInterventionSummary(context: ReportContext): Html {
  const { t, interventionResults } = context;
  const title = t("interventions.title");
  if (interventionResults.length === 0) {
    return renderBlock(title, null, html`<p>${t("report.interventions.empty")}</p>`);
  }
  const rows = interventionResults.map((result, index) => renderSummaryRow(context, result, index));
  const { interventionCount } = planSummaryLayout(context);
  const earlierLabels = interventionResults
    .slice(0, -interventionCount)
    .map(
      ({ comparison }, index) =>
        html` ${renderPhaseNumber(index)} ${comparison.intervention.label}`,
    )
    .reverse();
  const earlierText = t("report.interventions.omitted", { count: earlierLabels.length });
  return renderBlock(title, t("comparisons.regressionToMean"), [
    rows.slice(-interventionCount).reverse(),
    earlierLabels.length > 0 && html`<p class="truncated">${earlierText}${earlierLabels}</p>`,
  ]);
}

function renderDetailEntry(
  context: ReportContext,
  { comparison, trend }: InterventionResult,
  index: number,
): Html {
  const { t, formatter } = context;
  const { title, message } = describeInterventionOutcome(t, formatter, comparison);
  const paragraphs = renderParagraphs([
    ...PERIODS.map((period) => describeInterventionPeriod(t, comparison, period)),
    html`<b>${title}.</b> ${message}`,
    "estimate" in comparison && describeEstimate(t, comparison).join(" "),
  ]);
  const phaseLines = listPhaseLines(trend.buckets, [comparison.intervention]);
  const chart =
    trend.buckets.some(({ loggedDayCount }) => loggedDayCount > 0) &&
    html`${renderTrendChart(context, trend, phaseLines, PLOT_OPTIONS)}
      <p class="caption numeric">${renderTrendLegend(context, trend)}</p>`;
  return html`<div class="entry">
    ${renderHeading(context, comparison.intervention, index, "wrapped")}
    <div class="columns">
      <div class="block">${paragraphs}</div>
      <div class="block">${chart}</div>
    </div>
  </div>`;
}

export function renderInterventionDetails(context: ReportContext): HtmlValue {
  const { t, interventionResults } = context;
  if (interventionResults.length === 0) return null;
  const [firstEntry, ...otherEntries] = interventionResults.map((result, index) =>
    renderDetailEntry(context, result, index),
  );
  return renderSection(context, t("report.interventions.detailsTitle"), [
    [html`<p class="introduction">${t("report.interventions.introduction")}</p>`, firstEntry],
    otherEntries,
  ]);
}
