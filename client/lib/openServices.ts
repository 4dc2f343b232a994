import type { RootServices, Services } from "@/types/services";

import { deleteQueuedFiles } from "./files/deleteQueuedFiles";

/** Opens the database, then deletes queued and temporary files before any screen can write one. */
export async function openServices({
  adapters,
  openRepositories,
}: RootServices): Promise<Services> {
  // A phone deletes the files synchronously, which can free the space that the database needs.
  const clearingPromise = adapters.fileSystem
    .clearTemporaryFiles()
    .catch((error: unknown) => console.warn("clearTemporaryFiles failed", error));
  const services = { adapters, repositories: await openRepositories() };
  await clearingPromise;
  await deleteQueuedFiles(services, await services.repositories.fileDeletions.listQueuedPaths());
  return services;
}
