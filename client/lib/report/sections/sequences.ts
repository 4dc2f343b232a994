import { formatShare } from "@/lib/statistics/describeFigures";

import { renderBlock, renderTable } from "./layout";
import { html, type Html } from "../html";
import type { ReportContext } from "../types";

const SEQUENCE_KINDS = ["precipitator", "behaviour", "response"] as const;

export function renderSequences({ t, sequences, overview }: ReportContext): Html {
  const headers = [
    SEQUENCE_KINDS.map((kind) => html`<th>${t(`categoryKinds.${kind}.singular`)}</th>`),
    html`<th class="numeric share">${t("report.columns.incidents")}</th>`,
  ];
  const rows = sequences.map((sequence) => {
    const share = formatShare(t, sequence.incidentCount, overview.period.incidentCount);
    return [
      SEQUENCE_KINDS.map(
        (kind, index) => html`<td>${index > 0 && "→ "}${sequence[kind].label}</td>`,
      ),
      html`<td class="numeric">${share}</td>`,
    ];
  });
  return renderBlock(
    t("stats.sequences.title"),
    null,
    rows.length > 0 ? renderTable(headers, rows) : html`<p>${t("stats.sequences.empty")}</p>`,
  );
}
