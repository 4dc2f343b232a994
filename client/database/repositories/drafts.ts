import type { Draft } from "@/types/entities";
import type { DraftRepository } from "@/types/repositories/drafts";
import type { SqlValue } from "@/types/sql";

import type { Connection, SqlExecutor } from "../connection";
import { upsertRows } from "../statements";
import { executeDeletion } from "../tables/fileDeletions";
import type { StoredRow } from "../tables/storedRow";

async function selectDrafts(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<Draft[]> {
  const rows = await executor.executeStatement<StoredRow<Draft>>(
    `SELECT id, individual_id AS individualId, kind, record_id AS recordId,
       form_values AS "values", updated_at AS updatedAt
     FROM drafts ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, values: JSON.parse(row.values) }));
}

export function createDraftRepository(connection: Connection): DraftRepository {
  return {
    listDrafts: (individualId) =>
      selectDrafts(connection, "WHERE individual_id = ? ORDER BY updated_at DESC, id DESC", [
        individualId,
      ]),

    async getDraft(id) {
      const [draft] = await selectDrafts(connection, "WHERE id = ?", [id]);
      return draft ?? null;
    },

    saveDraft: (input) =>
      upsertRows(connection, "drafts", [
        {
          id: input.id,
          individual_id: input.individualId,
          kind: input.kind,
          record_id: input.recordId,
          form_values: JSON.stringify(input.values ?? null),
          updated_at: Date.now(),
        },
      ]),

    deleteDraft: (id) =>
      connection.runTransaction((transaction) =>
        executeDeletion(transaction, "DELETE FROM drafts WHERE id = ?", [id]),
      ),
  };
}
