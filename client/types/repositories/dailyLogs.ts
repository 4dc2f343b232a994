import type { DateRange, LocalDate } from "../dates";
import type { DailyLog, MedicationDose } from "../entities";

export interface DailyLogChanges extends Partial<Pick<DailyLog, "gluten" | "casein" | "sleep">> {
  medicationDoses?: MedicationDose[];
}

export interface DailyLogRepository {
  getDailyLog(individualId: string, date: LocalDate): Promise<DailyLog | null>;
  /** Oldest first. */
  listDailyLogs(individualId: string, dateRange: DateRange): Promise<DailyLog[]>;
  /** Applies `changes` to the log of `date`, creating it with unknown values when absent. */
  saveDailyLog(individualId: string, date: LocalDate, changes: DailyLogChanges): Promise<DailyLog>;
  deleteDailyLog(id: string): Promise<void>;
  /** Distinct names with their latest dose, most recently used first. */
  listMedications(individualId: string): Promise<Pick<MedicationDose, "name" | "dose">[]>;
  /** Doses of the latest log before `date` that has any. */
  listPreviousDoses(individualId: string, date: LocalDate): Promise<MedicationDose[]>;
}
