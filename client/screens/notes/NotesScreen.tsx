import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ListSpinner } from "@/components/ListSpinner";
import { MessageView } from "@/components/MessageView";
import { QueryView } from "@/components/QueryView";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { toSearchTerm } from "@/lib/search/foldText";
import type { NoteFilter } from "@/types/repositories/notes";
import type { TabScreenProps } from "@/types/routes";

import { NoteList } from "./NoteList";
import { NoteToolbar } from "./NoteToolbar";

export function NotesScreen({ navigation }: TabScreenProps<"Notes">): ReactElement {
  const { t } = useTranslation();
  const { id: individualId } = useCurrentIndividual();
  const [searchText, setSearchText] = useState("");
  const [scope, setScope] = useState<NoteFilter["scope"]>();
  const searchTerm = useDeferredValue(toSearchTerm(searchText));
  const filter = { individualId, searchText: searchTerm, scope };
  const notesQuery = usePagedQuery(["notes", filter], async ({ notes }, page) => {
    const items = await notes.listNotes(filter, page);
    return items.map((item) => ({ ...item, searchTerm }));
  });
  const hasNotesQuery = useRepositoryQuery(["hasNotes", individualId], async ({ notes }) => {
    const firstPage = await notes.listNotes({ individualId }, { offset: 0, limit: 1 });
    return firstPage.length > 0;
  });

  function clearFilters(): void {
    setSearchText("");
    setScope(undefined);
  }

  function addNote(): void {
    clearFilters();
    navigation.navigate("NoteEditor", { individualId });
  }

  return (
    <QueryView query={hasNotesQuery}>
      {(hasNotes) =>
        hasNotes ? (
          <View style={styles.screen}>
            <NoteToolbar
              searchText={searchText}
              scope={scope}
              onChangeSearchText={setSearchText}
              onChangeScope={setScope}
              onAddNote={addNote}
            />
            <QueryView query={notesQuery}>
              {(notes) => (
                <NoteList
                  notes={notes}
                  searchTerm={searchTerm}
                  scope={scope}
                  onEndReached={notesQuery.loadNextPage}
                  onClearFilters={clearFilters}
                />
              )}
            </QueryView>
            {notesQuery.isPlaceholderData && <ListSpinner />}
          </View>
        ) : (
          <MessageView
            icon="file-text"
            title={t("notes.emptyTitle")}
            message={t("notes.emptyMessage")}
          >
            <Button icon="edit-3" label={t("notes.add")} onPress={addNote} />
          </MessageView>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
