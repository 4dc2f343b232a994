import { SEVERITIES } from "@/constants/severities";
import {
  describeBreakdown,
  describeHeatMap,
  formatHour,
  formatShare,
} from "@/lib/statistics/describeFigures";
import { buildHeatMap, HOUR_RANGES } from "@/lib/statistics/heatMap";
import type { CategoryBreakdown, CategorySeverityCount, HeatMapCell } from "@/types/statistics";

import { renderBar, renderBlock, renderSection, renderSeverityBadge, renderTable } from "./layout";
import { renderSequences } from "./sequences";
import { html, type Html } from "../html";
import type { ReportContext } from "../types";

const SHADE_COUNT = 3;

function renderHeatMap({ t, formatter, timeCounts, firstWeekday }: ReportContext): Html {
  const heatMap = buildHeatMap(timeCounts, firstWeekday);
  const { maxCellCount, unknownTimeCount } = heatMap;

  function renderCell({ incidentCount }: HeatMapCell): Html {
    const shade = Math.ceil((incidentCount / maxCellCount) * SHADE_COUNT);
    const text = incidentCount > 0 && t("stats.number", { value: incidentCount });
    return html`<td class="shade-${shade}">${text}</td>`;
  }

  const headers = HOUR_RANGES.map(({ startHour }) => {
    const time = formatHour(formatter, startHour);
    return html`<th>${t("report.patterns.fromTime", { time })}</th>`;
  });
  const rows = heatMap.rows.map(({ weekday, cells }) => [
    html`<th>${formatter.formatWeekday(weekday, "short")}</th>`,
    cells.map(renderCell),
  ]);
  return renderBlock(t("stats.heatMap.title"), describeHeatMap(t, formatter, heatMap), [
    maxCellCount > 0 &&
      renderTable([html`<th style="width: 30pt"></th>`, headers], rows, "heat-map"),
    unknownTimeCount > 0 &&
      html`<p class="caption">${t("stats.heatMap.unknownTime", { count: unknownTimeCount })}</p>`,
  ]);
}

/** A column of counts accompanies each bar segment, so no figure depends on colour. */
function renderSeverityBreakdown(
  { t }: ReportContext,
  breakdown: CategoryBreakdown<CategorySeverityCount>,
): Html {
  const { kind, rows, totalCount } = breakdown;
  const maxCount = Math.max(...rows.map(({ incidentCount }) => incidentCount));

  function renderCount(value: number): Html {
    return html`<td class="count ${value === 0 && "zero"}">${t("stats.number", { value })}</td>`;
  }

  function renderCells({ category, incidentCount, severityCounts }: CategorySeverityCount): Html {
    const segments = SEVERITIES.filter((severity) => severityCounts[severity] > 0).map(
      (severity) =>
        html`<div
          class="severity-${severity}"
          style="flex-grow: ${severityCounts[severity]}"
        ></div>`,
    );
    return html`<th>${category.label}</th>
      <td>${renderBar(incidentCount / maxCount, segments)}</td>
      ${SEVERITIES.map((severity) => renderCount(severityCounts[severity]))}
      <td class="numeric">${formatShare(t, incidentCount, totalCount)}</td>`;
  }

  const headers = html`<th style="width: 25%"></th>
    <th></th>
    ${SEVERITIES.map((severity) => html`<th class="count">${renderSeverityBadge(severity)}</th>`)}
    <th class="numeric share">${t("report.columns.incidents")}</th>`;
  return renderBlock(
    t(`stats.categories.${kind}.title`),
    describeBreakdown(t, breakdown),
    rows.length > 0 && renderTable(headers, rows.map(renderCells)),
  );
}

export function renderPatterns(context: ReportContext): Html {
  const section = renderSection(context, context.t("report.patterns.title"), [
    renderHeatMap(context),
    context.severityBreakdowns.map((breakdown) => renderSeverityBreakdown(context, breakdown)),
    renderSequences(context),
  ]);
  return html`<div class="page-start">${section}</div>`;
}
