import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { PagedList } from "@/components/PagedList";
import { SPACING } from "@/constants/theme";
import type { NoteFilter } from "@/types/repositories/notes";

import { NoteRow, type NoteSearchResult } from "./NoteRow";

interface NoteListProps {
  notes: NoteSearchResult[];
  searchTerm: string;
  scope: NoteFilter["scope"];
  onEndReached: () => void;
  onClearFilters: () => void;
}

export function NoteList({
  notes,
  searchTerm,
  scope,
  onEndReached,
  onClearFilters,
}: NoteListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<NoteSearchResult>>(null);
  const emptyReason = searchTerm === "" && scope !== undefined ? scope : "search";

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchTerm, scope]);

  return (
    <PagedList
      ref={listRef}
      data={notes}
      renderItem={({ item }) => <NoteRow note={item} />}
      onEndReached={onEndReached}
      hasFloatingButton
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <View style={styles.noResults}>
          <MessageView
            isInline
            icon={emptyReason === "search" ? "search" : "file-text"}
            title={t(`notes.noResults.${emptyReason}.title`)}
            message={t(`notes.noResults.${emptyReason}.message`)}
          >
            <Button variant="tonal" label={t("notes.showAll")} onPress={onClearFilters} />
          </MessageView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  noResults: { paddingTop: SPACING.xxl },
});
