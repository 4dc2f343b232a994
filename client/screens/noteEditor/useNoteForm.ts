import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { type Control, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useDraftAutosave } from "@/hooks/useDraftAutosave";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { useUndoAction } from "@/hooks/useUndoAction";
import type { NoteEditorData } from "@/lib/notes/readNoteEditorData";
import { noteBodySchema } from "@/lib/validation/note";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";
import type { Services } from "@/types/services";

const formSchema = z.object({ body: noteBodySchema });

type NoteFormValues = z.infer<typeof formSchema>;

interface NoteFormState {
  control: Control<NoteFormValues>;
  isSaving: boolean;
  getBody: () => string;
  scheduleDraftSave: () => void;
  saveNote: () => void;
  deleteNote: () => void;
}

export function useNoteForm({
  individualId,
  noteId,
  draftId,
  savedNote,
  incident,
  draftBody,
}: NoteEditorData): NoteFormState {
  const { t } = useTranslation();
  const savedBody = savedNote?.body ?? "";
  const initialBody = draftBody ?? savedBody;
  const { control, getValues, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { body: initialBody },
  });
  const { isDirty } = useFormState({ control });
  const hasChanges = isDirty || initialBody !== savedBody;
  const { scheduleSave, commitDraft, closeScreen } = useDraftAutosave({
    hasChanges,
    getDraft: () => ({
      id: draftId,
      individualId,
      kind: "note",
      recordId: savedNote?.id ?? null,
      values: getValues(),
    }),
  });

  /** Writes again when the text, which stays editable, has changed during the write. */
  async function writeNote({ repositories }: Services): Promise<void> {
    const note = { id: noteId, individualId, incidentId: incident?.id ?? null };
    let body: string;
    do {
      body = getValues("body");
      await repositories.notes.saveNote({ ...note, body }, { draftId });
    } while (body !== getValues("body"));
  }

  const saveMutation = useServiceMutation((services) => commitDraft(() => writeNote(services)), {
    onSuccess: () => {
      showToast({ message: t("notes.saved") });
      closeScreen();
    },
  });
  const createUndoAction = useUndoAction(t("notes.restored"));
  const deleteMutation = useServiceMutation(
    ({ repositories }) => commitDraft(() => repositories.notes.deleteNote(noteId)),
    {
      onSuccess: (note) => {
        showToast({
          message: t("notes.deleted"),
          actions: [createUndoAction(({ repositories }) => repositories.notes.restoreNote(note))],
        });
        closeScreen();
      },
    },
  );

  // Undo restores the saved text only, so unsaved changes need a confirmation.
  async function deleteNote(): Promise<void> {
    const isConfirmed =
      !hasChanges ||
      (await requestConfirmation({
        title: t("notes.deleteChanged.title"),
        message: t("notes.deleteChanged.message"),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      }));
    if (isConfirmed) {
      deleteMutation.mutateIfIdle();
    }
  }

  return {
    control,
    isSaving: saveMutation.isPending,
    getBody: () => getValues("body"),
    scheduleDraftSave: scheduleSave,
    saveNote: () => void handleSubmit(() => saveMutation.mutateIfIdle())(),
    deleteNote,
  };
}
