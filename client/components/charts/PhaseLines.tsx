import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useTheme } from "@/contexts/ThemeContext";
import { listPhaseMarkers } from "@/lib/statistics/chartLayout";
import type { PhaseLine } from "@/lib/statistics/trend";

import { AppText } from "../AppText";
import { CHART_TEXT_HEIGHT, ChartText } from "./ChartText";
import { CollapsibleList } from "./CollapsibleList";
import { useChartMetrics } from "./useChartMetrics";

const LABEL_GAP = 6;

interface PhaseLinesProps {
  phaseLines: PhaseLine[];
  plotWidth: number;
}

function PhaseBadge({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { backgroundColor: colors.background, borderColor: colors.outline }]}
    >
      <ChartText weight="semibold" color="onSurface">
        {text}
      </ChartText>
    </View>
  );
}

function PhaseLabels({ phaseLines, plotWidth }: PhaseLinesProps): ReactElement | ReactElement[] {
  const formatter = useFormatter();
  const { digitWidth } = useChartMetrics();
  const [firstLine] = phaseLines;
  if (firstLine && phaseLines.length === 1) {
    const { label, date } = firstLine.intervention;
    const offset = firstLine.position * plotWidth;
    const isBeforeLine = firstLine.position > 0.5;
    const bounds = isBeforeLine
      ? { left: 0, width: offset - LABEL_GAP }
      : { left: offset + LABEL_GAP, right: 0 };
    return (
      <ChartText
        weight="semibold"
        align={isBeforeLine ? "right" : undefined}
        accessibilityHint={formatter.formatShortDate(date)}
        style={[styles.label, bounds]}
      >
        {label}
      </ChartText>
    );
  }
  // The widest badge is a range of two numbers.
  const width = (2 * String(phaseLines.length).length + 1) * digitWidth + SPACING.md;
  return listPhaseMarkers(phaseLines, width / plotWidth).map(({ text, position }) => (
    <View key={text} style={[styles.label, { width, left: position * plotWidth - width / 2 }]}>
      <PhaseBadge text={text} />
    </View>
  ));
}

/** One line is labelled directly; several are numbered. Extends `CHART_TEXT_HEIGHT` above the chart. */
export function PhaseLines({ phaseLines, plotWidth }: PhaseLinesProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden={phaseLines.length > 1} style={[styles.layer, { width: plotWidth }]}>
      {phaseLines.map(({ intervention, position }) => (
        <View
          key={intervention.id}
          style={[styles.line, { left: position * plotWidth, backgroundColor: colors.outline }]}
        />
      ))}
      <PhaseLabels phaseLines={phaseLines} plotWidth={plotWidth} />
    </View>
  );
}

/** The key to numbered phase lines. */
export function PhaseLegend({ phaseLines }: Pick<PhaseLinesProps, "phaseLines">): ReactElement {
  const formatter = useFormatter();
  return (
    <CollapsibleList gap={LABEL_GAP}>
      {phaseLines.map(({ intervention: { id, label, date } }, index) => (
        <View key={id} accessible style={styles.legendRow}>
          <PhaseBadge text={String(index + 1)} />
          <AppText variant="caption" color="onSurfaceVariant">
            {`${formatter.formatShortDate(date)} · ${label}`}
          </AppText>
        </View>
      ))}
    </CollapsibleList>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: -CHART_TEXT_HEIGHT, bottom: 0 },
  line: { position: "absolute", top: 2, bottom: 0, width: 1, marginLeft: -0.5 },
  label: { position: "absolute", alignItems: "center" },
  badge: {
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.segment / 2,
  },
  legendRow: { flexDirection: "row", alignItems: "center", gap: LABEL_GAP },
});
