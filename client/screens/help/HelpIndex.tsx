import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { HELP_GROUPS, HELP_PAGE_ICONS } from "@/constants/helpPages";
import { SPACING } from "@/constants/theme";

import { useHelpPages } from "./useHelpPages";

export function HelpIndex(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pages = useHelpPages();
  return (
    <>
      <Notice icon="heart" message={t("help.disclaimer")} />
      {HELP_GROUPS.map(({ id, pageIds }) => (
        <View key={id} style={styles.group}>
          <AppText role="heading" variant="heading">
            {t(`help.groups.${id}`)}
          </AppText>
          {pageIds.map((pageId) => (
            <ListRow
              key={pageId}
              icon={HELP_PAGE_ICONS[pageId]}
              title={pages[pageId].title}
              subtitle={pages[pageId].summary}
              hasChevron
              onPress={() => navigation.navigate("HelpPage", { pageId })}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.sm },
});
