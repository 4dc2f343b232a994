import type { Timestamp } from "@/types/dates";
import type { Category, MediaType, Note } from "@/types/entities";

import {
  createIndividual,
  createInterventions,
  createMedia,
  createNote,
  getGeneralOrigin,
  getIncidentOrigin,
  type SampleRecords,
} from "./createRecords";
import { generateDays } from "./generateDays";
import { generateIncident, type SampleIncident } from "./generateIncident";
import { MAYA_PROFILE } from "./profiles/maya";
import { THEO_PROFILE } from "./profiles/theo";
import type { Profile } from "./profiles/types";
import { samplePoisson } from "./random";
import { createSampleContext, type SampleContext } from "./sampleContext";

const MAYA_SEED = 1;
const THEO_SEED = 1001;
const DAY_COUNT = 182;
// Notes and media are attached to every third incident, starting with the newest.
const ATTACHMENT_INTERVAL = 3;

function createIncidentNotes(
  context: SampleContext,
  profile: Profile,
  samples: SampleIncident[],
): Note[] {
  return profile.situations.flatMap((situation) => {
    const matchingSamples = samples.filter((sample) => sample.situation === situation);
    return situation.notes.flatMap((body, index) => {
      const sample = matchingSamples[index * ATTACHMENT_INTERVAL];
      return sample ? createNote(context, getIncidentOrigin(sample.incident), body) : [];
    });
  });
}

function generateHistory(
  context: SampleContext,
  profile: Profile,
  dayCount: number,
  incidentMediaTypes: MediaType[],
): SampleRecords {
  const individual = createIndividual(context, profile, dayCount);
  const days = generateDays(context, profile, individual.id, dayCount);
  const samples = days
    .flatMap((day) =>
      Array.from({ length: samplePoisson(context.random, day.expectedIncidentCount) }, () =>
        generateIncident(context, profile, day),
      ),
    )
    .filter(({ incident }) => incident.startAt <= context.now)
    .sort((first, second) => second.incident.startAt - first.incident.startAt);
  const incidents = samples.map(({ incident }) => incident);
  const generalNotes = profile.generalNotes.map(({ daysAgo, body }) =>
    createNote(context, getGeneralOrigin(context, individual.id, daysAgo), body),
  );
  const incidentMedia = incidentMediaTypes.map((type, index) =>
    createMedia(context, getIncidentOrigin(incidents[index * ATTACHMENT_INTERVAL]!), type),
  );
  const generalMedia = [6, 33].map((daysAgo) =>
    createMedia(context, getGeneralOrigin(context, individual.id, daysAgo), "photo"),
  );
  return {
    individuals: [individual],
    incidents,
    dailyLogs: days.map(({ dailyLog }) => dailyLog),
    notes: [...generalNotes, ...createIncidentNotes(context, profile, samples)],
    media: [...incidentMedia, ...generalMedia],
    interventions: createInterventions(context, profile, individual.id),
  };
}

/** Two children with six months of records that end at `now`. */
export function generateSampleRecords(categories: Category[], now: Timestamp): SampleRecords {
  const mayaContext = createSampleContext(MAYA_SEED, categories, now);
  const theoContext = createSampleContext(THEO_SEED, categories, now);
  const maya = generateHistory(mayaContext, MAYA_PROFILE, DAY_COUNT, [
    "photo",
    "video",
    "photo",
    "photo",
  ]);
  const theo = generateHistory(theoContext, THEO_PROFILE, DAY_COUNT - 10, ["photo"]);
  return {
    individuals: [...maya.individuals, ...theo.individuals],
    incidents: [...maya.incidents, ...theo.incidents],
    dailyLogs: [...maya.dailyLogs, ...theo.dailyLogs],
    notes: [...maya.notes, ...theo.notes],
    media: [...maya.media, ...theo.media],
    interventions: [...maya.interventions, ...theo.interventions],
  };
}
