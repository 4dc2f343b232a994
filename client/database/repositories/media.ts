import { mediaSchema } from "@/lib/validation/media";
import type { MediaFilter, MediaRepository } from "@/types/repositories/media";

import type { Connection, SqlFragment } from "../connection";
import { SCOPE_CONDITIONS } from "../queries/fragments";
import { resolveIndividualId } from "../queries/resolveIndividualId";
import { appendRevisionId } from "../revisions";
import { executeDeletion } from "../tables/fileDeletions";
import { selectMedia, selectMediaById, upsertMedia } from "../tables/media";

function buildMediaCondition(filter: MediaFilter): SqlFragment {
  if ("draftId" in filter) {
    return { sql: "draft_id = ?", parameters: [filter.draftId] };
  }
  if ("incidentId" in filter) {
    return { sql: "incident_id = ?", parameters: [filter.incidentId] };
  }
  return {
    sql: `individual_id = ? AND draft_id IS NULL AND ${SCOPE_CONDITIONS[filter.scope ?? "all"]}`,
    parameters: [filter.individualId],
  };
}

export function createMediaRepository(connection: Connection): MediaRepository {
  return {
    getMedia: (id) => selectMediaById(connection, id),

    listMedia(filter, { limit, offset }) {
      const { sql, parameters } = buildMediaCondition(filter);
      return selectMedia(
        connection,
        `WHERE ${sql} ORDER BY captured_at DESC, id DESC LIMIT ? OFFSET ?`,
        [...parameters, limit, offset],
      );
    },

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
  };
}
