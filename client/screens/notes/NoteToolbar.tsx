import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SearchField } from "@/components/SearchField";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { ToolbarButton } from "@/components/ToolbarButton";
import { SPACING } from "@/constants/theme";
import type { NoteFilter } from "@/types/repositories/notes";

const SCOPES = ["all", "general", "incident"] as const;

interface NoteToolbarProps {
  searchText: string;
  scope: NoteFilter["scope"];
  onChangeSearchText: (searchText: string) => void;
  onChangeScope: (scope: NoteFilter["scope"]) => void;
  onAddNote: () => void;
}

export function NoteToolbar({
  searchText,
  scope,
  onChangeSearchText,
  onChangeScope,
  onAddNote,
}: NoteToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={t("notes.search")}
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        </View>
        <ToolbarButton
          icon="edit-3"
          label={t("notes.add")}
          onPress={onAddNote}
          style={styles.addButton}
        />
      </View>
      <SegmentedPicker
        label={t("notes.scopeLabel")}
        segments={SCOPES.map((value) => ({ value, label: t(`notes.scopes.${value}`) }))}
        value={scope ?? "all"}
        onSelect={(value) => onChangeScope(value === "all" ? undefined : value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  row: { flexDirection: "row", flexWrap: "wrap-reverse", gap: SPACING.sm },
  // The search field takes the spare width; the button grows only once it has wrapped.
  search: { flexGrow: 100, flexBasis: 176 },
  addButton: { flexGrow: 1 },
});
