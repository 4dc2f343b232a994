import { buildCategoryIds } from "@/lib/categories/incidentCategoryIds";
import type { Repositories } from "@/types/repositories";

import type { EditorSnapshot } from "./editorSnapshot";
import { hasChangedValues, pickChangedValues } from "./formChanges";
import { toFormValues, type ValidIncidentFormValues } from "./incidentForm";

async function hasDraftMedia({ media }: Repositories, draftId: string): Promise<boolean> {
  return (await media.listMediaIds({ draftId })).length > 0;
}

/** Applies the form's changes to the stored incident, which a merge can change during the edit. */
async function rebaseValues(
  { incidents }: Repositories,
  { savedIncident, baselineValues }: EditorSnapshot,
  values: ValidIncidentFormValues,
): Promise<ValidIncidentFormValues> {
  const storedIncident = savedIncident && (await incidents.getIncident(savedIncident.id));
  if (storedIncident === null) {
    return values;
  }
  const changes = pickChangedValues(values, baselineValues);
  const severity = changes.severity ?? storedIncident.severity;
  return { ...toFormValues(storedIncident, []), ...changes, severity };
}

/** Saves the incident, its changed notes and its draft's media in one transaction. */
async function writeValues(
  repositories: Repositories,
  snapshot: EditorSnapshot,
  formValues: ValidIncidentFormValues,
): Promise<void> {
  const { incidentId, draftId, savedIncident, baselineValues } = snapshot;
  const isUnchanged =
    savedIncident !== null &&
    !hasChangedValues(formValues, baselineValues) &&
    !(await hasDraftMedia(repositories, draftId));
  if (isUnchanged) {
    // A revision without a change would conflict with another caregiver's edit in a merge.
    await repositories.drafts.deleteDraft(draftId);
    return;
  }
  const values = await rebaseValues(repositories, snapshot, formValues);
  const { individualId, start, durationMin, severity, noteBodies } = values;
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

/** Writes again when the form, which stays editable, has changed during the write. */
export async function saveIncidentForm(
  repositories: Repositories,
  snapshot: EditorSnapshot,
  getValues: () => ValidIncidentFormValues,
): Promise<void> {
  const values = getValues();
  await writeValues(repositories, snapshot, values);
  if (hasChangedValues(getValues(), values)) {
    const savedIncident = await repositories.incidents.getIncident(snapshot.incidentId);
    const savedSnapshot = { ...snapshot, savedIncident, baselineValues: values };
    await saveIncidentForm(repositories, savedSnapshot, getValues);
  }
}
