import {
  describeCoOccurrence,
  describeEstimate,
  describeFactorOutcome,
  describeGroupCounts,
  getGroupNames,
} from "@/lib/statistics/describeComparisons";
import { describeIntake } from "@/lib/statistics/describeFigures";
import { countUnloggedDays, INTAKE_FACTORS } from "@/lib/statistics/intake";
import type { FactorComparison } from "@/types/comparisons";

import { renderIntakeChart } from "./intakeChart";
import { renderBlock, renderColumns, renderParagraphs, renderSection } from "./layout";
import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

const GROUPS = ["exposed", "unexposed"] as const;

function renderTextColumns(columns: HtmlValue[][]): Html[] {
  return renderColumns(columns.map((texts) => html`<div>${renderParagraphs(texts)}</div>`));
}

function renderIntake(context: ReportContext): Html {
  const { t, overview } = context;
  const unloggedDayCount = countUnloggedDays(overview);
  return renderBlock(
    t("report.factors.intakeTitle"),
    unloggedDayCount > 0 && t("stats.intake.unlogged", { count: unloggedDayCount }),
    [
      renderTextColumns(INTAKE_FACTORS.map((factor) => describeIntake(t, overview, factor))),
      renderIntakeChart(context),
    ],
  );
}

function renderComparison({ t, formatter }: ReportContext, comparison: FactorComparison): Html {
  const { factor, state, dateRange, retainedCounts, totalCounts } = comparison;
  const isCompared = state !== "insufficientData" && dateRange !== null;
  const counts = isCompared ? retainedCounts : totalCounts;
  const { title, message } = describeFactorOutcome(t, comparison);
  const countLines = GROUPS.map((group) => {
    const label = t("comparisons.detail.group", { name: getGroupNames(t, factor)[group] });
    return `${label}: ${describeGroupCounts(t, counts[group])}`;
  });
  return renderBlock(
    t(`comparisons.factors.${factor}.title`),
    isCompared
      ? t("comparisons.detail.comparedDays", { dates: formatter.formatDateRange(dateRange) })
      : t("comparisons.detail.allDays"),
    renderTextColumns([
      [html`<b>${title}.</b>`, message, describeCoOccurrence(t, formatter, comparison)],
      [
        ...countLines,
        ...("estimate" in comparison ? describeEstimate(t, comparison) : []),
        state === "pattern" && t("comparisons.detail.selectionBias"),
      ],
    ]),
  );
}

export function renderFactors(context: ReportContext): Html {
  const { t, factorComparisons } = context;
  const content = [
    html`<p class="introduction">${t("report.factors.introduction")}</p>`,
    factorComparisons.map((comparison) => renderComparison(context, comparison)),
    renderIntake(context),
  ];
  return renderSection(context, t("stats.sections.factors"), [content]);
}
