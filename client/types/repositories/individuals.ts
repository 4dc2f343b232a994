import type { DateRange } from "../dates";
import type { IncidentStart, Individual } from "../entities";
import type { ProgressOptions } from "../progress";

export type IndividualInput = Omit<Individual, "createdAt" | "revisionIds">;

export interface IndividualListItem extends Individual {
  lastIncident: IncidentStart | null;
}

export interface IndividualRecordCounts {
  incidentCount: number;
  dailyLogCount: number;
  noteCount: number;
  mediaCount: number;
  interventionCount: number;
}

export interface IndividualRepository {
  /** Ordered by creation time, oldest first. */
  listIndividuals(): Promise<IndividualListItem[]>;
  getIndividual(id: string): Promise<Individual | null>;
  /** Inserts or updates. Dequeues the new photo and returns the enqueued path of a replaced one. */
  saveIndividual(input: IndividualInput): Promise<string[]>;
  countRecords(id: string): Promise<IndividualRecordCounts>;
  /** Earliest to latest logged day, of any individual when `id` is omitted; null without records. */
  getLoggedRange(id?: string): Promise<DateRange | null>;
  /**
   * Cascades in one transaction, then purges deleted text from the file. An abort after the commit
   * is ignored. Returns the paths enqueued for deletion.
   */
  deleteIndividual(id: string, options?: ProgressOptions): Promise<string[]>;
}
