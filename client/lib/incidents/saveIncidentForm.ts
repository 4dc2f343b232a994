import { buildCategoryIds } from "@/lib/categories/incidentCategoryIds";
import type { Repositories } from "@/types/repositories";

import type { EditorSnapshot } from "./editorSnapshot";
import { hasChangedValues, pickChangedValues } from "./formChanges";
import type { ValidIncidentFormValues } from "./incidentForm";

async function hasDraftMedia({ media }: Repositories, draftId: string): Promise<boolean> {
  return (await media.listMediaIds({ draftId })).length > 0;
}

/** Saves the incident, its changed notes and its draft's media in one transaction. */
export async function saveIncidentForm(
  repositories: Repositories,
  { incidentId, draftId, savedIncident, baselineValues }: EditorSnapshot,
  values: ValidIncidentFormValues,
): Promise<void> {
  const isUnchanged =
    savedIncident !== null &&
    !hasChangedValues(values, baselineValues) &&
    !(await hasDraftMedia(repositories, draftId));
  if (isUnchanged) {
    // A revision without a change would conflict with another caregiver's edit in a merge.
    await repositories.drafts.deleteDraft(draftId);
    return;
  }
  const { individualId, start, durationMin, severity } = values;
  const { noteBodies = {} } = pickChangedValues(values, baselineValues);
  await repositories.incidents.saveIncident(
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
