import { z } from "zod";

import { getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { idSchema } from "@/lib/validation/common";
import { incidentInputSchema } from "@/lib/validation/incident";
import { optionalNoteBodySchema } from "@/lib/validation/note";
import type { CategoryKind, Incident, IncidentStart, Note, Severity } from "@/types/entities";

/** A list for every kind, so that one grid component serves single and multiple selection. */
export type CategorySelection = Record<`${CategoryKind}Ids`, string[]>;

export interface IncidentFormValues extends CategorySelection {
  individualId: string;
  start: IncidentStart;
  durationMin: number | null;
  severity: Severity | null;
  /** Bodies by note ID, oldest note first. */
  noteBodies: Record<string, string>;
}

export const START_FIELDS = { startAt: true, utcOffsetMin: true, isTimeKnown: true } as const;

export function mapCategoryFields<Value>(
  getValue: (kind: CategoryKind) => Value,
): Record<keyof CategorySelection, Value> {
  return {
    behaviourIds: getValue("behaviour"),
    precipitatorIds: getValue("precipitator"),
    locationIds: getValue("location"),
    responseIds: getValue("response"),
    mitigatorIds: getValue("mitigator"),
    resolutionIds: getValue("resolution"),
  };
}

export const incidentFormSchema = incidentInputSchema
  .pick({ individualId: true, durationMin: true })
  .extend({
    ...mapCategoryFields(() => z.array(idSchema)),
    start: incidentInputSchema.pick(START_FIELDS),
    severity: z.custom<Severity | null>().pipe(incidentInputSchema.shape.severity),
    noteBodies: z.record(optionalNoteBodySchema),
  });

export type ValidIncidentFormValues = z.output<typeof incidentFormSchema>;

export function createBlankValues(individualId: string, start: IncidentStart): IncidentFormValues {
  return {
    ...mapCategoryFields(() => []),
    individualId,
    start,
    durationMin: null,
    severity: null,
    noteBodies: {},
  };
}

export function toFormValues(incident: Incident, notes: Note[]): IncidentFormValues {
  const { individualId, startAt, utcOffsetMin, isTimeKnown, durationMin, severity } = incident;
  return {
    ...mapCategoryFields((kind) => getCategoryIds(incident, kind)),
    individualId,
    start: { startAt, utcOffsetMin, isTimeKnown },
    durationMin,
    severity,
    noteBodies: Object.fromEntries(notes.map(({ id, body }) => [id, body])),
  };
}
