import { mediaSchema } from "@/lib/validation/media";
import type { MediaFilter, MediaRepository, MediaUsage } from "@/types/repositories/media";

import type { Connection, SqlFragment } from "../connection";
import { SCOPE_CONDITIONS } from "../queries/fragments";
import { selectIncidentListItems } from "../queries/incidentList";
import { resolveIndividualId } from "../queries/resolveIndividualId";
import { appendRevisionId } from "../revisions";
import { selectRow, selectValues } from "../statements";
import { executeDeletion } from "../tables/fileDeletions";
import { selectMedia, selectMediaById, upsertMedia } from "../tables/media";

const NEWEST_FIRST = "captured_at DESC, id DESC";

function buildMediaCondition(filter: MediaFilter): SqlFragment {
  if ("individualId" in filter) {
    return {
      sql: `individual_id = ? AND draft_id IS NULL AND ${SCOPE_CONDITIONS[filter.scope ?? "all"]}`,
      parameters: [filter.individualId],
    };
  }
  return {
    sql: "(incident_id = ? OR draft_id = ?)",
    parameters: [filter.incidentId ?? null, filter.draftId ?? null],
  };
}

export function createMediaRepository(connection: Connection): MediaRepository {
  return {
    getMedia: (id) => selectMediaById(connection, id),

    listMedia(filter, { limit, offset }) {
      const { sql, parameters } = buildMediaCondition(filter);
      return selectMedia(connection, `WHERE ${sql} ORDER BY ${NEWEST_FIRST} LIMIT ? OFFSET ?`, [
        ...parameters,
        limit,
        offset,
      ]);
    },

    listMediaIds(filter) {
      const { sql, parameters } = buildMediaCondition(filter);
      return selectValues<string>(
        connection,
        `SELECT id FROM media WHERE ${sql} ORDER BY ${NEWEST_FIRST}`,
        parameters,
      );
    },

    listIncidentsWithMedia: (individualId, { limit, offset }) =>
      selectIncidentListItems(
        connection,
        `WHERE individual_id = ? AND EXISTS (SELECT 1 FROM media WHERE incident_id = incidents.id)
         ORDER BY start_at DESC, id DESC LIMIT ? OFFSET ?`,
        [individualId, limit, offset],
      ),

    getUsage: () =>
      selectRow<MediaUsage>(
        connection,
        "SELECT count(*) AS mediaCount, total(size_bytes) AS sizeBytes FROM media",
      ),

    insertMedia: (input) =>
      connection.runTransaction(async (transaction) => {
        const media = mediaSchema.parse({
          ...input,
          individualId: await resolveIndividualId(transaction, input),
          revisionIds: appendRevisionId(null),
        });
        await upsertMedia(transaction, [media]);
        return media;
      }),

    deleteMedia: (id) =>
      connection.runTransaction((transaction) =>
        executeDeletion(transaction, "DELETE FROM media WHERE id = ?", [id]),
      ),

    listPendingCompressionIds: () =>
      selectValues<string>(
        connection,
        "SELECT id FROM media WHERE is_compression_pending = 1 ORDER BY captured_at, id",
      ),

    async recordCompressionAttempt(id) {
      const [attemptCount = 0] = await selectValues<number>(
        connection,
        `UPDATE media SET compression_attempt_count = compression_attempt_count + 1
         WHERE id = ? RETURNING compression_attempt_count`,
        [id],
      );
      return attemptCount;
    },

    async finishCompression(id, { fileUri, sizeBytes }) {
      const rows = await connection.executeStatement(
        `UPDATE media SET file_uri = ?, size_bytes = ?, is_compression_pending = 0
         WHERE id = ? AND is_compression_pending = 1 RETURNING id`,
        [fileUri, sizeBytes, id],
      );
      return rows.length > 0;
    },

    async skipCompression(id) {
      await connection.executeStatement(
        "UPDATE media SET is_compression_pending = 0 WHERE id = ?",
        [id],
      );
    },
  };
}
