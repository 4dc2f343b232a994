import { createId } from "@/lib/createId";
import { FACTORS } from "@/lib/statistics/factors";
import { normalizeLabel } from "@/lib/text";
import { dailyLogSchema } from "@/lib/validation/dailyLog";
import type { Factor } from "@/types/comparisons";
import type { LocalDate } from "@/types/dates";
import type { DailyLog, MedicationDose } from "@/types/entities";
import type { DailyLogRepository } from "@/types/repositories/dailyLogs";

import type { Connection, SqlExecutor } from "../connection";
import { appendRevisionId } from "../revisions";
import { selectDailyLogs, upsertDailyLogs } from "../tables/dailyLogs";

async function selectDailyLogByDate(
  executor: SqlExecutor,
  individualId: string,
  date: LocalDate,
): Promise<DailyLog | null> {
  const [dailyLog] = await selectDailyLogs(executor, "WHERE individual_id = ? AND date = ?", [
    individualId,
    date,
  ]);
  return dailyLog ?? null;
}

/** A corrected value keeps its revision, so that a concurrent clearing conflicts with it. */
function buildFactorRevisionIds(
  storedLog: DailyLog | null,
  values: Pick<DailyLog, Factor>,
  revisionId: string,
): DailyLog["factorRevisionIds"] {
  const entries = FACTORS.map((factor) => {
    const wasKnown = storedLog !== null && storedLog[factor] !== "unknown";
    const isKnown = values[factor] !== "unknown";
    return [factor, isKnown === wasKnown ? storedLog?.factorRevisionIds?.[factor] : revisionId];
  });
  return Object.fromEntries(entries);
}

export function createDailyLogRepository(connection: Connection): DailyLogRepository {
  return {
    getDailyLog: (individualId, date) => selectDailyLogByDate(connection, individualId, date),

    listDailyLogs: (individualId, { startDate, endDate }) =>
      selectDailyLogs(
        connection,
        "WHERE individual_id = ? AND date BETWEEN ? AND ? ORDER BY date",
        [individualId, startDate, endDate],
      ),

    saveDailyLog: (individualId, date, changes) =>
      connection.runTransaction(async (transaction) => {
        const storedLog = await selectDailyLogByDate(transaction, individualId, date);
        const storedDoses = storedLog?.medicationDoses ?? [];
        const revisionId = createId();
        const factorValues = {
          gluten: changes.gluten ?? storedLog?.gluten ?? "unknown",
          casein: changes.casein ?? storedLog?.casein ?? "unknown",
          sleep: changes.sleep ?? storedLog?.sleep ?? "unknown",
        };
        const dailyLog = dailyLogSchema.parse({
          id: storedLog?.id ?? createId(),
          individualId,
          date,
          ...factorValues,
          factorRevisionIds: buildFactorRevisionIds(storedLog, factorValues, revisionId),
          medicationDoses: (changes.medicationDoses ?? storedDoses).map((dose) => ({
            ...dose,
            revisionId: storedDoses.find(({ id }) => id === dose.id)?.revisionId ?? revisionId,
          })),
          updatedAt: Date.now(),
          revisionIds: appendRevisionId(storedLog, revisionId),
        } satisfies DailyLog);
        await upsertDailyLogs(transaction, [dailyLog]);
        return dailyLog;
      }),

    async deleteDailyLog(id) {
      await connection.executeStatement("DELETE FROM daily_logs WHERE id = ?", [id]);
    },

    async listMedications(individualId) {
      // With a single max aggregate, SQLite takes `dose` from the row that has the maximum.
      const rows = await connection.executeStatement<Pick<MedicationDose, "name" | "dose">>(
        `SELECT name, dose, max(format('%s %5s %06d', date, time, sort_order)) AS recency
         FROM daily_logs JOIN medication_doses ON daily_log_id = daily_logs.id
         WHERE individual_id = ? GROUP BY name ORDER BY recency DESC`,
        [individualId],
      );
      const normalizedNames = rows.map(({ name }) => normalizeLabel(name));
      return rows
        .filter(({ name }, index) => normalizedNames.indexOf(normalizeLabel(name)) === index)
        .map(({ name, dose }) => ({ name, dose }));
    },

    async listPreviousDoses(individualId, date) {
      const [dailyLog] = await selectDailyLogs(
        connection,
        `WHERE individual_id = ? AND date < ?
           AND EXISTS (SELECT 1 FROM medication_doses WHERE daily_log_id = daily_logs.id)
         ORDER BY date DESC LIMIT 1`,
        [individualId, date],
      );
      return dailyLog?.medicationDoses ?? [];
    },
  };
}
