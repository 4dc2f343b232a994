import type { DeletedIncident, DeleteIncidentOptions } from "@/types/repositories/incidents";

import type { SqlExecutor } from "../connection";
import { resolveCategoryIds } from "./saveIncident";
import { insertTimer } from "./timers";
import { requireRecord } from "../requireRecord";
import { executeDeletion } from "../tables/fileDeletions";
import { insertImportFingerprints, selectImportFingerprints } from "../tables/importFingerprints";
import { selectIncidentById } from "../tables/incidents";
import { selectMedia } from "../tables/media";
import { selectNotes } from "../tables/notes";
import { upsertRecordSet } from "../tables/recordSet";

export async function deleteIncident(
  transaction: SqlExecutor,
  id: string,
  { restoredTimer }: DeleteIncidentOptions = {},
): Promise<DeletedIncident> {
  const incident = requireRecord(await selectIncidentById(transaction, id), "incidents", id);
  const notes = await selectNotes(transaction, "WHERE incident_id = ?", [id]);
  const media = await selectMedia(
    transaction,
    "WHERE incident_id = ?1 OR draft_id IN (SELECT id FROM drafts WHERE record_id = ?1)",
    [id],
  );
  const importFingerprints = await selectImportFingerprints(transaction, "WHERE id = ?", [id]);
  const filePaths = await executeDeletion(transaction, "DELETE FROM incidents WHERE id = ?", [id]);
  if (restoredTimer) {
    await insertTimer(transaction, restoredTimer);
  }
  return { incident, notes, media, importFingerprints, filePaths };
}

export async function restoreIncident(
  transaction: SqlExecutor,
  { incident, notes, media, importFingerprints }: DeletedIncident,
): Promise<void> {
  await upsertRecordSet(transaction, {
    incidents: [{ ...incident, ...(await resolveCategoryIds(transaction, incident)) }],
    notes,
    media: media.map((item) => ({ ...item, incidentId: incident.id, draftId: null })),
  });
  await insertImportFingerprints(transaction, importFingerprints);
}
