import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { toDeviceDate } from "@/lib/dates/localDate";
import type { CategoryKind, Incident, IncidentCategoryIds, Severity } from "@/types/entities";
import { millisecondsInMinute } from "date-fns/constants";

import type { SampleDay } from "./generateDays";
import type { Profile, Situation } from "./profiles/types";
import { sampleNormal } from "./random";
import type { SampleContext } from "./sampleContext";
import { sampleInteger, sampleRanked, sampleWeighted } from "./sampling";

const SEVERITY_ONLY_PROBABILITY = 0.03;
const SECOND_CATEGORY_PROBABILITY = 0.4;

const NO_CATEGORY_IDS: IncidentCategoryIds = {
  behaviourIds: [],
  precipitatorIds: [],
  locationId: null,
  responseIds: [],
  mitigatorIds: [],
  resolutionId: null,
};

export interface SampleIncident {
  incident: Incident;
  situation: Situation;
}

function sampleCategoryIds(context: SampleContext, { labels }: Situation): IncidentCategoryIds {
  const sampleId = (kind: CategoryKind): string =>
    context.getCategoryId(kind, sampleRanked(context.random, labels[kind]));
  const sampleIds = (kind: CategoryKind): string[] =>
    context.random() < SECOND_CATEGORY_PROBABILITY
      ? [...new Set([sampleId(kind), sampleId(kind)])]
      : [sampleId(kind)];
  return {
    behaviourIds: sampleIds("behaviour"),
    precipitatorIds: sampleIds("precipitator"),
    locationId: sampleId("location"),
    responseIds: sampleIds("response"),
    mitigatorIds: sampleIds("mitigator"),
    resolutionId: sampleId("resolution"),
  };
}

export function generateIncident(
  context: SampleContext,
  profile: Profile,
  { dailyLog, dayType }: SampleDay,
): SampleIncident {
  const { random } = context;
  const situation = sampleWeighted(random, profile.situations, ({ weights }) => weights[dayType]);
  const [startHour, endHour] = situation.hourRange;
  const minuteOfDay = sampleInteger(random, startHour * 60, endHour * 60);
  const startAt = toDeviceDate(dailyLog.date).setHours(0, minuteOfDay);
  const unboundedSeverity = Math.round(situation.typicalSeverity + sampleNormal(random, 0.9));
  const severity = Math.min(5, Math.max(1, unboundedSeverity)) as Severity;
  const durationMin = Math.round(severity * 3.5 * Math.exp(sampleNormal(random, 0.5)));
  const createdAt = Math.min(context.now, startAt + durationMin * millisecondsInMinute);
  const details =
    random() < SEVERITY_ONLY_PROBABILITY
      ? { ...NO_CATEGORY_IDS, durationMin: null }
      : { ...sampleCategoryIds(context, situation), durationMin };
  return {
    situation,
    incident: {
      ...context.createIdentity(),
      ...createStartFromInstant(startAt),
      ...details,
      individualId: dailyLog.individualId,
      localDate: dailyLog.date,
      severity,
      receivedFrom: null,
      createdAt,
      updatedAt: createdAt,
    },
  };
}
