import type { DaySummary } from "@/types/incidentQuery";
import type { IncidentRepository } from "@/types/repositories/incidents";

import type { Connection } from "../connection";
import { deleteIncident, restoreIncident } from "./deleteIncident";
import { saveIncident } from "./saveIncident";
import { buildIncidentCondition } from "../queries/incidentFilter";
import { selectIncidentListItems, selectIncidentPage } from "../queries/incidentList";
import { selectRow } from "../statements";

export function createIncidentRepository(connection: Connection): IncidentRepository {
  return {
    async getIncident(id) {
      const [incident] = await selectIncidentListItems(connection, "WHERE id = ?", [id]);
      return incident ?? null;
    },

    listIncidents: (filter, sort, page) => selectIncidentPage(connection, filter, sort, page),

    async countIncidents(filter) {
      const { sql, parameters } = buildIncidentCondition(filter);
      const { incidentCount } = await selectRow<{ incidentCount: number }>(
        connection,
        `SELECT count(*) AS incidentCount FROM incidents WHERE ${sql}`,
        parameters,
      );
      return incidentCount;
    },

    listDaySummaries: (individualId, { startDate, endDate }) =>
      connection.executeStatement<DaySummary>(
        `SELECT date, sum(incident_count) AS incidentCount, max(severity) AS highestSeverity
         FROM (
           SELECT local_date AS date, count(*) AS incident_count, max(severity) AS severity
           FROM incidents WHERE individual_id = ?1 AND local_date BETWEEN ?2 AND ?3
           GROUP BY local_date
           UNION ALL
           SELECT date, 0, NULL FROM daily_logs WHERE individual_id = ?1 AND date BETWEEN ?2 AND ?3
         )
         GROUP BY date ORDER BY date`,
        [individualId, startDate, endDate],
      ),

    async isDateLogged(date) {
      const rows = await connection.executeStatement(
        `SELECT id FROM individuals
         WHERE EXISTS (SELECT 1 FROM incidents WHERE individual_id = individuals.id AND local_date = ?1)
           OR EXISTS (SELECT 1 FROM daily_logs WHERE individual_id = individuals.id AND date = ?1)
         LIMIT 1`,
        [date],
      );
      return rows.length > 0;
    },

    saveIncident: (input, options) =>
      connection.runTransaction((transaction) => saveIncident(transaction, input, options)),

    deleteIncident: (id, options) =>
      connection.runTransaction((transaction) => deleteIncident(transaction, id, options)),

    restoreIncident: (deletedIncident) =>
      connection.runTransaction((transaction) => restoreIncident(transaction, deletedIncident)),
  };
}
