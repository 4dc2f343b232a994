// Limits are literals because a migration must not change when a constant does.
export const INITIAL_TABLES = `
CREATE TABLE individuals (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  photo_uri TEXT,
  contact_id TEXT,
  birth_date TEXT CHECK (birth_date IS date(birth_date)),
  severity_descriptions TEXT NOT NULL CHECK (json_type(severity_descriptions) = 'object'),
  created_at INTEGER NOT NULL,
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array')
) STRICT;

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (
    kind IN ('behaviour', 'precipitator', 'location', 'response', 'mitigator', 'resolution')
  ),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 40 AND instr(label, ';') = 0),
  -- Computed by normalizeLabel, because COLLATE NOCASE folds only ASCII.
  normalized_label TEXT NOT NULL,
  icon TEXT NOT NULL,
  sort_order INTEGER NOT NULL CHECK (sort_order >= 0),
  is_archived INTEGER NOT NULL CHECK (is_archived IN (0, 1)),
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array'),
  UNIQUE (kind, normalized_label)
) STRICT, WITHOUT ROWID;

CREATE TABLE incidents (
  id TEXT PRIMARY KEY,
  individual_id TEXT NOT NULL REFERENCES individuals ON DELETE CASCADE,
  start_at INTEGER NOT NULL,
  utc_offset_min INTEGER NOT NULL CHECK (utc_offset_min BETWEEN -1080 AND 1080),
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  -- 0 is Sunday.
  local_weekday INTEGER NOT NULL CHECK (local_weekday BETWEEN 0 AND 6),
  -- NULL when the time is unknown.
  local_hour INTEGER CHECK (local_hour BETWEEN 0 AND 23),
  duration_min INTEGER CHECK (duration_min BETWEEN 0 AND 600),
  severity INTEGER NOT NULL CHECK (severity BETWEEN 1 AND 5),
  location_id TEXT REFERENCES categories,
  resolution_id TEXT REFERENCES categories,
  received_from TEXT,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array')
) STRICT;

-- Multi-select categories. The last three columns are copies from the incident, rewritten on each
-- upsert, so that counts per category need no join.
CREATE TABLE incident_categories (
  incident_id TEXT NOT NULL REFERENCES incidents ON DELETE CASCADE,
  category_id TEXT NOT NULL REFERENCES categories,
  individual_id TEXT NOT NULL,
  severity INTEGER NOT NULL,
  local_date TEXT NOT NULL,
  PRIMARY KEY (incident_id, category_id)
) STRICT, WITHOUT ROWID;

-- Identifies the CSV row of an imported incident, even after the incident is edited.
CREATE TABLE import_fingerprints (
  incident_id TEXT PRIMARY KEY REFERENCES incidents ON DELETE CASCADE,
  fingerprint TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE daily_logs (
  id TEXT PRIMARY KEY,
  individual_id TEXT NOT NULL REFERENCES individuals ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  gluten TEXT NOT NULL CHECK (gluten IN ('none', 'some', 'high', 'unknown')),
  casein TEXT NOT NULL CHECK (casein IN ('none', 'some', 'high', 'unknown')),
  sleep TEXT NOT NULL CHECK (sleep IN ('poor', 'ok', 'good', 'unknown')),
  updated_at INTEGER NOT NULL,
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array'),
  UNIQUE (individual_id, date)
) STRICT;

CREATE TABLE medication_doses (
  daily_log_id TEXT NOT NULL REFERENCES daily_logs ON DELETE CASCADE,
  sort_order INTEGER NOT NULL CHECK (sort_order >= 0),
  id TEXT NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  dose TEXT NOT NULL CHECK (length(dose) <= 30),
  time TEXT CHECK (time GLOB '[0-2][0-9]:[0-5][0-9]' AND time < '24:00'),
  revision_id TEXT NOT NULL,
  PRIMARY KEY (daily_log_id, sort_order)
) STRICT, WITHOUT ROWID;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  individual_id TEXT NOT NULL REFERENCES individuals ON DELETE CASCADE,
  incident_id TEXT REFERENCES incidents ON DELETE CASCADE,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array'),
  -- Last, so that reading another column loads no overflow page.
  body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 50000)
) STRICT;

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  individual_id TEXT NOT NULL REFERENCES individuals ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('incident', 'note')),
  record_id TEXT,
  updated_at INTEGER NOT NULL,
  form_values TEXT NOT NULL CHECK (json_valid(form_values))
) STRICT;

CREATE TABLE media (
  id TEXT PRIMARY KEY,
  individual_id TEXT NOT NULL REFERENCES individuals ON DELETE CASCADE,
  incident_id TEXT REFERENCES incidents ON DELETE CASCADE,
  draft_id TEXT REFERENCES drafts ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('photo', 'video')),
  file_uri TEXT NOT NULL,
  thumb_uri TEXT,
  duration_sec REAL CHECK (duration_sec >= 0),
  captured_at INTEGER NOT NULL,
  size_bytes INTEGER NOT NULL CHECK (size_bytes >= 0),
  is_compression_pending INTEGER NOT NULL CHECK (is_compression_pending IN (0, 1)),
  compression_attempt_count INTEGER NOT NULL DEFAULT 0,
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array'),
  CHECK (incident_id IS NULL OR draft_id IS NULL)
) STRICT;

CREATE TABLE interventions (
  id TEXT PRIMARY KEY,
  individual_id TEXT NOT NULL REFERENCES individuals ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  kind TEXT NOT NULL CHECK (kind IN ('medication', 'supportPlan', 'diet', 'school', 'other')),
  label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 60),
  revision_ids TEXT NOT NULL CHECK (json_type(revision_ids) = 'array')
) STRICT;

CREATE TABLE timers (
  individual_id TEXT PRIMARY KEY REFERENCES individuals ON DELETE CASCADE,
  start_at INTEGER NOT NULL,
  utc_offset_min INTEGER NOT NULL CHECK (utc_offset_min BETWEEN -1080 AND 1080)
) STRICT;

-- IDs of deleted records. individual_id is NULL for a category.
CREATE TABLE tombstones (
  id TEXT PRIMARY KEY,
  individual_id TEXT REFERENCES individuals ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

-- The ID that another device uses for a local individual or category.
CREATE TABLE aliases (
  id TEXT PRIMARY KEY,
  individual_id TEXT REFERENCES individuals ON DELETE CASCADE,
  category_id TEXT REFERENCES categories ON DELETE CASCADE,
  CHECK ((individual_id IS NULL) <> (category_id IS NULL))
) STRICT, WITHOUT ROWID;

CREATE TABLE file_deletions (id INTEGER PRIMARY KEY, path TEXT NOT NULL UNIQUE) STRICT;

-- Not empty while the file may still contain text of a deleted individual.
CREATE TABLE purge_requests (id INTEGER PRIMARY KEY) STRICT;
`;
