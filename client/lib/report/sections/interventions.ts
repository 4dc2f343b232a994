import {
  describeEstimate,
  describeInterventionOutcome,
  describeInterventionPeriod,
} from "@/lib/statistics/describeComparisons";
import type { InterventionResult } from "@/lib/statistics/loadComparisons";
import { listPhaseLines } from "@/lib/statistics/trend";
import type { Intervention } from "@/types/entities";

import { renderBlock, renderParagraphs, renderSection } from "./layout";
import { MAX_SUMMARY_INTERVENTION_COUNT } from "./summaryLimits";
import { renderTrendChart, renderTrendLegend } from "./trendChart";
import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

const PLOT_SIZE = { minWidth: 250, height: 44 };
const PERIODS = ["before", "after"] as const;

function renderHeading(
  { t, formatter }: ReportContext,
  { label, kind, date }: Intervention,
  index: number,
  labelClassName: "truncated" | "wrapped",
): Html {
  const caption = `${t(`interventions.kinds.${kind}`)} · ${formatter.formatDate(date)}`;
  return html`<div class="row">
    <b class="badge phase-number fixed">${index + 1}</b>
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

export function renderInterventionSummary(context: ReportContext): Html {
  const { t, interventionResults } = context;
  const title = t("interventions.title");
  if (interventionResults.length === 0) {
    return renderBlock(title, null, html`<p>${t("report.interventions.empty")}</p>`);
  }
  const rows = interventionResults.map((result, index) => renderSummaryRow(context, result, index));
  const omittedCount = rows.length - MAX_SUMMARY_INTERVENTION_COUNT;
  const caption = [
    t("comparisons.regressionToMean"),
    omittedCount > 0 && html` <b>${t("report.interventions.omitted", { count: omittedCount })}</b>`,
  ];
  return renderBlock(title, caption, rows.slice(-MAX_SUMMARY_INTERVENTION_COUNT));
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
    html`${renderTrendChart(context, trend, phaseLines, PLOT_SIZE)}
      <p class="caption numeric">${renderTrendLegend(context, trend)}</p>`;
  return html`<div class="entry">
    ${renderHeading(context, comparison.intervention, index, "wrapped")}
    <div class="columns">
      <div class="block">${paragraphs}</div>
      <div>${chart}</div>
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
