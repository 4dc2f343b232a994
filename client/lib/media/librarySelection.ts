import type { MediaOwner } from "@/types/entities";
import type { ProgressOptions } from "@/types/progress";
import type { Services } from "@/types/services";

import { importMedia, type ImportOutcome } from "./importMedia";

// Android can kill the process while its picker is open, so the selection's owner is persisted.
const PICKER_OWNER_KEY = "mediaPickerOwner";

function writePickerOwner({ adapters }: Services, owner: MediaOwner | null): Promise<void> {
  return adapters.keyValue
    .setItem(PICKER_OWNER_KEY, JSON.stringify(owner))
    .catch((error: unknown) => console.warn(`Write failed for key ${PICKER_OWNER_KEY}`, error));
}

/** The owner passed to an `importFromLibrary` call whose picker never returned. */
export async function readPickerOwner({ adapters }: Services): Promise<MediaOwner | null> {
  return JSON.parse((await adapters.keyValue.getItem(PICKER_OWNER_KEY)) ?? "null");
}

export async function importFromLibrary(
  services: Services,
  owner: MediaOwner,
  options: ProgressOptions,
): Promise<ImportOutcome[]> {
  await writePickerOwner(services, owner);
  const sources = await services.adapters.mediaLibrary
    .pickMedia({ types: ["photo", "video"], allowsMultiple: true })
    .finally(() => writePickerOwner(services, null));
  return importMedia(services, sources, owner, options);
}

/** Must run after `openServices`, whose cache clearing would delete the selection's copies. */
export async function importPendingSelection(
  services: Services,
  owner: MediaOwner,
  options: ProgressOptions,
): Promise<ImportOutcome[]> {
  await writePickerOwner(services, null);
  const sources = await services.adapters.mediaLibrary.consumePendingSelection();
  return importMedia(services, sources, owner, options);
}
