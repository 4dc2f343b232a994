import type { BackupRepository } from "./backup";
import type { CategoryRepository } from "./categories";
import type { CsvExportRepository } from "./csvExport";
import type { CsvImportRepository } from "./csvImport";
import type { DailyLogRepository } from "./dailyLogs";
import type { DraftRepository } from "./drafts";
import type { IncidentRepository } from "./incidents";
import type { IndividualRepository } from "./individuals";
import type { InterventionRepository } from "./interventions";
import type { FileDeletionRepository, MediaRepository } from "./media";
import type { NoteRepository } from "./notes";
import type { RecordSetRepository } from "./records";
import type { StatisticsRepository } from "./statistics";
import type { TimerRepository } from "./timers";

export interface Repositories {
  backup: BackupRepository;
  categories: CategoryRepository;
  csvExport: CsvExportRepository;
  csvImport: CsvImportRepository;
  dailyLogs: DailyLogRepository;
  drafts: DraftRepository;
  fileDeletions: FileDeletionRepository;
  incidents: IncidentRepository;
  individuals: IndividualRepository;
  interventions: InterventionRepository;
  media: MediaRepository;
  notes: NoteRepository;
  records: RecordSetRepository;
  statistics: StatisticsRepository;
  timers: TimerRepository;
}
