import type { RootServices, Services } from "@/types/services";

import { deleteQueuedFiles } from "./files/deleteQueuedFiles";

/** Opens the database, then deletes queued and temporary files before any screen can write one. */
export async function openServices({
  adapters,
  openRepositories,
}: RootServices): Promise<Services> {
  // Clearing runs first because it can free the space that the database needs to open.
  await adapters.fileSystem
    .clearTemporaryFiles()
    .catch((error: unknown) => console.warn("clearTemporaryFiles failed", error));
  const services = { adapters, repositories: await openRepositories() };
  await deleteQueuedFiles(services, await services.repositories.fileDeletions.listQueuedPaths());
  return services;
}
