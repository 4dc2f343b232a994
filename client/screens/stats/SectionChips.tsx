import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { SPACING } from "@/constants/theme";

import { SECTIONS, type StatsSection } from "./listCards";

interface SectionChipsProps {
  selectedSection: StatsSection;
  onSelect: (section: StatsSection) => void;
}

export function SectionChips({ selectedSection, onSelect }: SectionChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="radiogroup"
      aria-label={t("stats.jumpTo")}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {SECTIONS.map((section) => (
        <Chip
          key={section}
          role="radio"
          label={t(`stats.sectionNames.${section}`)}
          isSelected={section === selectedSection}
          onPress={() => onSelect(section)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
});
