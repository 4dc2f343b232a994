import type { Timestamp } from "@/types/dates";
import type { Category } from "@/types/entities";

import {
  createIndividual,
  createInterventions,
  createMedia,
  createNote,
  getIncidentOrigin,
  type SampleRecords,
} from "./createRecords";
import { generateDays } from "./generateDays";
import { generateIncident, type SampleIncident } from "./generateIncident";
import { MAYA_PROFILE } from "./profiles/maya";
import { createSampleContext } from "./sampleContext";
import { sampleInteger, sampleRanked } from "./sampling";

const SEED = 5000;
const DAY_COUNT = 5 * 365;
const MAX_NOTE_COUNT = 50_000;
const MAX_MEDIA_COUNT = 2000;

function selectEvenly(samples: SampleIncident[], count: number): SampleIncident[] {
  return Array.from(
    { length: count },
    (_, index) => samples[Math.floor((index * samples.length) / count)]!,
  );
}

/** One child with exactly `incidentCount` incidents over the five years that end yesterday. */
export function generateLargeRecords(
  categories: Category[],
  now: Timestamp,
  incidentCount: number,
): SampleRecords {
  const context = createSampleContext(SEED, categories, now);
  const { random, today } = context;
  const individual = createIndividual(context, MAYA_PROFILE, DAY_COUNT);
  const days = generateDays(context, MAYA_PROFILE, individual.id, DAY_COUNT).filter(
    ({ dailyLog }) => dailyLog.date < today,
  );
  // Oldest first, so that IDs ascend with time as they do on a phone.
  const samples = Array.from({ length: incidentCount }, () => sampleInteger(random, 0, days.length))
    .sort((firstIndex, secondIndex) => secondIndex - firstIndex)
    .map((dayIndex) => generateIncident(context, MAYA_PROFILE, days[dayIndex]!));
  return {
    individuals: [individual],
    incidents: samples.map(({ incident }) => incident),
    dailyLogs: days.map(({ dailyLog }) => dailyLog),
    notes: selectEvenly(samples, Math.min(incidentCount / 2, MAX_NOTE_COUNT)).map(
      ({ incident, situation }) =>
        createNote(context, getIncidentOrigin(incident), sampleRanked(random, situation.notes)),
    ),
    media: selectEvenly(samples, Math.min(incidentCount / 5, MAX_MEDIA_COUNT)).map(({ incident }) =>
      createMedia(context, getIncidentOrigin(incident), "photo"),
    ),
    interventions: createInterventions(context, MAYA_PROFILE, individual.id),
  };
}
