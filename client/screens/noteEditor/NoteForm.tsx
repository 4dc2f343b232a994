import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";

import { BOTTOM_BAR_HEIGHT, BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { FormNoteInput } from "@/components/FormNoteInput";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { SPACING } from "@/constants/theme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { NoteEditorData } from "@/lib/notes/readNoteEditorData";

import { NoteHeader } from "./NoteHeader";
import { useNoteForm } from "./useNoteForm";
import { useNoteShareMenu } from "./useNoteShareMenu";

export function NoteForm({ editorData }: { editorData: NoteEditorData }): ReactElement {
  const { t } = useTranslation();
  const { control, isSaving, getBody, scheduleDraftSave, saveNote, deleteNote } =
    useNoteForm(editorData);
  const showShareMenu = useNoteShareMenu(editorData);
  const hasText = useWatch({ control, name: "body", compute: (body) => /\S/.test(body) });
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useIsLargeText();
  const isSaved = editorData.savedNote !== null;
  const isRecovered = editorData.draftBody !== null;

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={BOTTOM_BAR_HEIGHT}
        style={styles.fill}
      >
        <View style={styles.content}>
          {!(isKeyboardVisible && isLargeText) && <NoteHeader editorData={editorData} />}
          {!isKeyboardVisible && isRecovered && (
            <Notice icon="edit-3" message={t("notes.editor.draftRestored")} />
          )}
          <FormNoteInput
            control={control}
            name="body"
            label={t("notes.editor.label")}
            isLabelHidden
            shouldFillParent
            autoFocus={!isSaved && !isRecovered}
            placeholder={t("notes.editor.placeholder")}
            onEdit={scheduleDraftSave}
          />
        </View>
      </KeyboardAvoidingView>
      <BottomBar>
        <View style={styles.actions}>
          {isSaved && (
            <IconButton
              variant="tonal"
              icon="trash-2"
              label={t("notes.delete")}
              onPress={deleteNote}
            />
          )}
          <IconButton
            variant="tonal"
            icon="share"
            label={t("notes.share.title")}
            disabled={!hasText}
            onPress={() => showShareMenu(getBody())}
          />
          <Button
            label={t("common.save")}
            isBusy={isSaving}
            onPress={saveNote}
            style={styles.fill}
          />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
});
