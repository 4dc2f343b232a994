import type { TFunction } from "i18next";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { SEVERITIES } from "@/constants/severities";
import { listCategoryLabels } from "@/lib/categories/listCategoryLabels";
import type { Formatter } from "@/lib/i18n/createFormatter";
import { describeMedia } from "@/lib/media/describeMedia";
import { truncateText } from "@/lib/text";
import type { DailyLog, Incident, Individual } from "@/types/entities";
import type { Conflict, ConflictSide, TableRecord } from "@/types/merge";

const MAX_EXCERPT_LENGTH = 60;

interface DisplayContext {
  t: TFunction;
  formatter: Formatter;
  /** Category labels and individual names by ID. */
  labels: Map<string, string>;
}

/** An empty value means that the field is not set. */
type Field = [label: string, value: string | null | undefined];

export interface FieldDifference extends Record<ConflictSide, string> {
  label: string;
}

/** One line that identifies the record among others of its type. */
export function describeRecord(
  { t, formatter }: DisplayContext,
  { table, record }: TableRecord,
): string {
  switch (table) {
    case "individuals":
      return record.name;
    case "categories":
    case "interventions":
      return record.label;
    case "incidents":
      return formatter.formatStart(record);
    case "dailyLogs":
      return formatter.formatRelativeDate(record.date);
    case "media":
      return describeMedia(t, formatter, record);
    case "notes": {
      const text = record.body.trim().replace(/\s+/g, " ");
      return text.length > MAX_EXCERPT_LENGTH ? `${truncateText(text, MAX_EXCERPT_LENGTH)}…` : text;
    }
  }
}

/** "Incident · Maya" */
export function describeRecordType(
  { t, labels }: DisplayContext,
  { table, record }: TableRecord,
): string {
  const name = "individualId" in record ? labels.get(record.individualId) : undefined;
  return [t(`restore.recordTypes.${table}`), name].filter(Boolean).join(" · ");
}

function listIncidentFields({ t, formatter, labels }: DisplayContext, incident: Incident): Field[] {
  const { individualId, durationMin, severity } = incident;
  return [
    [t("restore.recordTypes.individuals"), labels.get(individualId)],
    [t("restore.fields.start"), formatter.formatStart(incident)],
    [
      t("restore.fields.duration"),
      durationMin === null ? null : formatter.formatDuration(durationMin),
    ],
    [t("severity.title"), `${severity} · ${t(`severity.names.level${severity}`)}`],
    ...CATEGORY_KINDS.map((kind): Field => {
      const categoryLabels = listCategoryLabels(incident, kind, labels);
      return [t(`categoryKinds.${kind}.singular`), categoryLabels.sort().join("; ")];
    }),
  ];
}

function listDailyLogFields({ t, formatter }: DisplayContext, dailyLog: DailyLog): Field[] {
  const doses = dailyLog.medicationDoses.map(({ name, dose, time }) =>
    [name, dose, time && formatter.formatTime(time)].filter(Boolean).join(", "),
  );
  return [
    [t("restore.fields.gluten"), t(`restore.values.${dailyLog.gluten}`)],
    [t("restore.fields.casein"), t(`restore.values.${dailyLog.casein}`)],
    [t("restore.fields.sleep"), t(`restore.values.${dailyLog.sleep}`)],
    [t("restore.fields.medication"), doses.sort().join("\n")],
  ];
}

function listIndividualFields({ t, formatter }: DisplayContext, individual: Individual): Field[] {
  const { name, birthDate, severityDescriptions } = individual;
  return [
    [t("restore.fields.name"), name],
    [t("restore.fields.birthDate"), birthDate && formatter.formatDate(birthDate)],
    ...SEVERITIES.map((level): Field => [
      formatter.formatSeverity(level),
      severityDescriptions[level],
    ]),
  ];
}

function listFields(context: DisplayContext, { table, record }: TableRecord): Field[] {
  const { t, formatter, labels } = context;
  switch (table) {
    case "incidents":
      return listIncidentFields(context, record);
    case "dailyLogs":
      return listDailyLogFields(context, record);
    case "individuals":
      return listIndividualFields(context, record);
    case "categories":
      return [
        [t("restore.fields.name"), record.label],
        [t("restore.fields.icon"), record.icon.replace(/-/g, " ")],
        [
          t("restore.fields.visibility"),
          t(`restore.values.${record.archived ? "hidden" : "shown"}`),
        ],
      ];
    case "interventions":
      return [
        [t("restore.recordTypes.individuals"), labels.get(record.individualId)],
        [t("restore.fields.name"), record.label],
        [t("restore.fields.date"), formatter.formatDate(record.date)],
        [t("restore.fields.kind"), t(`interventions.kinds.${record.kind}`)],
      ];
    // These tables merge without conflicts.
    case "notes":
    case "media":
      return [];
  }
}

/** Lists every field when the versions differ only below display precision, such as in seconds. */
export function listDifferences(context: DisplayContext, conflict: Conflict): FieldDifference[] {
  const unknownText = context.t("restore.values.unknown");
  const incomingValues = new Map(listFields(context, conflict.incoming));
  const fields = listFields(context, conflict.local).map(([label, value]) => ({
    label,
    local: value || unknownText,
    incoming: incomingValues.get(label) || unknownText,
  }));
  const differences = fields.filter(({ local, incoming }) => local !== incoming);
  return differences.length > 0 ? differences : fields;
}
