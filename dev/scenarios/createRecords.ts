import { addDays, toDeviceDate } from "@/lib/dates/localDate";
import type { Timestamp } from "@/types/dates";
import type {
  Incident,
  Individual,
  Intervention,
  Media,
  MediaType,
  Note,
  RecordSet,
} from "@/types/entities";

import type { Profile } from "./profiles/types";
import type { SampleContext } from "./sampleContext";

// The duration of public/sampleVideo.mp4.
const VIDEO_DURATION_SEC = 6;

/** A media row whose files are not written yet. */
export type SampleMedia = Omit<Media, "sizeBytes"> & { thumbUri: string };

export type SampleRecords = Omit<RecordSet, "categories" | "media"> & { media: SampleMedia[] };

/** The owner and creation time of a note or media row. */
type RecordOrigin = Pick<Note, "individualId" | "incidentId" | "createdAt">;

function getEveningTimestamp(context: SampleContext, daysAgo: number): Timestamp {
  return toDeviceDate(addDays(context.today, -daysAgo), "18:40").getTime();
}

export function getIncidentOrigin({ individualId, id, createdAt }: Incident): RecordOrigin {
  return { individualId, incidentId: id, createdAt };
}

export function getGeneralOrigin(
  context: SampleContext,
  individualId: string,
  daysAgo: number,
): RecordOrigin {
  return { individualId, incidentId: null, createdAt: getEveningTimestamp(context, daysAgo) };
}

export function createIndividual(
  context: SampleContext,
  profile: Profile,
  daysAgo: number,
): Individual {
  return {
    ...context.createIdentity(),
    name: profile.name,
    photoUri: null,
    contactId: null,
    birthDate: addDays(context.today, -profile.ageDays),
    severityDescriptions: {},
    createdAt: getEveningTimestamp(context, daysAgo),
  };
}

export function createInterventions(
  context: SampleContext,
  profile: Profile,
  individualId: string,
): Intervention[] {
  return profile.interventions.map(({ daysAgo, kind, label }) => ({
    ...context.createIdentity(),
    individualId,
    date: addDays(context.today, -daysAgo),
    kind,
    label,
  }));
}

export function createNote(context: SampleContext, origin: RecordOrigin, body: string): Note {
  return { ...context.createIdentity(), ...origin, body, updatedAt: origin.createdAt };
}

export function createMedia(
  context: SampleContext,
  { createdAt, ...owner }: RecordOrigin,
  type: MediaType,
): SampleMedia {
  const identity = context.createIdentity();
  return {
    ...identity,
    ...owner,
    draftId: null,
    type,
    fileUri: `media/${identity.id}.${type === "video" ? "mp4" : "jpg"}`,
    thumbUri: `thumbnails/${identity.id}.jpg`,
    durationSec: type === "video" ? VIDEO_DURATION_SEC : null,
    capturedAt: createdAt,
    isCompressionPending: false,
  };
}
