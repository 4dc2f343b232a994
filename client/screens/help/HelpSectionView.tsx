import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { CharacterBadge } from "@/components/CharacterBadge";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { splitByLabels } from "@/lib/help/splitByLabels";
import type { HelpSection } from "@/types/help";

interface HelpSectionViewProps extends Pick<ViewProps, "onLayout"> {
  section: HelpSection;
  /** Marks the section that a search result opened. */
  isHighlighted: boolean;
}

function HelpParagraph({ markedText }: { markedText: string }): ReactElement {
  return (
    <AppText>
      {splitByLabels(markedText).map(({ text, isLabel }, index) =>
        isLabel ? (
          <AppText key={index} weight="semibold">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

export function HelpSectionView({
  section,
  isHighlighted,
  onLayout,
}: HelpSectionViewProps): ReactElement {
  const { colors } = useTheme();
  const badgeColors = { fill: colors.primary, text: colors.onPrimary };
  return (
    <View onLayout={onLayout} style={styles.section}>
      <AppText
        role="heading"
        variant="heading"
        color="primary"
        style={isHighlighted && [styles.highlight, { backgroundColor: colors.primaryContainer }]}
      >
        {section.heading}
      </AppText>
      {section.steps && (
        <Card>
          {section.steps.map((step, index) => (
            <View key={index} style={styles.step}>
              <CharacterBadge character={String(index + 1)} size={24} colors={badgeColors} />
              <HelpParagraph markedText={step} />
            </View>
          ))}
        </Card>
      )}
      {section.paragraphs?.map((paragraph, index) => (
        <HelpParagraph key={index} markedText={paragraph} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  highlight: {
    alignSelf: "flex-start",
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.segment,
  },
  step: { flexDirection: "row", gap: SPACING.md },
});
