// Every foreign key leads an index, so no cascade scans a table.
export const INITIAL_INDEXES = `
CREATE INDEX incidents_by_start ON incidents (individual_id, start_at, id);

-- Covers aggregates by day, severity, weekday, hour and duration.
CREATE INDEX incidents_by_date
  ON incidents (individual_id, local_date, severity, local_weekday, local_hour, duration_min);

-- These three cover counts by category and severity, already in GROUP BY order.
CREATE INDEX incidents_by_location ON incidents (location_id, individual_id, severity, local_date);
CREATE INDEX incidents_by_resolution
  ON incidents (resolution_id, individual_id, severity, local_date);
CREATE INDEX incident_categories_by_category
  ON incident_categories (category_id, individual_id, severity, local_date);

-- Holds the candidates of the isMissingDetails filter.
CREATE INDEX incidents_without_details ON incidents (individual_id, start_at, id, local_date)
  WHERE coalesce(location_id, resolution_id) IS NULL;

CREATE INDEX notes_by_individual ON notes (individual_id, created_at, id);
CREATE INDEX notes_by_incident ON notes (incident_id) WHERE incident_id IS NOT NULL;
CREATE INDEX media_by_individual ON media (individual_id, captured_at, id);
CREATE INDEX media_by_incident ON media (incident_id, type) WHERE incident_id IS NOT NULL;
CREATE INDEX media_by_draft ON media (draft_id) WHERE draft_id IS NOT NULL;
CREATE INDEX media_pending_compression ON media (captured_at, id) WHERE is_compression_pending = 1;
CREATE INDEX media_by_file ON media (file_uri);
CREATE INDEX media_by_thumbnail ON media (thumb_uri);
CREATE INDEX interventions_by_individual ON interventions (individual_id, date);
CREATE INDEX drafts_by_individual ON drafts (individual_id);
CREATE INDEX tombstones_by_individual ON tombstones (individual_id);
CREATE INDEX aliases_by_individual ON aliases (individual_id);
CREATE INDEX aliases_by_category ON aliases (category_id);
`;
