import type { PaperSize } from "@/types/settings";

import type { ReportContext } from "./types";

// Heights are CSS pixels. Rows on page one never wrap, so the stylesheet fixes their heights.
const REGIMEN_HEIGHT = 26;
const INTERVENTION_HEIGHT = 49;
const MIN_PLOT_HEIGHT = 56;
const MAX_PLOT_HEIGHT = 190;
/** What the other content of page one, at its tallest, leaves for the plot and those rows. */
const SHARED_HEIGHTS: Record<PaperSize, number> = { A4: 322, Letter: 260 };

/** Interventions take no space from this many regimens. */
const RESERVED_REGIMEN_COUNT = 4;

interface SummaryLayout {
  plotHeight: number;
  regimenCount: number;
  interventionCount: number;
}

/** An empty list takes one row for its message. */
function countFittingRows(itemCount: number, rowHeight: number, availableHeight: number): number {
  return Math.max(1, Math.min(itemCount, Math.floor(availableHeight / rowHeight)));
}

/** Divides the variable height of page one, so that it always fits one sheet. */
export function planSummaryLayout(context: ReportContext): SummaryLayout {
  const { paperSize, regimens, interventionResults } = context;
  let freeHeight = SHARED_HEIGHTS[paperSize] - MIN_PLOT_HEIGHT;
  const interventionCount = countFittingRows(
    interventionResults.length,
    INTERVENTION_HEIGHT,
    freeHeight - Math.min(regimens.length || 1, RESERVED_REGIMEN_COUNT) * REGIMEN_HEIGHT,
  );
  freeHeight -= interventionCount * INTERVENTION_HEIGHT;
  const regimenCount = countFittingRows(regimens.length, REGIMEN_HEIGHT, freeHeight);
  freeHeight -= regimenCount * REGIMEN_HEIGHT;
  const plotHeight = Math.min(MIN_PLOT_HEIGHT + freeHeight, MAX_PLOT_HEIGHT);
  return { plotHeight, regimenCount, interventionCount };
}
