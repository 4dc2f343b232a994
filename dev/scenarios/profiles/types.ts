import type { LocalTime } from "@/types/dates";
import type { CategoryKind, InterventionKind } from "@/types/entities";

/** A recurring setting in which incidents happen. */
export interface Situation {
  weights: { weekday: number; weekend: number };
  hourRange: [start: number, end: number];
  typicalSeverity: number;
  /** Default category labels, most frequent first. */
  labels: Record<CategoryKind, string[]>;
  notes: string[];
}

/** The parameters from which one individual's history is generated. */
export interface Profile {
  name: string;
  ageDays: number;
  incidentsPerDay: { weekday: number; weekend: number };
  /** Multiplies the incident rate after a poor night. */
  poorSleepRateRatio: number;
  /** Of the entries with one name, the last that has started applies. */
  medications: { name: string; dose: string; time: LocalTime; startDaysAgo: number }[];
  /** `rateRatio` multiplies the incident rate from that day on. */
  interventions: { daysAgo: number; kind: InterventionKind; label: string; rateRatio: number }[];
  situations: Situation[];
  generalNotes: { daysAgo: number; body: string }[];
}
