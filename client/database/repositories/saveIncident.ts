import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { buildCategoryIds, getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { createId } from "@/lib/createId";
import { getStartDate } from "@/lib/dates/incidentStart";
import { incidentInputSchema } from "@/lib/validation/incident";
import type { Incident, IncidentCategoryIds, Note } from "@/types/entities";
import type { IncidentInput, SaveIncidentOptions } from "@/types/repositories/incidents";

import type { SqlExecutor } from "../connection";
import { appendRevisionId } from "../revisions";
import { JSON_LIST } from "../statements";
import { saveNote } from "./notes";
import { deleteTimer } from "./timers";
import { CATEGORY_DISPLAY_ORDER, selectCategories } from "../tables/categories";
import { selectIncidentById, upsertIncidents } from "../tables/incidents";

/**
 * Returns the IDs in display order, without those of deleted categories: a draft or an incident
 * awaiting Undo does not protect its categories from deletion.
 */
export async function resolveCategoryIds(
  executor: SqlExecutor,
  categoryIds: IncidentCategoryIds,
): Promise<IncidentCategoryIds> {
  const ids = CATEGORY_KINDS.flatMap((kind) => getCategoryIds(categoryIds, kind));
  const categories = await selectCategories(
    executor,
    `WHERE id IN ${JSON_LIST} ORDER BY ${CATEGORY_DISPLAY_ORDER}`,
    [JSON.stringify(ids)],
  );
  return buildCategoryIds((kind) =>
    categories.filter((category) => category.kind === kind).map(({ id }) => id),
  );
}

// The incidents_move_children trigger changes `individual_id`, but cannot create a revision ID.
async function reviseMovedChildren(transaction: SqlExecutor, incidentId: string): Promise<void> {
  for (const tableName of ["notes", "media"]) {
    await transaction.executeStatement(
      `UPDATE ${tableName} SET revision_ids = json_insert(revision_ids, '$[#]', ?)
       WHERE incident_id = ?`,
      [createId(), incidentId],
    );
  }
}

async function saveIncidentNote(
  transaction: SqlExecutor,
  incident: Incident,
  { id, body }: Pick<Note, "id" | "body">,
): Promise<void> {
  if (body.trim() === "") {
    await transaction.executeStatement("DELETE FROM notes WHERE id = ? AND incident_id = ?", [
      id,
      incident.id,
    ]);
  } else {
    await saveNote(transaction, {
      id,
      body,
      individualId: incident.individualId,
      incidentId: incident.id,
    });
  }
}

async function commitDraft(
  transaction: SqlExecutor,
  incident: Incident,
  draftId: string,
): Promise<void> {
  await transaction.executeStatement(
    "UPDATE media SET incident_id = ?, individual_id = ?, draft_id = NULL WHERE draft_id = ?",
    [incident.id, incident.individualId, draftId],
  );
  await transaction.executeStatement("DELETE FROM drafts WHERE id = ?", [draftId]);
}

export async function saveIncident(
  transaction: SqlExecutor,
  input: IncidentInput,
  { notes = [], draftId, shouldDeleteTimer }: SaveIncidentOptions = {},
): Promise<Incident> {
  const values = incidentInputSchema.parse(input);
  const storedIncident = await selectIncidentById(transaction, values.id);
  const now = Date.now();
  const incident: Incident = {
    ...values,
    ...(await resolveCategoryIds(transaction, values)),
    localDate: getStartDate(values),
    receivedFrom: storedIncident?.receivedFrom ?? null,
    createdAt: storedIncident?.createdAt ?? now,
    updatedAt: now,
    revisionIds: appendRevisionId(storedIncident),
  };
  await upsertIncidents(transaction, [incident]);

  if (storedIncident && storedIncident.individualId !== incident.individualId) {
    await reviseMovedChildren(transaction, incident.id);
  }
  for (const note of notes) {
    await saveIncidentNote(transaction, incident, note);
  }
  if (draftId !== undefined) {
    await commitDraft(transaction, incident, draftId);
  }
  if (shouldDeleteTimer) {
    await deleteTimer(transaction, incident.individualId);
  }
  return incident;
}
