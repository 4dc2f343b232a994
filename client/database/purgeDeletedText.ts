import type { Connection } from "./connection";

const CHECKPOINT = "PRAGMA wal_checkpoint(TRUNCATE)";

/**
 * Rewrites the file after an individual's deletion, because `secure_delete` leaves text in the WAL
 * and in rebalanced pages. Never rejects: the request stays stored and the next launch retries it.
 */
export async function purgeDeletedText(connection: Connection): Promise<void> {
  try {
    const requests = await connection.executeStatement("SELECT id FROM purge_requests");
    if (requests.length > 0) {
      // The first checkpoint empties the WAL even when VACUUM then fails on a full disk.
      await connection.executeScript(
        `${CHECKPOINT}; VACUUM; ${CHECKPOINT}; DELETE FROM purge_requests`,
      );
    }
  } catch (error) {
    console.warn("Purge of deleted text failed", error);
  }
}
