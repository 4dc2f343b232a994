import { computeMedian, type Frequency, toSeverityCounts } from "@/lib/statistics/frequencies";
import type { LoggedDay } from "@/types/comparisons";
import type { StatisticsRepository } from "@/types/repositories/statistics";
import type { StatisticsFilter, TimeCount } from "@/types/statistics";

import type { Connection } from "../connection";
import {
  type FrequencyColumn,
  selectCategoryFrequencies,
  selectSequences,
} from "../queries/categoryCounts";
import { buildIncidentCondition } from "../queries/incidentFilter";
import { selectRow } from "../statements";

export function createStatisticsRepository(connection: Connection): StatisticsRepository {
  function selectFrequencies(
    filter: StatisticsFilter,
    column: FrequencyColumn,
  ): Promise<Frequency[]> {
    const { sql, parameters } = buildIncidentCondition(filter);
    return connection.executeStatement(
      `SELECT ${column} AS value, count(*) AS count FROM incidents WHERE ${sql} GROUP BY ${column}`,
      parameters,
    );
  }

  return {
    async listLoggedDays({ individualId, dateRange, ...incidentFilter }) {
      const { sql, parameters } = buildIncidentCondition(incidentFilter);
      const rangeParameters = [individualId, dateRange.startDate, dateRange.endDate];
      // Parsing one JSON value is cheaper than the driver's conversion of thousands of rows.
      const { days } = await selectRow<{ days: string }>(
        connection,
        `SELECT json_group_array(json(day) ORDER BY date) AS days FROM (
           SELECT date, json_object(
             'date', date, 'incidentCount', sum(count), 'gluten', coalesce(max(gluten), 'unknown'),
             'casein', coalesce(max(casein), 'unknown'), 'sleep', coalesce(max(sleep), 'unknown')
           ) AS day
           FROM (
             SELECT date, 0 AS count, gluten, casein, sleep
             FROM daily_logs WHERE individual_id = ? AND date BETWEEN ? AND ?
             UNION ALL
             SELECT local_date, count(*) FILTER (WHERE ${sql}), NULL, NULL, NULL
             FROM incidents WHERE individual_id = ? AND local_date BETWEEN ? AND ?
             GROUP BY local_date
           )
           GROUP BY date
         )`,
        [...rangeParameters, ...parameters, ...rangeParameters],
      );
      return JSON.parse(days) as LoggedDay[];
    },

    getMedianDuration: async (filter) =>
      computeMedian(await selectFrequencies(filter, "duration_min")),

    countBySeverity: async (filter) =>
      toSeverityCounts(await selectFrequencies(filter, "severity")),

    countByTime(filter) {
      const { sql, parameters } = buildIncidentCondition(filter);
      return connection.executeStatement<TimeCount>(
        `SELECT local_weekday AS weekday, local_hour AS hour, count(*) AS incidentCount
         FROM incidents WHERE ${sql} GROUP BY local_weekday, local_hour`,
        parameters,
      );
    },

    async listCategorySeverities(filter, kind) {
      const rows = await selectCategoryFrequencies(connection, filter, kind, "severity");
      return rows.map(({ frequencies, ...row }) => ({
        ...row,
        severityCounts: toSeverityCounts(frequencies),
      }));
    },

    async listCategoryDurations(filter, kind) {
      const rows = await selectCategoryFrequencies(connection, filter, kind, "duration_min");
      return rows.map(({ frequencies, ...row }) => ({
        ...row,
        medianDurationMin: computeMedian(frequencies),
      }));
    },

    listSequences: (filter, limit) => selectSequences(connection, filter, limit),
  };
}
