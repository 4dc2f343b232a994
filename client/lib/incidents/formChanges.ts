import type { IncidentFormValues } from "./incidentForm";

type FieldName = keyof IncidentFormValues;

/** The order of a list of category IDs carries no meaning. */
function serializeField(value: IncidentFormValues[FieldName]): string {
  return JSON.stringify(Array.isArray(value) ? [...value].sort() : value);
}

/** The fields that differ from `baseline`. `noteBodies` holds only the changed notes. */
export function pickChangedValues(
  values: IncidentFormValues,
  baseline: IncidentFormValues,
): Partial<IncidentFormValues> {
  const { noteBodies, ...fields } = values;
  const changedFields = Object.entries(fields).filter(
    ([name, value]) => serializeField(value) !== serializeField(baseline[name as FieldName]),
  );
  const changedNotes = Object.entries(noteBodies).filter(
    ([noteId, body]) => body !== (baseline.noteBodies[noteId] ?? ""),
  );
  return {
    ...Object.fromEntries(changedFields),
    ...(changedNotes.length > 0 && { noteBodies: Object.fromEntries(changedNotes) }),
  };
}

export function hasChangedValues(
  values: IncidentFormValues,
  baseline: IncidentFormValues,
): boolean {
  return Object.keys(pickChangedValues(values, baseline)).length > 0;
}
