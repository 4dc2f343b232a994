import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormNoteInput } from "@/components/FormNoteInput";
import { Section } from "@/components/Section";

import type { IncidentControl } from "./formTypes";

interface NoteFieldsProps {
  control: IncidentControl;
  /** More than one after a merge in which both devices wrote a note. */
  noteIds: string[];
}

export function NoteFields({ control, noteIds }: NoteFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("incidentEditor.notes.title")}>
      {noteIds.map((noteId, index) => (
        <FormNoteInput
          key={noteId}
          control={control}
          name={`noteBodies.${noteId}`}
          placeholder={t("incidentEditor.notes.placeholder")}
          label={
            noteIds.length === 1
              ? t("incidentEditor.notes.label")
              : t("incidentEditor.notes.numberedLabel", {
                  number: index + 1,
                  total: noteIds.length,
                })
          }
        />
      ))}
    </Section>
  );
}
