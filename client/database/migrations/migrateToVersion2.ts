import type { SqlExecutor } from "../connection";

export async function migrateToVersion2(transaction: SqlExecutor): Promise<void> {
  await transaction.executeScript(`
    ALTER TABLE daily_logs
    ADD COLUMN factor_revision_ids TEXT CHECK (json_type(factor_revision_ids) = 'object');`);
}
