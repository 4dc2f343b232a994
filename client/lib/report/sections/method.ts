import { SEVERITIES } from "@/constants/severities";
import { BLOCK_DAY_COUNT, FACTOR_SIGNIFICANCE_LEVEL } from "@/lib/statistics/compareFactors";
import {
  AFTER_DAY_COUNT,
  BEFORE_DAY_COUNT,
  INTERVENTION_SIGNIFICANCE_LEVEL,
} from "@/lib/statistics/compareIntervention";

import { renderBlock, renderSection, renderSeverityLabel } from "./layout";
import { html, type Html, type HtmlValue } from "../html";
import type { ReportContext } from "../types";

const TOPICS = ["source", "days", "counts", "medication", "factors", "interventions"] as const;

const PARAMETERS = {
  blockDayCount: BLOCK_DAY_COUNT,
  factorLevel: FACTOR_SIGNIFICANCE_LEVEL,
  beforeDayCount: BEFORE_DAY_COUNT,
  afterDayCount: AFTER_DAY_COUNT,
  interventionLevel: INTERVENTION_SIGNIFICANCE_LEVEL,
};

function renderDefinition(term: HtmlValue, definition: string): Html {
  return html`<dl class="row">
    <dt class="fixed">${term}</dt>
    <dd class="wrapped">${definition}</dd>
  </dl>`;
}

export function renderMethod(context: ReportContext): Html {
  const { t, severityDescriptions } = context;
  const topics = TOPICS.map((topic) =>
    renderDefinition(
      t(`report.method.${topic}.title`),
      t(`report.method.${topic}.text`, PARAMETERS),
    ),
  );
  const scale = renderBlock(
    t("report.method.scaleTitle"),
    t("report.method.scaleCaption"),
    SEVERITIES.map((severity) =>
      renderDefinition(renderSeverityLabel(context, severity), severityDescriptions[severity]),
    ),
  );
  return renderSection(context, t("report.method.title"), [html`${topics}${scale}`]);
}
