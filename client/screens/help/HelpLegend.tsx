import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { DayMarker } from "@/components/DayMarker";
import { IconBadge } from "@/components/IconBadge";
import { SeverityBadge } from "@/components/SeverityBadge";
import { CATEGORY_KIND_ICONS, CATEGORY_KINDS } from "@/constants/categoryKinds";
import { SEVERITIES } from "@/constants/severities";
import { SPACING } from "@/constants/theme";
import type { HelpPageId } from "@/types/help";

const DAY_EXAMPLES = [
  { key: "incidents", summary: { highestSeverity: 3 } },
  { key: "noIncidents", summary: { highestSeverity: null } },
  { key: "notLogged", summary: undefined },
] as const;

interface LegendEntry {
  symbol: ReactNode;
  term: string;
  definition: string;
}

function useLegendEntries(pageId: HelpPageId): LegendEntry[] {
  const { t } = useTranslation();
  switch (pageId) {
    case "severity":
      return SEVERITIES.map((severity) => ({
        symbol: <SeverityBadge severity={severity} />,
        term: t(`severity.names.level${severity}`),
        definition: t(`severity.descriptions.level${severity}`),
      }));
    case "categories":
      return CATEGORY_KINDS.map((kind) => ({
        symbol: <IconBadge name={CATEGORY_KIND_ICONS[kind]} />,
        term: t(`categoryKinds.${kind}.plural`),
        definition: t(`categoryKinds.${kind}.question`),
      }));
    case "records":
      return DAY_EXAMPLES.map(({ key, summary }) => ({
        symbol: <DayMarker summary={summary} size={32} />,
        term: t(`help.dayMarkers.${key}.term`),
        definition: t(`help.dayMarkers.${key}.definition`),
      }));
    default:
      return [];
  }
}

/** The app's own symbols with their meanings, on the pages that explain some. */
export function HelpLegend({ pageId }: { pageId: HelpPageId }): ReactNode {
  const entries = useLegendEntries(pageId);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card>
      {entries.map(({ symbol, term, definition }) => (
        <View key={term} accessible style={styles.entry}>
          {symbol}
          <View style={styles.text}>
            <AppText variant="subheading">{term}</AppText>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {definition}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
