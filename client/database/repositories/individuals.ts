import { scaleProgress } from "@/lib/scaleProgress";
import { individualInputSchema } from "@/lib/validation/individual";
import type { DateRange } from "@/types/dates";
import type {
  IndividualListItem,
  IndividualRecordCounts,
  IndividualRepository,
} from "@/types/repositories/individuals";

import type { Connection } from "../connection";
import { deleteIndividual } from "./deleteIndividual";
import { purgeDeletedText } from "../purgeDeletedText";
import { INCIDENT_START_JSON_FIELDS } from "../queries/fragments";
import { appendRevisionId } from "../revisions";
import { selectRow } from "../statements";
import {
  INDIVIDUAL_COLUMNS,
  parseIndividualRow,
  selectIndividualById,
  upsertIndividuals,
} from "../tables/individuals";
import type { StoredRow } from "../tables/storedRow";

export function createIndividualRepository(connection: Connection): IndividualRepository {
  return {
    async listIndividuals() {
      const rows = await connection.executeStatement<StoredRow<IndividualListItem>>(
        `SELECT ${INDIVIDUAL_COLUMNS},
           coalesce((SELECT json_object(${INCIDENT_START_JSON_FIELDS}) FROM incidents
             WHERE individual_id = individuals.id ORDER BY start_at DESC LIMIT 1), 'null')
             AS lastIncident
         FROM individuals ORDER BY created_at, id`,
      );
      return rows.map(({ lastIncident, ...row }) => ({
        ...parseIndividualRow(row),
        lastIncident: JSON.parse(lastIncident),
      }));
    },

    getIndividual: (id) => selectIndividualById(connection, id),

    saveIndividual: (input) =>
      connection.runTransaction(async (transaction) => {
        const storedIndividual = await selectIndividualById(transaction, input.id);
        const individual = {
          ...individualInputSchema.parse(input),
          createdAt: storedIndividual?.createdAt ?? Date.now(),
          revisionIds: appendRevisionId(storedIndividual),
        };
        await upsertIndividuals(transaction, [individual]);
        const storedPhotoUri = storedIndividual?.photoUri;
        return storedPhotoUri && storedPhotoUri !== individual.photoUri ? [storedPhotoUri] : [];
      }),

    countRecords: (id) =>
      selectRow<IndividualRecordCounts>(
        connection,
        `SELECT
           (SELECT count(*) FROM incidents WHERE individual_id = ?1) AS incidentCount,
           (SELECT count(*) FROM daily_logs WHERE individual_id = ?1) AS dailyLogCount,
           (SELECT count(*) FROM notes WHERE individual_id = ?1) AS noteCount,
           (SELECT count(*) FROM media WHERE individual_id = ?1 AND draft_id IS NULL) AS mediaCount,
           (SELECT count(*) FROM interventions WHERE individual_id = ?1) AS interventionCount`,
        [id],
      ),

    async getLoggedRange(id) {
      // SQLite turns min or max into an index seek only when it is a subquery's sole aggregate.
      const [dateRange] = await connection.executeStatement<DateRange>(
        `SELECT min(dates.value) AS startDate, max(dates.value) AS endDate
         FROM individuals, json_each(json_array(
           (SELECT min(local_date) FROM incidents WHERE individual_id = individuals.id),
           (SELECT max(local_date) FROM incidents WHERE individual_id = individuals.id),
           (SELECT min(date) FROM daily_logs WHERE individual_id = individuals.id),
           (SELECT max(date) FROM daily_logs WHERE individual_id = individuals.id)
         )) AS dates
         WHERE ?1 IS NULL OR individuals.id = ?1
         HAVING startDate IS NOT NULL`,
        [id ?? null],
      );
      return dateRange ?? null;
    },

    async deleteIndividual(id, options = {}) {
      const filePaths = await connection.runTransaction((transaction) =>
        deleteIndividual(transaction, id, scaleProgress(options, 0, 0.9)),
      );
      options.onProgress?.(0.95);
      await purgeDeletedText(connection);
      options.onProgress?.(1);
      return filePaths;
    },
  };
}
