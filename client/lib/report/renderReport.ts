import { runTask } from "@/lib/batches";
import type { ProgressOptions } from "@/types/progress";

import { html } from "./html";
import { renderFactors } from "./sections/factors";
import { renderInterventionDetails } from "./sections/interventions";
import { renderMedicationDetails } from "./sections/medication";
import { renderMethod } from "./sections/method";
import { renderPatterns } from "./sections/patterns";
import { renderRecords } from "./sections/records";
import { renderResponses } from "./sections/responses";
import { renderSummaryPage } from "./sections/summaryPage";
import { STYLESHEET } from "./stylesheet";
import type { ReportContext } from "./types";

/** A self-contained HTML document, without scripts or external resources. */
export async function renderReport(
  context: ReportContext,
  options: ProgressOptions = {},
): Promise<string> {
  const records = await runTask(renderRecords(context), options);
  const { individual, formatter, dateRange, overview } = context;
  const { incidentCount, loggedDayCount } = overview.period;
  const sections = [
    renderSummaryPage(context),
    incidentCount > 0 && [renderPatterns(context), renderResponses(context)],
    renderInterventionDetails(context),
    renderMedicationDetails(context),
    loggedDayCount > 0 && renderFactors(context),
    renderMethod(context),
    records,
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${individual.name} · ${formatter.formatDateRange(dateRange)}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
      </body>
    </html>`.markup;
}
