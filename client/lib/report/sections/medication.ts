import { countDays, toEpochDay } from "@/lib/dates/localDate";
import { sumBy } from "@/lib/sumBy";
import type { DateRange } from "@/types/dates";

import { renderBlock, renderSection, toPercentLength } from "./layout";
import { buildTimeAxis, renderPeriodTrend } from "./periodTrend";
import { planSummaryLayout } from "../summaryLayout";
import { renderPhaseLine } from "./svg";
import { html, type Html, type HtmlValue } from "../html";
import { type MedicationRegimen, selectRegimens } from "../medicationRegimens";
import type { ReportContext } from "../types";

const PLOT_HEIGHT = 110;
const TRACK_HEIGHT = 6;
const MAX_UNTRUNCATED_LENGTH = 24;

/** "5 mg × 2 + 10 mg" */
function describeDoses({ t }: ReportContext, { doses }: MedicationRegimen): string {
  return doses
    .map(({ amount, count }) =>
      t("report.medication.dose", { amount: amount || t("report.medication.noAmount"), count }),
    )
    .join(" + ");
}

function renderTimelines(
  context: ReportContext,
  regimens: MedicationRegimen[],
  textClassName: "truncated" | "wrapped",
): Html[] {
  const { t, formatter } = context;
  const { trend, phaseLines } = buildTimeAxis(context);
  const phaseTicks = phaseLines.map(({ position }) => renderPhaseLine(position, 0, TRACK_HEIGHT));
  const columns = trend.buckets.map(({ dateRange }) => ({
    startDay: toEpochDay(dateRange.startDate),
    dayCount: countDays(dateRange),
  }));

  // Buckets are equally wide whatever their day counts, so the axis is linear only within each.
  const getPosition = (epochDay: number): number =>
    sumBy(columns, ({ startDay, dayCount }) =>
      Math.min(1, Math.max(0, (epochDay - startDay) / dayCount)),
    ) / columns.length;

  function renderRun({ startDate, endDate }: DateRange): Html {
    const start = getPosition(toEpochDay(startDate));
    const width = toPercentLength(getPosition(toEpochDay(endDate) + 1) - start);
    return html`<rect class="run" x="${toPercentLength(start)}" width="${width}" height="100%" />`;
  }

  return regimens.map((regimen) => {
    const days = t("report.medication.days", {
      dates: formatter.formatDateRange(regimen.dateRange),
      count: regimen.dayCount,
    });
    return html`<div class="regimen plot unbroken">
      <div class="row">
        <b class="${textClassName}">${regimen.name}</b>
        <span class="dose ${textClassName}">${describeDoses(context, regimen)}</span>
        <span class="caption trailing fixed">${days}</span>
      </div>
      <svg width="100%" height="${TRACK_HEIGHT}">
        <rect class="track" width="100%" height="100%" />
        ${regimen.runs.map(renderRun)}${phaseTicks}
      </svg>
    </div>`;
  });
}

export function renderMedicationSummary(context: ReportContext): Html {
  const { t, regimens } = context;
  const title = t("report.medication.title");
  if (regimens.length === 0) {
    return renderBlock(title, null, html`<p>${t("report.medication.empty")}</p>`);
  }
  const shownRegimens = selectRegimens(regimens, planSummaryLayout(context).regimenCount);
  const omittedRegimens = regimens.filter((regimen) => !shownRegimens.includes(regimen));
  const names = [...new Set(omittedRegimens.map(({ name }) => name))].join(", ");
  const caption =
    omittedRegimens.length > 0
      ? html`<b>${t("report.medication.omitted", { count: omittedRegimens.length, names })}</b>`
      : t("report.medication.caption");
  return renderBlock(title, caption, renderTimelines(context, shownRegimens, "truncated"));
}

/** Only when page one omits a regimen or may have truncated its text. */
export function renderMedicationDetails(context: ReportContext): HtmlValue {
  const { t, regimens } = context;
  const isSummaryComplete =
    regimens.length <= planSummaryLayout(context).regimenCount &&
    regimens.every(
      (regimen) =>
        Math.max(regimen.name.length, describeDoses(context, regimen).length) <=
        MAX_UNTRUNCATED_LENGTH,
    );
  if (isSummaryComplete) return null;
  const content = html`<p class="introduction">${t("report.medication.caption")}</p>
    ${renderPeriodTrend(context, PLOT_HEIGHT)}<br />${renderTimelines(context, regimens, "wrapped")}`;
  return renderSection(context, t("report.medication.detailsTitle"), [content]);
}
