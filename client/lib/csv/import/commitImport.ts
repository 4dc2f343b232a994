import { runTask } from "@/lib/batches";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { scaleProgress } from "@/lib/scaleProgress";
import type { ProgressOptions } from "@/types/progress";
import type { ImportRecords } from "@/types/repositories/csvImport";
import type { Services } from "@/types/services";

import { buildImportRecords } from "./buildImportRecords";
import type { ImportPlan } from "./planImport";

/** Returns the created records, which `undoImport` takes. */
export async function commitImport(
  { repositories }: Services,
  plan: ImportPlan,
  options: ProgressOptions = {},
): Promise<ImportRecords> {
  const categories = await repositories.categories.listCategories();
  const records = await runTask(
    buildImportRecords(plan, categories),
    scaleProgress(options, 0, 0.25),
  );
  await repositories.csvImport.insertRecords(records, scaleProgress(options, 0.25, 1));
  return records;
}

export async function undoImport(
  services: Services,
  records: ImportRecords,
  options: ProgressOptions = {},
): Promise<void> {
  await deleteQueuedFiles(
    services,
    await services.repositories.csvImport.deleteRecords(records, options),
  );
}
