import { addDays, listDates } from "@/lib/dates/localDate";
import { isFactorKnown } from "@/lib/statistics/factors";
import { INTAKE_FACTORS } from "@/lib/statistics/intake";
import type { LocalDate } from "@/types/dates";

import {
  NOT_LOGGED_SYMBOL,
  renderAxisTitle,
  renderColumn,
  renderLegendEntry,
  renderPlot,
  renderText,
  TEXT_HEIGHT,
} from "./svg";
import { html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

const MAX_DAY_COUNT = 56;
const DATE_LABEL_INTERVAL = 7;
const PLOT_HEIGHT = 36;
const CELL_HEIGHT = 10;
const BASELINE_Y = TEXT_HEIGHT + PLOT_HEIGHT;
const LEVELS = ["none", "some", "high"] as const;

function getRowY(rowIndex: number): number {
  return BASELINE_Y + 4 + rowIndex * TEXT_HEIGHT;
}

/** The last days of the range, each with its incidents above its intake levels. */
export function renderIntakeChart({ t, formatter, overview, dateRange }: ReportContext): HtmlValue {
  const earliestDate = addDays(dateRange.endDate, 1 - MAX_DAY_COUNT);
  const startDate = earliestDate > dateRange.startDate ? earliestDate : dateRange.startDate;
  const chartRange = { ...dateRange, startDate };
  const days = overview.loggedDays.filter(({ date }) => date >= startDate);
  if (!days.some((day) => INTAKE_FACTORS.some((factor) => isFactorKnown(day, factor)))) return null;
  const dates = listDates(chartRange);
  const maxCount = Math.max(1, ...days.map(({ incidentCount }) => incidentCount));

  function renderDay(date: LocalDate, position: number): HtmlValue {
    const day = days.find((loggedDay) => loggedDay.date === date);
    if (!day) return renderText(position, BASELINE_Y - 3, NOT_LOGGED_SYMBOL);
    const column = { position, width: 0.78 / dates.length };
    const height = (day.incidentCount / maxCount) * PLOT_HEIGHT;
    return [
      renderColumn("run", { ...column, y: BASELINE_Y - height, height }),
      renderText(position, BASELINE_Y - height - 3, day.incidentCount, "compact"),
      INTAKE_FACTORS.map(
        (factor, index) =>
          isFactorKnown(day, factor) &&
          renderColumn(`intake-${day[factor]}`, {
            ...column,
            y: getRowY(index),
            height: CELL_HEIGHT,
          }),
      ),
    ];
  }

  const dateY = getRowY(INTAKE_FACTORS.length) + CELL_HEIGHT;
  const plot = renderPlot(dateY + 4, [
    renderAxisTitle(BASELINE_Y - 3, t("report.columns.incidents")),
    INTAKE_FACTORS.map((factor, index) =>
      renderAxisTitle(getRowY(index) + 8, t(`comparisons.factors.${factor}.title`)),
    ),
    dates.map((date, index) => {
      const position = (index + 0.5) / dates.length;
      return [
        renderDay(date, position),
        index % DATE_LABEL_INTERVAL === 0 &&
          renderText(position, dateY, formatter.formatDayMonth(date)),
      ];
    }),
  ]);
  const legend = [
    LEVELS.map((level) => renderLegendEntry(t(`stats.intake.levels.${level}`), `intake-${level}`)),
    renderLegendEntry(t("stats.notLogged")),
  ];
  const caption = t("report.factors.intakeCaption", {
    dates: formatter.formatDateRange(chartRange),
  });
  return html`<div class="block">
    ${plot}
    <p class="plot caption row">
      <span>${caption}</span><span class="trailing fixed">${legend}</span>
    </p>
  </div>`;
}
