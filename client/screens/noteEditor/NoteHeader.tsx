import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconBadge } from "@/components/IconBadge";
import { ListRow } from "@/components/ListRow";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import type { NoteEditorData } from "@/lib/notes/readNoteEditorData";

/** Marks the note as general, or links to its incident. */
export function NoteHeader({ editorData }: { editorData: NoteEditorData }): ReactElement {
  const { t } = useTranslation();
  const { formatSeverity, formatStart } = useFormatter();
  const navigation = useNavigation();
  const { individualId, savedNote, incident } = editorData;

  if (incident) {
    const title = t("common.openIncident");
    const subtitle = formatStart(incident);
    // The incident editor can change or delete this note, so this screen must not stay beneath it.
    const action = StackActions.replace("IncidentEditor", {
      individualId,
      incidentId: incident.id,
    });
    return (
      <ListRow
        aria-label={[title, subtitle, formatSeverity(incident.severity)].join(", ")}
        title={title}
        subtitle={subtitle}
        leading={<SeverityBadge severity={incident.severity} />}
        hasChevron
        onPress={() => navigation.dispatch(action)}
      />
    );
  }
  return (
    <View style={styles.row}>
      <IconBadge name="file-text" size={28} />
      <AppText variant="label" style={styles.kind}>
        {t("notes.kinds.general")}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" align="right">
        {savedNote ? formatStart(createStartFromInstant(savedNote.createdAt)) : t("common.today")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: SPACING.xs },
  kind: { flexGrow: 1 },
});
