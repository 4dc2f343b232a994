import type { LocalDate, LocalTime, Timestamp } from "./dates";

/** A record that can be merged between devices. */
export interface RevisionedRecord {
  id: string;
  /** One random ID per save, oldest first. Empty only for an untouched default category. */
  revisionIds: string[];
}

export type Severity = 1 | 2 | 3 | 4 | 5;

export interface Individual extends RevisionedRecord {
  name: string;
  /** Relative to the document directory. */
  photoUri: string | null;
  contactId: string | null;
  birthDate: LocalDate | null;
  /** Overrides of the default severity descriptions. */
  severityDescriptions: Partial<Record<Severity, string>>;
  createdAt: Timestamp;
}

export type CategoryKind =
  "behaviour" | "precipitator" | "location" | "response" | "mitigator" | "resolution";

export interface Category extends RevisionedRecord {
  kind: CategoryKind;
  label: string;
  /** Material Design Icons glyph name. */
  icon: string;
  order: number;
  archived: boolean;
}

/** The start of an incident, in the time zone where it happened. */
export interface IncidentStart {
  startAt: Timestamp;
  /** Minutes east of UTC at `startAt`. */
  utcOffsetMin: number;
  /** False for an imported row without a time; `startAt` is then local midnight. */
  isTimeKnown: boolean;
}

export interface IncidentCategoryIds {
  behaviourIds: string[];
  precipitatorIds: string[];
  locationId: string | null;
  responseIds: string[];
  mitigatorIds: string[];
  resolutionId: string | null;
}

export interface Incident extends RevisionedRecord, IncidentStart, IncidentCategoryIds {
  individualId: string;
  /** Derived from `startAt` and `utcOffsetMin`. */
  localDate: LocalDate;
  /** Null is unknown; 0 is under a minute. */
  durationMin: number | null;
  severity: Severity;
  /** Sender name, for an incident merged from another caregiver's file. */
  receivedFrom: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type IntakeLevel = "none" | "some" | "high" | "unknown";

export type SleepQuality = "poor" | "ok" | "good" | "unknown";

export interface MedicationDose {
  id: string;
  name: string;
  dose: string;
  time: LocalTime | null;
}

export interface StoredDose extends MedicationDose {
  /** The revision of the daily log that added the dose. */
  revisionId: string;
}

export interface DailyLog extends RevisionedRecord {
  individualId: string;
  date: LocalDate;
  gluten: IntakeLevel;
  casein: IntakeLevel;
  sleep: SleepQuality;
  /** The revision that entered or cleared each value. Unrecorded for imported and 1.0 values. */
  factorRevisionIds?: { gluten?: string; casein?: string; sleep?: string };
  medicationDoses: StoredDose[];
  updatedAt: Timestamp;
}

export interface Note extends RevisionedRecord {
  individualId: string;
  /** Null for a general note. An incident can have several notes. */
  incidentId: string | null;
  body: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type MediaType = "photo" | "video";

/** At most one of `incidentId` and `draftId` is set; general media has neither. */
export interface MediaOwner {
  individualId: string;
  incidentId: string | null;
  draftId: string | null;
}

export interface Media extends RevisionedRecord, MediaOwner {
  type: MediaType;
  /** Relative to the document directory. */
  fileUri: string;
  /** Relative to the document directory. Null when no video frame could be decoded. */
  thumbUri: string | null;
  durationSec: number | null;
  capturedAt: Timestamp;
  sizeBytes: number;
  /** True while an imported video is stored at its original size and awaits compression. */
  isCompressionPending: boolean;
}

export type InterventionKind = "medication" | "supportPlan" | "diet" | "school" | "other";

export interface Intervention extends RevisionedRecord {
  individualId: string;
  date: LocalDate;
  kind: InterventionKind;
  label: string;
}

type DraftKind = "incident" | "note";

/** Unsaved editor state. No count, chart or export includes it. */
export interface Draft {
  id: string;
  individualId: string;
  kind: DraftKind;
  /** ID of the saved incident or note under edit; null for a new record. */
  recordId: string | null;
  /** JSON form values, which the editor validates on read. */
  values: unknown;
  updatedAt: Timestamp;
}

/** A running incident timer. An individual has at most one. */
export interface Timer {
  individualId: string;
  startAt: Timestamp;
  utcOffsetMin: number;
}

/** Complete records, for bulk reads and writes. */
export interface RecordSet {
  individuals: Individual[];
  categories: Category[];
  incidents: Incident[];
  dailyLogs: DailyLog[];
  notes: Note[];
  media: Media[];
  interventions: Intervention[];
}
