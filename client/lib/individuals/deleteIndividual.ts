import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { Services } from "@/types/services";

/** Deletes the individual's rows, then their files. */
export async function deleteIndividual(services: Services, individualId: string): Promise<void> {
  const filePaths = await services.repositories.individuals.deleteIndividual(individualId);
  await deleteQueuedFiles(services, filePaths);
}
