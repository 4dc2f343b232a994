import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Illustration } from "@/components/Illustration";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { HELP_PAGE_ICONS, HELP_PAGE_IDS } from "@/constants/helpPages";
import { SPACING } from "@/constants/theme";
import type { StackScreenProps } from "@/types/routes";

import { HelpLegend } from "./HelpLegend";
import { HelpSectionView } from "./HelpSectionView";
import { useHelpPages } from "./useHelpPages";

export function HelpPageScreen({ navigation, route }: StackScreenProps<"HelpPage">): ReactElement {
  const { t } = useTranslation();
  const { pageId, sectionIndex } = route.params;
  const pages = useHelpPages();
  const { title, summary, sections } = pages[pageId];
  const nextPageId = HELP_PAGE_IDS[HELP_PAGE_IDS.indexOf(pageId) + 1];
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSection({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: layout.y - SPACING.md, animated: false });
  }

  return (
    <Screen title={t("help.title")}>
      <ScrollContent ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Illustration icon={HELP_PAGE_ICONS[pageId]} size={96} />
          <AppText role="heading" variant="headline" align="center" style={styles.title}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" align="center">
            {summary}
          </AppText>
        </View>
        <HelpLegend pageId={pageId} />
        {sections.map((section, index) => (
          <HelpSectionView
            key={index}
            section={section}
            isHighlighted={index === sectionIndex}
            // The first section explains the legend above it, so it opens at the top of the page.
            onLayout={index > 0 && index === sectionIndex ? scrollToSection : undefined}
          />
        ))}
        {nextPageId && (
          <ListRow
            icon={HELP_PAGE_ICONS[nextPageId]}
            title={pages[nextPageId].title}
            subtitle={t("help.nextPage")}
            hasChevron
            onPress={() => navigation.replace("HelpPage", { pageId: nextPageId })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
  header: { alignItems: "center", gap: SPACING.xs },
  title: { marginTop: SPACING.sm },
});
