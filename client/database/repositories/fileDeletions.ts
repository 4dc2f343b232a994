import type { FileDeletionRepository } from "@/types/repositories/media";

import type { Connection } from "../connection";
import { JSON_LIST, selectValues } from "../statements";

export function createFileDeletionRepository(connection: Connection): FileDeletionRepository {
  return {
    async enqueuePaths(paths) {
      await connection.executeStatement(
        "INSERT OR IGNORE INTO file_deletions (path) SELECT value FROM json_each(?)",
        [JSON.stringify(paths)],
      );
    },

    async dequeuePaths(paths) {
      await connection.executeStatement(`DELETE FROM file_deletions WHERE path IN ${JSON_LIST}`, [
        JSON.stringify(paths),
      ]);
    },

    listQueuedPaths: () =>
      selectValues<string>(connection, "SELECT path FROM file_deletions ORDER BY id"),
  };
}
