import type { SqlExecutor } from "../connection";
import { selectValues } from "../statements";

/** An incident's notes and media belong to its individual, which can change after a caller's read. */
export async function resolveIndividualId(
  executor: SqlExecutor,
  { individualId, incidentId }: { individualId: string; incidentId: string | null },
): Promise<string> {
  if (incidentId === null) {
    return individualId;
  }
  const [currentId] = await selectValues<string>(
    executor,
    "SELECT individual_id FROM incidents WHERE id = ?",
    [incidentId],
  );
  return currentId ?? individualId;
}
