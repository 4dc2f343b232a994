/** Arguments of `json_object` that build an `IncidentStart` from a row of `incidents`. */
export const INCIDENT_START_JSON_FIELDS = `
  'startAt', start_at,
  'utcOffsetMin', utc_offset_min,
  'isTimeKnown', json(iif(local_hour IS NULL, 'false', 'true'))`;

/** Conditions on a row of `notes` or `media`. */
export const SCOPE_CONDITIONS = {
  all: "true",
  general: "incident_id IS NULL",
  incident: "incident_id IS NOT NULL",
} as const;
