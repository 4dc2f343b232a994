import type { Media } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { upsertRows } from "../statements";
import type { StoredRow } from "./storedRow";

/** `clauses` is the SQL that follows `FROM media`. The table includes the media of drafts. */
export async function selectMedia(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Media[]> {
  const rows = await executor.executeStatement<StoredRow<Media>>(
    `SELECT id, individual_id AS individualId, incident_id AS incidentId, draft_id AS draftId, type,
       file_uri AS fileUri, thumb_uri AS thumbUri, duration_sec AS durationSec,
       captured_at AS capturedAt, size_bytes AS sizeBytes,
       is_compression_pending AS isCompressionPending, revision_ids AS revisionIds
     FROM media ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    isCompressionPending: row.isCompressionPending === 1,
    revisionIds: JSON.parse(row.revisionIds),
  }));
}

export async function selectMediaById(executor: SqlExecutor, id: string): Promise<Media | null> {
  const [media] = await selectMedia(executor, "WHERE id = ?", [id]);
  return media ?? null;
}

export function upsertMedia(executor: SqlExecutor, mediaItems: Media[]): Promise<void> {
  const rows = mediaItems.map((media) => ({
    id: media.id,
    individual_id: media.individualId,
    incident_id: media.incidentId,
    draft_id: media.draftId,
    type: media.type,
    file_uri: media.fileUri,
    thumb_uri: media.thumbUri,
    duration_sec: media.durationSec,
    captured_at: media.capturedAt,
    size_bytes: media.sizeBytes,
    is_compression_pending: media.isCompressionPending,
    revision_ids: media.revisionIds,
  }));
  return upsertRows(executor, "media", rows);
}
