// Page one fits because each of its rows has a fixed height and these limits bound the row counts.
export const MAX_SUMMARY_CATEGORY_COUNT = 5;
export const MAX_SUMMARY_INTERVENTION_COUNT = 2;

const MIN_SUMMARY_REGIMEN_COUNT = 4;
const REGIMEN_ROWS_PER_INTERVENTION = 2;

/** Regimens take the space of absent interventions. */
export function getMaxSummaryRegimenCount(interventionCount: number): number {
  const unusedCount = Math.max(0, MAX_SUMMARY_INTERVENTION_COUNT - interventionCount);
  return MIN_SUMMARY_REGIMEN_COUNT + unusedCount * REGIMEN_ROWS_PER_INTERVENTION;
}
