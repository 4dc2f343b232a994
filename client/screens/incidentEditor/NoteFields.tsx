import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NoteInput } from "@/components/NoteInput";
import { Section } from "@/components/Section";

import type { IncidentControl } from "./formTypes";

interface NoteFieldProps {
  control: IncidentControl;
  noteId: string;
  label: string;
}

function NoteField({ control, noteId, label }: NoteFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `noteBodies.${noteId}` });
  return (
    <NoteInput
      ref={ref}
      label={label}
      placeholder={t("incidentEditor.notes.placeholder")}
      defaultValue={value}
      onChangeText={onChange}
      error={error?.message}
    />
  );
}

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
        <NoteField
          key={noteId}
          control={control}
          noteId={noteId}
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
