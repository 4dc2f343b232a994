import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { DailyLog } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { insertRows, JSON_LIST, upsertRows } from "../statements";
import type { StoredRow } from "./storedRow";

/** `clauses` is the SQL that follows `FROM daily_logs`. */
export async function selectDailyLogs(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<DailyLog[]> {
  const rows = await executor.executeStatement<StoredRow<DailyLog>>(
    `SELECT id, individual_id AS individualId, date, gluten, casein, sleep,
       updated_at AS updatedAt, revision_ids AS revisionIds,
       factor_revision_ids AS factorRevisionIds,
       (SELECT json_group_array(
          json_object('id', id, 'name', name, 'dose', dose, 'time', time, 'revisionId', revision_id)
          ORDER BY sort_order
        ) FROM medication_doses WHERE daily_log_id = daily_logs.id) AS medicationDoses
     FROM daily_logs ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    factorRevisionIds: row.factorRevisionIds ? JSON.parse(row.factorRevisionIds) : undefined,
    medicationDoses: JSON.parse(row.medicationDoses),
    revisionIds: JSON.parse(row.revisionIds),
  }));
}

async function replaceMedicationDoses(
  transaction: SqlExecutor,
  dailyLogs: DailyLog[],
): Promise<void> {
  const rows = dailyLogs.flatMap((dailyLog) =>
    dailyLog.medicationDoses.map(({ id, name, dose, time, revisionId }, index) => ({
      daily_log_id: dailyLog.id,
      sort_order: index,
      id,
      name: sanitizeText(name),
      dose: sanitizeText(dose),
      time,
      revision_id: revisionId,
    })),
  );
  await transaction.executeStatement(
    `DELETE FROM medication_doses WHERE daily_log_id IN ${JSON_LIST}`,
    [JSON.stringify(dailyLogs.map(({ id }) => id))],
  );
  await insertRows(transaction, "medication_doses", rows);
}

export async function upsertDailyLogs(
  transaction: SqlExecutor,
  dailyLogs: DailyLog[],
): Promise<void> {
  const rows = dailyLogs.map((dailyLog) => ({
    id: dailyLog.id,
    individual_id: dailyLog.individualId,
    date: dailyLog.date,
    gluten: dailyLog.gluten,
    casein: dailyLog.casein,
    sleep: dailyLog.sleep,
    factor_revision_ids: dailyLog.factorRevisionIds ?? null,
    updated_at: dailyLog.updatedAt,
    revision_ids: dailyLog.revisionIds,
  }));
  await upsertRows(transaction, "daily_logs", rows);
  await replaceMedicationDoses(transaction, dailyLogs);
}
