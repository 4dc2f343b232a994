import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { scaleProgress } from "@/lib/scaleProgress";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

/** Deletes the individual's rows, then their files. An abort deletes nothing or is ignored. */
export async function deleteIndividual(
  services: Services,
  individualId: string,
  options: ProgressOptions = {},
): Promise<void> {
  const { individuals } = services.repositories;
  const filePaths = await individuals.deleteIndividual(
    individualId,
    scaleProgress(options, 0, 0.8),
  );
  await deleteQueuedFiles(services, filePaths, scaleProgress(options, 0.8, 1).onProgress);
}
