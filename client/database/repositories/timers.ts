import type { Timer } from "@/types/entities";
import type { TimerRepository } from "@/types/repositories/timers";

import type { Connection, SqlExecutor } from "../connection";

/** Keeps the individual's running timer, if there is one. */
export async function insertTimer(
  executor: SqlExecutor,
  { individualId, startAt, utcOffsetMin }: Timer,
): Promise<void> {
  await executor.executeStatement(
    `INSERT INTO timers (individual_id, start_at, utc_offset_min) VALUES (?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [individualId, startAt, utcOffsetMin],
  );
}

export async function deleteTimer(executor: SqlExecutor, individualId: string): Promise<void> {
  await executor.executeStatement("DELETE FROM timers WHERE individual_id = ?", [individualId]);
}

export function createTimerRepository(connection: Connection): TimerRepository {
  return {
    async getTimer(individualId) {
      const [timer] = await connection.executeStatement<Timer>(
        `SELECT individual_id AS individualId, start_at AS startAt, utc_offset_min AS utcOffsetMin
         FROM timers WHERE individual_id = ?`,
        [individualId],
      );
      return timer ?? null;
    },

    startTimer: (timer) => insertTimer(connection, timer),

    deleteTimer: (individualId) => deleteTimer(connection, individualId),
  };
}
