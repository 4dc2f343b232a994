import { interventionInputSchema } from "@/lib/validation/intervention";
import type { InterventionRepository } from "@/types/repositories/interventions";

import type { Connection } from "../connection";
import { appendRevisionId } from "../revisions";
import {
  selectInterventionById,
  selectInterventions,
  upsertInterventions,
} from "../tables/interventions";

export function createInterventionRepository(connection: Connection): InterventionRepository {
  return {
    listInterventions: (individualId) =>
      selectInterventions(connection, "WHERE individual_id = ? ORDER BY date, id", [individualId]),

    getIntervention: (id) => selectInterventionById(connection, id),

    saveIntervention: (input) =>
      connection.runTransaction(async (transaction) => {
        const storedIntervention = await selectInterventionById(transaction, input.id);
        const intervention = {
          ...interventionInputSchema.parse(input),
          revisionIds: appendRevisionId(storedIntervention),
        };
        await upsertInterventions(transaction, [intervention]);
        return intervention;
      }),

    async deleteIntervention(id) {
      await connection.executeStatement("DELETE FROM interventions WHERE id = ?", [id]);
    },
  };
}
