import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { Notice } from "@/components/Notice";
import { PagedList } from "@/components/PagedList";
import { QueryView } from "@/components/QueryView";
import { SearchField } from "@/components/SearchField";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { storeContactPhoto } from "@/lib/individuals/storeContactPhoto";
import type { StackScreenProps } from "@/types/routes";

import { ContactRow } from "./ContactRow";
import { ManualEntryButton } from "./ManualEntryButton";

function LimitedAccessNotice(): ReactElement {
  const { t } = useTranslation();
  const accessMutation = useServiceMutation(({ adapters }) =>
    adapters.contacts.presentAccessPicker(),
  );
  return (
    <Notice title={t("contacts.limitedTitle")} message={t("contacts.limitedMessage")}>
      <Button
        isCompact
        variant="tonal"
        label={t("contacts.chooseMore")}
        onPress={accessMutation.mutateIfIdle}
      />
    </Notice>
  );
}

export function ContactList({ isAccessLimited }: { isAccessLimited: boolean }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useAdapters();
  const navigation = useNavigation<StackScreenProps<"ContactImport">["navigation"]>();
  const [inputText, setInputText] = useState("");
  const searchText = useDeferredValue(inputText.trim());
  const contactsQuery = usePagedQuery(["contacts", searchText], (_, page) =>
    contacts.listContacts(searchText, page),
  );
  const selectMutation = useServiceMutation(storeContactPhoto, {
    onSuccess: (photoUri, { id, name }) =>
      navigation.replace("IndividualEditor", { contact: { id, name, photoUri } }),
  });

  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t("contacts.search")} value={inputText} onChangeText={setInputText} />
        {isAccessLimited && <LimitedAccessNotice />}
      </View>
      <QueryView query={contactsQuery}>
        {(deviceContacts) => (
          <PagedList
            key={searchText}
            data={deviceContacts}
            renderItem={({ item }) => (
              <ContactRow contact={item} onSelect={selectMutation.mutateIfIdle} />
            )}
            onEndReached={contactsQuery.loadNextPage}
            ListEmptyComponent={
              <View style={styles.noResults}>
                <MessageView
                  isInline
                  icon={searchText ? "search" : "book"}
                  title={t(searchText ? "contacts.noResultsTitle" : "contacts.emptyTitle")}
                  message={t(searchText ? "contacts.noResultsMessage" : "contacts.emptyMessage")}
                >
                  <ManualEntryButton />
                </MessageView>
              </View>
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  noResults: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxl },
});
