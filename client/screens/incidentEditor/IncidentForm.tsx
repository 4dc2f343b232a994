import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement } from "react";
import { type FieldErrors, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";

import { DeferredContent } from "@/components/DeferredContent";
import { FormContent } from "@/components/FormContent";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { BUSY_INDICATOR_DELAY_MS, SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { useAddMedia } from "@/hooks/useAddMedia";
import { useHasDelayElapsed } from "@/hooks/useHasDelayElapsed";
import { useIndividuals } from "@/hooks/useIndividuals";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { incidentFormSchema, type IncidentFormValues } from "@/lib/incidents/incidentForm";
import type { Category, Individual } from "@/types/entities";

import { CategoryGrid } from "./CategoryGrid";
import { EditorFooter } from "./EditorFooter";
import { EditorMenu } from "./EditorMenu";
import { EditorNotices } from "./EditorNotices";
import type { IncidentFormApi } from "./formTypes";
import { MediaAttachments } from "./MediaAttachments";
import { NoteFields } from "./NoteFields";
import { SeverityField } from "./SeverityField";
import { TimingFields } from "./TimingFields";
import { useDeleteIncident } from "./useDeleteIncident";
import { useFieldScroll } from "./useFieldScroll";
import { useIncidentDraft } from "./useIncidentDraft";
import { useSaveIncident } from "./useSaveIncident";

/** Only the first grid is fully visible when the editor opens. */
const [FIRST_KIND, ...OTHER_KINDS] = CATEGORY_KINDS;

interface SubmitOptions {
  targetIndividualId?: string;
  shouldLogAnother?: boolean;
}

interface IncidentFormProps {
  snapshot: EditorSnapshot;
  categories: Category[];
}

export function IncidentForm({ snapshot, categories }: IncidentFormProps): ReactElement {
  const { incidentId, draftId, savedIncident, initialValues } = snapshot;
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const individuals = useIndividuals().data ?? [];
  const form: IncidentFormApi = useForm({
    resolver: standardSchemaResolver(incidentFormSchema),
    defaultValues: initialValues,
  });
  const { control, handleSubmit, setFocus, setValue, trigger } = form;
  const individualId = useWatch({ control, name: "individualId" });
  const draft = useIncidentDraft(snapshot, form);
  const { mutateIfIdle: saveIncident, isPending } = useSaveIncident(snapshot, form, draft);
  const isSaveSlow = useHasDelayElapsed(BUSY_INDICATOR_DELAY_MS, isPending);
  const deleteIncident = useDeleteIncident(snapshot, draft);
  const { scrollViewRef, recordLayout, scrollToField } = useFieldScroll();
  const { openMenu: openMediaMenu } = useAddMedia(async () => {
    await draft.saveDraft();
    return { individualId, incidentId: null, draftId };
  });

  const noteIds = Object.keys(initialValues.noteBodies);
  const individual = individuals.find(({ id }) => id === individualId);
  const title = t("incidentEditor.titleWithName", {
    title: t(savedIncident ? "incidentEditor.editTitle" : "incidentEditor.newTitle"),
    name: individual?.name ?? "",
  });

  function revealError(errors: FieldErrors<IncidentFormValues>): void {
    haptics.playEffect("error");
    Keyboard.dismiss();
    scrollToField(errors.start ? "start" : "severity");
  }

  function submitForm({ targetIndividualId, shouldLogAnother = false }: SubmitOptions = {}): void {
    void handleSubmit(
      () =>
        saveIncident({
          individualId: targetIndividualId ?? individualId,
          shouldLogAnother,
        }),
      revealError,
    )();
  }

  function moveIncident(targetIndividual: Individual): void {
    if (savedIncident) {
      submitForm({ targetIndividualId: targetIndividual.id });
    } else {
      setValue("individualId", targetIndividual.id);
    }
  }

  return (
    <Screen
      isEditor
      title={title}
      trailing={
        <EditorMenu
          title={title}
          otherIndividuals={individuals.filter(({ id }) => id !== individualId)}
          onLogAnother={() => submitForm({ shouldLogAnother: true })}
          onMove={moveIncident}
          onDelete={savedIncident ? deleteIncident : undefined}
        />
      }
    >
      <FormContent
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        footer={
          <EditorFooter
            snapshot={snapshot}
            isSaving={isSaveSlow}
            onAddMedia={openMediaMenu}
            onWriteNote={() => setFocus(`noteBodies.${noteIds[0]}`)}
            onSave={() => submitForm()}
          />
        }
      >
        <EditorNotices snapshot={snapshot} />
        <TimingFields
          control={control}
          onStartChange={() => trigger("start")}
          onLayout={(event) => recordLayout("start", event)}
        />
        <SeverityField
          control={control}
          individual={individual}
          onLayout={(event) => recordLayout("severity", event)}
        />
        <CategoryGrid control={control} kind={FIRST_KIND} categories={categories} />
        <DeferredContent>
          {OTHER_KINDS.map((kind) => (
            <CategoryGrid key={kind} control={control} kind={kind} categories={categories} />
          ))}
          <NoteFields control={control} noteIds={noteIds} />
          <Section title={t("incidentEditor.media.title")}>
            <MediaAttachments incidentId={incidentId} draftId={draftId} onAdd={openMediaMenu} />
          </Section>
        </DeferredContent>
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
