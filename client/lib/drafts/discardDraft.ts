import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { Services } from "@/types/services";

/** Deletes a draft with its media and their files. Does nothing when no draft has `draftId`. */
export async function discardDraft(services: Services, draftId: string): Promise<void> {
  await deleteQueuedFiles(services, await services.repositories.drafts.deleteDraft(draftId));
}
