import { type BatchedTask, scaleTask, visitItems } from "@/lib/batches";
import { listCategoryLabels } from "@/lib/categories/listCategoryLabels";
import { createStartFromInstant, getStartDate } from "@/lib/dates/incidentStart";
import { getWeekday } from "@/lib/dates/localDate";
import { groupBy } from "@/lib/groupBy";
import type { Incident, IncidentStart, Note } from "@/types/entities";

import { renderSectionTitle, renderSeverityBadge } from "./layout";
import { html, type Html, type HtmlValue } from "../html";
import { listUsedCategories } from "../listUserTexts";
import type { ReportContext } from "../types";

/** In the order of events. */
const COLUMN_KINDS = [
  "location",
  "precipitator",
  "behaviour",
  "response",
  "mitigator",
  "resolution",
] as const;

/** Keeping a longer note on one page could leave much of the previous page blank. */
const MAX_UNBROKEN_NOTE_LENGTH = 1500;

function renderNoteBody({ body }: Note): Html {
  const lines = body.split("\n").map((line, index) => [index > 0 && html`<br />`, line]);
  return html`<p dir="auto">${lines}</p>`;
}

function getBreakClassName({ body }: Note): string {
  return body.length > MAX_UNBROKEN_NOTE_LENGTH ? "breakable" : "";
}

function renderStart({ formatter }: ReportContext, start: IncidentStart): Html {
  const date = getStartDate(start);
  const weekday = formatter.formatWeekday(getWeekday(date), "short");
  return html`<b>${formatter.formatDate(date)}</b> ${weekday} ${formatter.formatStartTime(start)}`;
}

function renderNoteRow(note: Note): Html {
  return html`<tr class="note ${getBreakClassName(note)}">
    <td colspan="2"></td>
    <td colspan="${COLUMN_KINDS.length}">${renderNoteBody(note)}</td>
  </tr>`;
}

function* renderIncidentList(context: ReportContext): BatchedTask<HtmlValue> {
  const { t, formatter, incidents, notes, shouldIncludeIncidents } = context;
  if (!shouldIncludeIncidents || incidents.length === 0) return null;
  const labelsById = new Map(listUsedCategories(context).map(({ id, label }) => [id, label]));
  const notesByIncidentId = groupBy(notes, ({ incidentId }) => incidentId);

  function renderRow(incident: Incident): Html {
    const { severity, durationMin } = incident;
    const duration = durationMin !== null && formatter.formatDuration(durationMin);
    const labels = COLUMN_KINDS.map((kind) => listCategoryLabels(incident, kind, labelsById));
    return html`<tr>
      <td class="start">${renderStart(context, incident)}</td>
      <td>${renderSeverityBadge(severity)} ${duration}</td>
      ${labels.map((cellLabels) => html`<td>${cellLabels.join("; ") || "–"}</td>`)}
    </tr>`;
  }

  const rows: HtmlValue[] = [];
  yield* visitItems(incidents, (incident) => {
    rows.push(renderRow(incident), notesByIncidentId.get(incident.id)?.map(renderNoteRow));
  });
  return html`<section class="page-start">
    ${renderSectionTitle(context, t("report.records.incidentsTitle"))}
    <table class="grid incidents">
      <thead>
        <tr>
          <th style="width: 58pt">${t("report.columns.start")}</th>
          <th style="width: 48pt">${t("report.columns.severityAndDuration")}</th>
          ${COLUMN_KINDS.map((kind) => html`<th>${t(`categoryKinds.${kind}.singular`)}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}

/** The notes that the incident list does not hold. An incident's note takes the incident's date. */
function* renderNoteList(context: ReportContext): BatchedTask<HtmlValue> {
  const { t, formatter, incidents, notes, shouldIncludeIncidents } = context;
  const incidentsById = new Map(incidents.map((incident) => [incident.id, incident]));
  const datedNotes = notes
    .filter(({ incidentId }) => incidentId === null || !shouldIncludeIncidents)
    .map((note) => {
      const incident = note.incidentId === null ? undefined : incidentsById.get(note.incidentId);
      return { note, incident, start: incident ?? createStartFromInstant(note.createdAt) };
    })
    .sort((first, second) => first.start.startAt - second.start.startAt);
  if (datedNotes.length === 0) return null;

  const entries: Html[] = [];
  yield* visitItems(datedNotes, ({ note, incident, start }) => {
    const caption = incident
      ? formatter.formatSeverity(incident.severity)
      : t("report.records.generalNote");
    entries.push(
      html`<div class="entry ${getBreakClassName(note)}">
        <p class="caption">${renderStart(context, start)} · ${caption}</p>
        ${renderNoteBody(note)}
      </div>`,
    );
  });
  return html`<section class="page-start">
    ${renderSectionTitle(context, t("report.records.notesTitle"))}${entries}
  </section>`;
}

export function* renderRecords(context: ReportContext): BatchedTask<HtmlValue> {
  return [
    yield* scaleTask(renderIncidentList(context), 0, 0.8),
    yield* scaleTask(renderNoteList(context), 0.8, 1),
  ];
}
