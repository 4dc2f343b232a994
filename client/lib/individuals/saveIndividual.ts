import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { IndividualInput } from "@/types/repositories/individuals";
import type { Services } from "@/types/services";

/** Saves the individual and deletes the file of a replaced photo. */
export async function saveIndividual(services: Services, input: IndividualInput): Promise<void> {
  const filePaths = await services.repositories.individuals.saveIndividual(input);
  await deleteQueuedFiles(services, filePaths);
}
