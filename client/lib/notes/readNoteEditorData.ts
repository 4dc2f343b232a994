import { z } from "zod";

import { createId } from "@/lib/createId";
import type { Note } from "@/types/entities";
import type { IncidentListItem } from "@/types/incidentQuery";
import type { Repositories } from "@/types/repositories";
import type { AppStackParams } from "@/types/routes";

const draftValuesSchema = z.object({ body: z.string() });

export interface NoteEditorData {
  individualId: string;
  noteId: string;
  draftId: string;
  /** Null for a new note. */
  savedNote: Note | null;
  incident: IncidentListItem | null;
  /** Text recovered from a draft. */
  draftBody: string | null;
}

/** Resolves with null when `noteId` names a deleted note. */
export async function readNoteEditorData(
  { drafts, incidents, notes }: Repositories,
  { individualId, noteId, draftId }: AppStackParams["NoteEditor"],
): Promise<NoteEditorData | null> {
  const savedNote = noteId === undefined ? null : await notes.getNote(noteId);
  if (noteId !== undefined && savedNote === null) {
    return null;
  }
  const draft = (await drafts.listDrafts(individualId)).find(({ id, recordId, updatedAt }) =>
    draftId === undefined
      ? savedNote !== null && recordId === savedNote.id && updatedAt >= savedNote.updatedAt
      : id === draftId,
  );
  // Saving an outdated draft over the note would revert its later edit, so it becomes a new note.
  const isDraftOutdated = draft && savedNote && draft.updatedAt < savedNote.updatedAt;
  const editedNote = isDraftOutdated ? null : savedNote;
  return {
    individualId,
    noteId: editedNote?.id ?? createId(),
    draftId: draft?.id ?? createId(),
    savedNote: editedNote,
    incident: savedNote?.incidentId ? await incidents.getIncident(savedNote.incidentId) : null,
    draftBody: draftValuesSchema.safeParse(draft?.values).data?.body ?? null,
  };
}
