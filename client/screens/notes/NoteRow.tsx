import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { HighlightedText } from "@/components/HighlightedText";
import { IconBadge } from "@/components/IconBadge";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { formatExcerpt } from "@/lib/notes/formatExcerpt";
import type { NoteListItem } from "@/types/repositories/notes";

const BADGE_SIZE = 28;

export interface NoteSearchResult extends NoteListItem {
  /** The term that found the note, so that typing re-renders no row until its results load. */
  searchTerm: string;
}

export function NoteRow({ note }: { note: NoteSearchResult }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSeverity, formatStart } = useFormatter();
  const navigation = useNavigation();
  const { id: noteId, individualId, incident } = note;
  const kindLabel = t(incident ? "notes.kinds.incident" : "notes.kinds.general");
  const dateLabel = formatStart(incident ?? createStartFromInstant(note.createdAt));
  const severityLabel = incident && formatSeverity(incident.severity);
  const excerpt = formatExcerpt(note);
  return (
    <Touchable
      aria-label={[kindLabel, dateLabel, severityLabel, excerpt].filter(Boolean).join(", ")}
      feedback="dim"
      onPress={() => navigation.navigate("NoteEditor", { individualId, noteId })}
      style={[styles.row, { borderColor: colors.divider }]}
    >
      <View style={styles.header}>
        {incident ? (
          <SeverityBadge severity={incident.severity} size={BADGE_SIZE} />
        ) : (
          <IconBadge name="file-text" size={BADGE_SIZE} />
        )}
        <View style={styles.labels}>
          <AppText variant="label">{kindLabel}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {dateLabel}
          </AppText>
        </View>
      </View>
      <HighlightedText
        variant="bodySmall"
        numberOfLines={3}
        text={excerpt}
        searchTerms={[note.searchTerm]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: 14,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 10 },
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
