import { z } from "zod";

import { createId } from "@/lib/createId";
import { idSchema } from "@/lib/validation/common";
import { durationMinSchema, incidentSchema, severitySchema } from "@/lib/validation/incident";
import { optionalNoteBodySchema } from "@/lib/validation/note";
import type { Draft, Note } from "@/types/entities";

import { type IncidentFormValues, mapCategoryFields, START_FIELDS } from "./incidentForm";

/** A missing or invalid field takes its value from `fallback`, so it costs no other field. */
function parseDraftValues(draft: Draft, fallback: IncidentFormValues): IncidentFormValues {
  const schema = z.object({
    ...mapCategoryFields((kind) => z.array(idSchema).catch(fallback[`${kind}Ids`])),
    start: incidentSchema.pick(START_FIELDS).catch(fallback.start),
    durationMin: durationMinSchema.catch(fallback.durationMin),
    severity: severitySchema.nullable().catch(fallback.severity),
    noteBodies: z.record(idSchema, optionalNoteBodySchema).catch(fallback.noteBodies),
  });
  return { ...schema.catch(fallback).parse(draft.values), individualId: draft.individualId };
}

/**
 * Overlays `draft` on `baseline`. A note in `savedNotes` that was updated after the draft keeps its
 * body, and the draft's version becomes an additional note.
 */
export function applyDraft(
  draft: Draft,
  baseline: IncidentFormValues,
  savedNotes: Note[],
): IncidentFormValues {
  const draftValues = parseDraftValues(draft, { ...baseline, noteBodies: {} });
  const noteBodies = { ...baseline.noteBodies };
  for (const [noteId, body] of Object.entries(draftValues.noteBodies)) {
    const hasConflict = savedNotes.some(
      (note) => note.id === noteId && note.updatedAt > draft.updatedAt && note.body !== body,
    );
    noteBodies[hasConflict ? createId() : noteId] = body;
  }
  return { ...draftValues, noteBodies };
}
