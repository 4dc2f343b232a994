import type { Repositories } from "@/types/repositories";
import type { SqlDriver } from "@/types/sql";

import { createConnection } from "./connection";
import { initializeDatabase } from "./initializeDatabase";
import { purgeDeletedText } from "./purgeDeletedText";
import { createBackupRepository } from "./repositories/backup";
import { createCategoryRepository } from "./repositories/categories";
import { createCsvExportRepository } from "./repositories/csvExport";
import { createCsvImportRepository } from "./repositories/csvImport";
import { createDailyLogRepository } from "./repositories/dailyLogs";
import { createDraftRepository } from "./repositories/drafts";
import { createFileDeletionRepository } from "./repositories/fileDeletions";
import { createIncidentRepository } from "./repositories/incidents";
import { createIndividualRepository } from "./repositories/individuals";
import { createInterventionRepository } from "./repositories/interventions";
import { createMediaRepository } from "./repositories/media";
import { createNoteRepository } from "./repositories/notes";
import { createRecordSetRepository } from "./repositories/records";
import { createStatisticsRepository } from "./repositories/statistics";
import { createTimerRepository } from "./repositories/timers";

/** Takes ownership of `driver` and closes it when initialization fails. */
export async function openRepositories(driver: SqlDriver): Promise<Repositories> {
  const connection = createConnection(driver);
  try {
    await initializeDatabase(connection);
  } catch (error) {
    await driver.closeConnection().catch(() => undefined);
    throw error;
  }
  await purgeDeletedText(connection);

  return {
    backup: createBackupRepository(connection),
    categories: createCategoryRepository(connection),
    csvExport: createCsvExportRepository(connection),
    csvImport: createCsvImportRepository(connection),
    dailyLogs: createDailyLogRepository(connection),
    drafts: createDraftRepository(connection),
    fileDeletions: createFileDeletionRepository(connection),
    incidents: createIncidentRepository(connection),
    individuals: createIndividualRepository(connection),
    interventions: createInterventionRepository(connection),
    media: createMediaRepository(connection),
    notes: createNoteRepository(connection),
    records: createRecordSetRepository(connection),
    statistics: createStatisticsRepository(connection),
    timers: createTimerRepository(connection),
  };
}
