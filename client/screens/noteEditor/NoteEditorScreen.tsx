import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DeletedRecordView } from "@/components/DeletedRecordView";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useIndividual } from "@/hooks/useIndividuals";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import { readNoteEditorData } from "@/lib/notes/readNoteEditorData";
import type { StackScreenProps } from "@/types/routes";

import { NoteForm } from "./NoteForm";

export function NoteEditorScreen({
  route: { params },
}: StackScreenProps<"NoteEditor">): ReactElement {
  const { t } = useTranslation();
  const name = useIndividual(params.individualId)?.name ?? "";
  const editorQuery = useSnapshotQuery((repositories) => readNoteEditorData(repositories, params));
  return (
    <Screen
      isEditor
      title={t(params.noteId ? "notes.editor.editTitle" : "notes.editor.newTitle", { name })}
    >
      <QueryView query={editorQuery}>
        {(editorData) =>
          editorData === null ? (
            <DeletedRecordView title={t("notes.editor.missingTitle")} />
          ) : (
            <NoteForm editorData={editorData} />
          )
        }
      </QueryView>
    </Screen>
  );
}
