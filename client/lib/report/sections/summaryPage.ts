import { SEVERITIES } from "@/constants/severities";
import { describeFactorOutcome } from "@/lib/statistics/describeComparisons";
import {
  describeBreakdown,
  describeCoverage,
  describeHeatMap,
  formatShare,
  listHeadlineFigures,
} from "@/lib/statistics/describeFigures";
import { formatPercentage } from "@/lib/statistics/formatNumbers";
import { buildHeatMap } from "@/lib/statistics/heatMap";
import type { CategoryBreakdown } from "@/types/statistics";

import { renderHeader } from "./header";
import { renderInterventionSummary } from "./interventions";
import { renderBar, renderBlock, renderColumns, renderSeverityLabel } from "./layout";
import { renderMedicationSummary } from "./medication";
import { renderPeriodTrend } from "./periodTrend";
import { html, type Html, type HtmlValue } from "../html";
import { planSummaryLayout } from "../summaryLayout";
import type { ReportContext } from "../types";

const MAX_CATEGORY_COUNT = 5;

interface RankingRow {
  label: HtmlValue;
  incidentCount: number;
  barSegment?: Html;
}

function renderFigures({ t, formatter, overview }: ReportContext): Html {
  const { period } = overview;
  const coverage = {
    value: formatPercentage(period.loggedDayCount, period.dayCount),
    label: describeCoverage(t, period),
  };
  const figures = [...listHeadlineFigures(t, formatter, overview), coverage];
  return html`<div class="figures">
    ${figures.map(({ value, label }) => html`<p><b>${value}</b> ${label}</p>`)}
  </div>`;
}

function renderRanking({ t, overview }: ReportContext, rows: RankingRow[]): Html {
  const maxCount = Math.max(...rows.map(({ incidentCount }) => incidentCount));
  const tableRows = rows.map(
    ({ label, incidentCount, barSegment }) =>
      html`<tr>
        <th><div class="truncated">${label}</div></th>
        <td style="width: 100%">${renderBar(incidentCount / maxCount, barSegment)}</td>
        <td class="numeric">${formatShare(t, incidentCount, overview.period.incidentCount)}</td>
      </tr>`,
  );
  return html`<table class="ranking">
    ${tableRows}
  </table>`;
}

function renderSeverities(context: ReportContext): Html {
  const rows = SEVERITIES.map((severity) => ({
    label: renderSeverityLabel(context, severity),
    incidentCount: context.severityCounts[severity],
    barSegment: html`<div class="severity-${severity}"></div>`,
  }));
  return renderBlock(context.t("stats.severity.title"), null, renderRanking(context, rows));
}

function renderTopCategories(context: ReportContext, breakdown: CategoryBreakdown): Html {
  const { t } = context;
  const rows = breakdown.rows
    .slice(0, MAX_CATEGORY_COUNT)
    .map(({ category, incidentCount }) => ({ label: category.label, incidentCount }));
  return renderBlock(
    t(`categoryKinds.${breakdown.kind}.plural`),
    rows.length < breakdown.rows.length &&
      t("report.summary.top", { shownCount: rows.length, totalCount: breakdown.rows.length }),
    rows.length > 0
      ? renderRanking(context, rows)
      : html`<p>${describeBreakdown(t, breakdown)}</p>`,
  );
}

function renderFooter(context: ReportContext): Html {
  const { t, formatter, timeCounts, firstWeekday, factorComparisons } = context;
  const heatMap = buildHeatMap(timeCounts, firstWeekday);
  const patterns = factorComparisons
    .filter(({ state }) => state === "pattern")
    .map((comparison) => `${describeFactorOutcome(t, comparison).title}. `);
  const patternText = [patterns, t("comparisons.pattern.message")];
  return html`<footer>
    <p><b>${t("stats.heatMap.title")}:</b> ${describeHeatMap(t, formatter, heatMap)}</p>
    ${patterns.length > 0 && html`<p><b>${t("report.summary.allRecords")}:</b> ${patternText}</p>`}
  </footer>`;
}

function renderIncidentSummary(context: ReportContext): HtmlValue {
  const blocks = [
    renderSeverities(context),
    ...context.severityBreakdowns.map((breakdown) => renderTopCategories(context, breakdown)),
  ];
  return [renderColumns(blocks), renderFooter(context)];
}

function renderEmptyMessage({ t }: ReportContext, key: "noIncidents" | "notLogged"): Html {
  return html`<div class="empty">
    <h3>${t(`report.summary.${key}.title`)}</h3>
    <p>${t(`report.summary.${key}.message`)}</p>
  </div>`;
}

export function renderSummaryPage(context: ReportContext): Html {
  const { loggedDayCount, incidentCount } = context.overview.period;
  const hasLoggedDays = loggedDayCount > 0;
  const blocks = [
    renderHeader(context),
    hasLoggedDays && [
      renderFigures(context),
      renderPeriodTrend(context, planSummaryLayout(context).plotHeight),
      renderMedicationSummary(context),
    ],
    (hasLoggedDays || context.interventionResults.length > 0) && renderInterventionSummary(context),
    incidentCount > 0
      ? renderIncidentSummary(context)
      : renderEmptyMessage(context, hasLoggedDays ? "noIncidents" : "notLogged"),
  ];
  return html`<section id="summary">${blocks}</section>`;
}
