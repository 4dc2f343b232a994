import { findCategory, insertIncident, insertNote } from "../../fixtures";
import { insertStoredMedia } from "../../fixtures/mediaFiles";

/** Inserts an individual and their incident, which has a category, a note and a photo. */
export async function insertIncidentWithAttachments(device) {
  const { repositories } = device;
  const behaviour = await findCategory(repositories, "Crying");
  const incident = await insertIncident(repositories, { behaviourIds: [behaviour.id] });
  const note = await insertNote(repositories, { incidentId: incident.id });
  const media = await insertStoredMedia(device, { incidentId: incident.id });
  return { individualId: incident.individualId, incidentId: incident.id, note, media };
}
