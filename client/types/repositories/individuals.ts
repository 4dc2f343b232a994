import type { DateRange } from "../dates";
import type { IncidentStart, Individual } from "../entities";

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
  /** Cascades, then purges deleted text from the file. Returns the paths enqueued for deletion. */
  deleteIndividual(id: string): Promise<string[]>;
}
