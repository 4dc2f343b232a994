import type { CategoryReference } from "@/types/statistics";

import type { ReportData } from "./types";

/** Every category that an incident of the report carries. */
export function listUsedCategories(data: ReportData): CategoryReference[] {
  return [...data.severityBreakdowns, ...data.durationBreakdowns].flatMap(({ rows }) =>
    rows.map(({ category }) => category),
  );
}

/** Every user-entered text that the report prints, except the individual's name. */
export function listUserTexts(data: ReportData): string[] {
  const interventions = data.interventionResults.flatMap(({ comparison }) => [
    comparison.intervention,
    ...comparison.overlappingInterventions,
  ]);
  return [
    ...Object.values(data.individual.severityDescriptions),
    ...[...listUsedCategories(data), ...interventions].map(({ label }) => label),
    ...data.regimens.flatMap(({ name, doses }) => [name, ...doses.map(({ amount }) => amount)]),
    ...data.notes.map(({ body }) => body),
  ];
}
