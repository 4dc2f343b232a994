import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { CharacterBadge } from "@/components/CharacterBadge";
import { IconButton } from "@/components/IconButton";
import { SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useAttachedMedia } from "@/hooks/useAttachedMedia";
import type { EditorSnapshot } from "@/lib/incidents/editorSnapshot";

interface EditorFooterProps {
  snapshot: EditorSnapshot;
  isSaving: boolean;
  onAddMedia: () => void;
  onWriteNote: () => void;
  onSave: () => void;
}

export function EditorFooter({
  snapshot: { incidentId, draftId },
  isSaving,
  onAddMedia,
  onWriteNote,
  onSave,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const mediaCount = useAttachedMedia({ incidentId, draftId }).data?.length ?? 0;
  return (
    <View style={styles.row}>
      <View>
        <IconButton
          variant="tonal"
          icon="camera"
          label={t("incidentEditor.media.add")}
          onPress={onAddMedia}
        />
        {mediaCount > 0 && (
          <View aria-hidden style={styles.badge}>
            <CharacterBadge
              character={String(mediaCount)}
              size={20}
              colors={{ fill: colors.primary, text: colors.onPrimary }}
            />
          </View>
        )}
      </View>
      <IconButton
        variant="tonal"
        icon="edit-3"
        label={t("incidentEditor.notes.write")}
        onPress={onWriteNote}
      />
      <Button
        label={t("common.save")}
        isBusy={isSaving}
        onPress={onSave}
        style={styles.saveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  badge: { position: "absolute", top: -2, right: -2, pointerEvents: "none" },
  saveButton: { flex: 1 },
});
