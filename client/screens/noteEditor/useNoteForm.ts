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

  const saveMutation = useServiceMutation(
    ({ repositories }, { body }: NoteFormValues) => {
      const input = { id: noteId, individualId, incidentId: incident?.id ?? null, body };
      return commitDraft(() => repositories.notes.saveNote(input, { draftId }));
    },
    {
      onSuccess: () => {
        showToast({ message: t("notes.saved") });
        closeScreen();
      },
    },
  );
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
    saveNote: () => void handleSubmit((values) => saveMutation.mutateIfIdle(values))(),
    deleteNote,
  };
}
