import type { Media } from "@/types/entities";
import type { Repositories } from "@/types/repositories";
import type { DeletedIncident } from "@/types/repositories/incidents";

/** The deletion cascades to the draft, so the result restores `draftMedia` onto the incident. */
export async function deleteEditedIncident(
  { incidents }: Repositories,
  incidentId: string,
  draftMedia: Media[],
): Promise<DeletedIncident> {
  const deletedIncident = await incidents.deleteIncident(incidentId);
  const attachedMedia = draftMedia.map((media) => ({ ...media, incidentId, draftId: null }));
  return { ...deletedIncident, media: [...deletedIncident.media, ...attachedMedia] };
}
