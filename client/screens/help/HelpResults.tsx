import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { HighlightedText } from "@/components/HighlightedText";
import { IconBadge } from "@/components/IconBadge";
import { MessageView } from "@/components/MessageView";
import { Touchable } from "@/components/Touchable";
import { HELP_PAGE_ICONS } from "@/constants/helpPages";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { searchHelp } from "@/lib/help/searchHelp";

import { useHelpPages } from "./useHelpPages";

const MAX_RESULT_COUNT = 12;

interface HelpResultsProps {
  searchTerms: string[];
  onClearSearch: () => void;
}

export function HelpResults({ searchTerms, onClearSearch }: HelpResultsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const results = searchHelp(useHelpPages(), searchTerms).slice(0, MAX_RESULT_COUNT);

  if (results.length === 0) {
    return (
      <View style={styles.noResults}>
        <MessageView
          isInline
          icon="search"
          title={t("help.noResultsTitle")}
          message={t("help.noResultsMessage")}
        >
          <Button variant="tonal" label={t("help.showAll")} onPress={onClearSearch} />
        </MessageView>
      </View>
    );
  }
  return (
    <View style={styles.list}>
      {results.map(({ pageId, sectionIndex, pageTitle, heading, excerpt }) => (
        <Touchable
          key={`${pageId}-${sectionIndex}`}
          aria-label={`${heading}, ${pageTitle}, ${excerpt}`}
          feedback="dim"
          onPress={() => navigation.navigate("HelpPage", { pageId, sectionIndex })}
          style={[styles.row, { borderColor: colors.divider }]}
        >
          <IconBadge name={HELP_PAGE_ICONS[pageId]} />
          <View style={styles.text}>
            <AppText variant="caption" color="onSurfaceVariant">
              {pageTitle}
            </AppText>
            <HighlightedText variant="subheading" text={heading} searchTerms={searchTerms} />
            <HighlightedText variant="bodySmall" text={excerpt} searchTerms={searchTerms} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  noResults: { paddingTop: SPACING.xxl },
  list: { gap: SPACING.sm },
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.row,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2 },
});
