import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import type { IndividualInput } from "@/types/repositories/individuals";
import type { Services } from "@/types/services";

/** Saves the individual and deletes the file of a replaced photo. */
export async function saveIndividual(services: Services, input: IndividualInput): Promise<void> {
  const { individuals } = services.repositories;
  // Both calls enter the connection's queue at once, so no deletion of input.photoUri runs between.
  const [previous] = await Promise.all([
    individuals.getIndividual(input.id),
    individuals.saveIndividual(input),
  ]);
  await deleteQueuedFiles(services, previous?.photoUri ? [previous.photoUri] : []);
}
