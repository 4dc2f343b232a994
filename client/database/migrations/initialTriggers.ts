// A cascade runs after its parent row is deleted, so deleting an individual writes no tombstone.
const HAS_INDIVIDUAL = "EXISTS (SELECT 1 FROM individuals WHERE id = OLD.individual_id)";

function buildTombstoneTriggers(
  tableName: string,
  {
    condition = HAS_INDIVIDUAL,
    individualId = "OLD.individual_id",
  }: { condition?: string; individualId?: string } = {},
): string {
  return `
CREATE TRIGGER ${tableName}_insert_tombstone AFTER DELETE ON ${tableName} WHEN ${condition} BEGIN
  INSERT INTO tombstones (id, individual_id) VALUES (OLD.id, ${individualId})
  ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER ${tableName}_delete_tombstone AFTER INSERT ON ${tableName} BEGIN
  DELETE FROM tombstones WHERE id = NEW.id;
END;`;
}

/** A path is dequeued when a row references it and enqueued when the last reference is removed. */
function buildFileTriggers(tableName: string, column: string): string {
  const dequeueNewPath = `DELETE FROM file_deletions WHERE path = NEW.${column};`;
  const enqueueOldPath = `
  INSERT INTO file_deletions (path) SELECT OLD.${column}
  WHERE OLD.${column} IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM media WHERE file_uri = OLD.${column} OR thumb_uri = OLD.${column})
    AND NOT EXISTS (SELECT 1 FROM individuals WHERE photo_uri = OLD.${column})
  ON CONFLICT DO NOTHING;`;
  return `
CREATE TRIGGER ${tableName}_dequeue_${column} AFTER INSERT ON ${tableName}
BEGIN ${dequeueNewPath} END;
CREATE TRIGGER ${tableName}_replace_${column} AFTER UPDATE OF ${column} ON ${tableName}
BEGIN ${enqueueOldPath} ${dequeueNewPath} END;
CREATE TRIGGER ${tableName}_enqueue_${column} AFTER DELETE ON ${tableName}
BEGIN ${enqueueOldPath} END;`;
}

// Another device can store the same daily log under a different ID, but with the same revision IDs.
const DAILY_LOG_REVISION_TRIGGER = `
CREATE TRIGGER daily_logs_insert_revision_tombstones AFTER DELETE ON daily_logs
WHEN ${HAS_INDIVIDUAL} BEGIN
  INSERT INTO tombstones (id, individual_id)
  SELECT value, OLD.individual_id FROM json_each(OLD.revision_ids) WHERE true
  ON CONFLICT DO NOTHING;
END;`;

const CASCADE_TRIGGERS = `
CREATE TRIGGER incidents_move_children AFTER UPDATE OF individual_id ON incidents
WHEN NEW.individual_id <> OLD.individual_id BEGIN
  UPDATE notes SET individual_id = NEW.individual_id WHERE incident_id = NEW.id;
  UPDATE media SET individual_id = NEW.individual_id WHERE incident_id = NEW.id;
  UPDATE drafts SET individual_id = NEW.individual_id
  WHERE record_id = NEW.id OR record_id IN (SELECT id FROM notes WHERE incident_id = NEW.id);
END;
CREATE TRIGGER drafts_move_media AFTER UPDATE OF individual_id ON drafts
WHEN NEW.individual_id <> OLD.individual_id BEGIN
  UPDATE media SET individual_id = NEW.individual_id WHERE draft_id = NEW.id;
END;
CREATE TRIGGER incidents_delete_drafts AFTER DELETE ON incidents BEGIN
  DELETE FROM drafts WHERE kind = 'incident' AND record_id = OLD.id;
END;
CREATE TRIGGER notes_delete_drafts AFTER DELETE ON notes BEGIN
  DELETE FROM drafts WHERE kind = 'note' AND record_id = OLD.id;
END;
CREATE TRIGGER individuals_request_purge AFTER DELETE ON individuals BEGIN
  INSERT INTO purge_requests (id) VALUES (NULL);
END;`;

export const INITIAL_TRIGGERS = [
  buildTombstoneTriggers("categories", { condition: "true", individualId: "NULL" }),
  buildTombstoneTriggers("incidents"),
  buildTombstoneTriggers("daily_logs"),
  DAILY_LOG_REVISION_TRIGGER,
  buildTombstoneTriggers("notes"),
  buildTombstoneTriggers("interventions"),
  buildTombstoneTriggers("media", { condition: `OLD.draft_id IS NULL AND ${HAS_INDIVIDUAL}` }),
  buildFileTriggers("individuals", "photo_uri"),
  buildFileTriggers("media", "file_uri"),
  buildFileTriggers("media", "thumb_uri"),
  CASCADE_TRIGGERS,
].join("\n");
