import { addDays, getWeekday, toDeviceDate } from "@/lib/dates/localDate";
import type { DailyLog, MedicationDose } from "@/types/entities";

import type { Profile } from "./profiles/types";
import type { SampleContext } from "./sampleContext";
import { sampleRanked } from "./sampling";

const UNLOGGED_DAY_PROBABILITY = 0.08;

export interface SampleDay {
  dailyLog: DailyLog;
  dayType: "weekday" | "weekend";
  expectedIncidentCount: number;
}

function listDoses(context: SampleContext, profile: Profile, daysAgo: number): MedicationDose[] {
  const dosesByName = new Map<string, MedicationDose>();
  const date = addDays(context.today, -daysAgo);
  for (const { startDaysAgo, ...dose } of profile.medications) {
    if (startDaysAgo >= daysAgo && toDeviceDate(date, dose.time).getTime() <= context.now) {
      dosesByName.set(dose.name, { id: context.createIdentity().id, ...dose });
    }
  }
  return [...dosesByName.values()];
}

function generateDay(
  context: SampleContext,
  profile: Profile,
  individualId: string,
  daysAgo: number,
): SampleDay {
  const date = addDays(context.today, -daysAgo);
  const dayType = [0, 6].includes(getWeekday(date)) ? "weekend" : "weekday";
  const identity = context.createIdentity();
  const [revisionId = identity.id] = identity.revisionIds;
  const dailyLog: DailyLog = {
    ...identity,
    individualId,
    date,
    gluten: sampleRanked(context.random, ["some", "none", "high", "unknown"]),
    casein: sampleRanked(context.random, ["none", "some", "high", "unknown"]),
    sleep: sampleRanked(context.random, ["good", "poor", "ok"]),
    medicationDoses: listDoses(context, profile, daysAgo).map((dose) => ({ ...dose, revisionId })),
    updatedAt: Math.min(context.now, toDeviceDate(date, "21:00").getTime()),
  };
  const sleepRateRatio = dailyLog.sleep === "poor" ? profile.poorSleepRateRatio : 1;
  const expectedIncidentCount = profile.interventions
    .filter((intervention) => intervention.daysAgo >= daysAgo)
    .reduce(
      (rate, { rateRatio }) => rate * rateRatio,
      profile.incidentsPerDay[dayType] * sleepRateRatio,
    );
  return { dailyLog, dayType, expectedIncidentCount };
}

/** Returns the logged days among the `dayCount` days that end today, newest first. */
export function generateDays(
  context: SampleContext,
  profile: Profile,
  individualId: string,
  dayCount: number,
): SampleDay[] {
  return Array.from({ length: dayCount }, (_, daysAgo) =>
    generateDay(context, profile, individualId, daysAgo),
  ).filter(() => context.random() >= UNLOGGED_DAY_PROBABILITY);
}
