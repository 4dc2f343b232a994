import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import type { DaySummary } from "@/types/incidentQuery";

import { Icon } from "./Icon";
import { SeverityBadge } from "./SeverityBadge";

interface DayMarkerProps {
  /** Undefined for a day that is not logged. */
  summary: Pick<DaySummary, "highestSeverity"> | undefined;
  size: number;
}

/** The highest severity, a check mark for a logged day without incidents, or a dashed ring. */
export function DayMarker({ summary, size }: DayMarkerProps): ReactElement {
  const { colors } = useTheme();
  if (summary?.highestSeverity) {
    return <SeverityBadge severity={summary.highestSeverity} size={size} />;
  }
  return (
    <View
      style={[
        styles.circle,
        !summary && styles.ring,
        { width: size, height: size, borderColor: colors.outline },
      ]}
    >
      {summary && <Icon name="check" size={Math.round(size * 0.75)} color="success" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  ring: { borderWidth: 1, borderStyle: "dashed" },
});
