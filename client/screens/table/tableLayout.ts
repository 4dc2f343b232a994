import { StyleSheet, useWindowDimensions } from "react-native";

import { SPACING } from "@/constants/theme";
import type { IncidentSortColumn } from "@/types/incidentQuery";

export const TABLE_COLUMNS: IncidentSortColumn[] = [
  "date",
  "severity",
  "location",
  "precipitators",
  "duration",
];

export const DIRECTION_ICONS = { ascending: "arrow-up", descending: "arrow-down" } as const;

/** The narrowest window in which five columns fit the default labels at font scale 1. */
const MIN_COLUMN_LAYOUT_WIDTH = 360;

/** True when the columns do not fit, so each row stacks its values on several lines. */
export function useIsTableStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_COLUMN_LAYOUT_WIDTH;
}

export const columnStyles = StyleSheet.create({
  date: { width: "21%", paddingLeft: SPACING.sm, paddingRight: 2 },
  severity: { width: "12.5%" },
  location: { width: "27%", paddingRight: SPACING.sm },
  precipitators: { width: "27%" },
  duration: { width: "12.5%", paddingRight: SPACING.sm },
});
