import { describeBreakdown, formatShare } from "@/lib/statistics/describeFigures";
import type { CategoryBreakdown, CategoryDurationCount } from "@/types/statistics";

import { renderBlock, renderColumns, renderSection, renderTable } from "./layout";
import { html, type Html } from "../html";
import type { FollowUp, ReportContext } from "../types";

function renderDurationTable(
  { t, formatter }: ReportContext,
  breakdown: CategoryBreakdown<CategoryDurationCount>,
): Html {
  if (breakdown.rows.length === 0) return html`<p>${describeBreakdown(t, breakdown)}</p>`;
  const headers = html`<th>${t(`categoryKinds.${breakdown.kind}.singular`)}</th>
    <th class="numeric share">${t("report.columns.incidents")}</th>
    <th class="numeric" style="width: 52pt">${t("report.columns.medianDuration")}</th>`;
  const rows = breakdown.rows.map(({ category, incidentCount, medianDurationMin }) => {
    const duration = medianDurationMin === null ? "–" : formatter.formatDuration(medianDurationMin);
    return html`<th>${category.label}</th>
      <td class="numeric">${formatShare(t, incidentCount, breakdown.totalCount)}</td>
      <td class="numeric">${duration}</td>`;
  });
  return html`<div>${renderTable(headers, rows)}</div>`;
}

function renderFollowUp(context: ReportContext, { precipitator, breakdowns }: FollowUp): Html {
  const { t } = context;
  return renderBlock(
    t("report.responses.followUpTitle"),
    t("stats.followUp.summary", { count: precipitator.incidentCount }),
    [
      html`<p><b>${precipitator.category.label}</b></p>`,
      renderColumns(breakdowns.map((breakdown) => renderDurationTable(context, breakdown))),
    ],
  );
}

export function renderResponses(context: ReportContext): Html {
  const { t, durationBreakdowns, followUp } = context;
  const tables = durationBreakdowns.map((breakdown) =>
    renderBlock(
      t(`stats.categories.${breakdown.kind}.title`),
      null,
      renderDurationTable(context, breakdown),
    ),
  );
  const caveat = renderBlock(
    t("report.responses.caveatTitle"),
    null,
    html`<p>${t("stats.durationCaveat")}</p>`,
  );
  return renderSection(context, t("stats.sections.responses"), [
    ...renderColumns([...tables, caveat]),
    followUp && renderFollowUp(context, followUp),
  ]);
}
