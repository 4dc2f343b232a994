import { buildCategoryIds } from "@/lib/categories/incidentCategoryIds";
import type { Incident } from "@/types/entities";
import type { Repositories } from "@/types/repositories";

import type { EditorSnapshot } from "./editorSnapshot";
import { pickChangedValues } from "./formChanges";
import type { ValidIncidentFormValues } from "./incidentForm";

/** Saves the incident, its changed notes and its draft's media in one transaction. */
export function saveIncidentForm(
  { incidents }: Repositories,
  { incidentId, draftId, baselineValues }: EditorSnapshot,
  values: ValidIncidentFormValues,
): Promise<Incident> {
  const { individualId, start, durationMin, severity } = values;
  const { noteBodies = {} } = pickChangedValues(values, baselineValues);
  return incidents.saveIncident(
    {
      id: incidentId,
      individualId,
      ...start,
      durationMin,
      severity,
      ...buildCategoryIds((kind) => values[`${kind}Ids`]),
    },
    { draftId, notes: Object.entries(noteBodies).map(([id, body]) => ({ id, body })) },
  );
}
