import { openRepositories } from "@/database/openRepositories";
import { listDates, toDeviceDate } from "@/lib/dates/localDate";
import { compareFactors } from "@/lib/statistics/compareFactors";
import { compareIntervention } from "@/lib/statistics/compareIntervention";
import type { Category } from "@/types/entities";

import { generateLargeRecords } from "../../../dev/scenarios/generateLargeRecords";
import { generateSampleRecords } from "../../../dev/scenarios/generateSampleRecords";
import { createSqlDriver } from "../../fakes/sqlDriver";

// The generated history depends on the weekday of the current date.
const WEEK_DATES = listDates({ startDate: "2026-06-01", endDate: "2026-06-07" });
const NOW = toDeviceDate("2026-06-07", "00:05").getTime();

let categories: Category[];

beforeAll(async () => {
  const repositories = await openRepositories(createSqlDriver());
  categories = await repositories.categories.listCategories();
});

function generateHistory(name: string, today: string) {
  const records = generateSampleRecords(categories, toDeviceDate(today).getTime());
  const { id } = records.individuals.find((individual) => individual.name === name)!;
  const isOwned = ({ individualId }: { individualId: string }) => individualId === id;
  const incidents = records.incidents.filter(isOwned);
  const loggedDays = records.dailyLogs.filter(isOwned).map((dailyLog) => ({
    ...dailyLog,
    incidentCount: incidents.filter(({ localDate }) => localDate === dailyLog.date).length,
  }));
  return { loggedDays: loggedDays.reverse(), interventions: records.interventions.filter(isOwned) };
}

function listPatternFactors(name: string, today: string) {
  return compareFactors(generateHistory(name, today).loggedDays, today)
    .filter(({ state }) => state === "pattern")
    .map(({ factor }) => factor);
}

describe("generateSampleRecords", () => {
  it("is deterministic", () => {
    expect(generateSampleRecords(categories, NOW)).toEqual(generateSampleRecords(categories, NOW));
  });

  it("has no incident in the future", () => {
    const { incidents } = generateSampleRecords(categories, NOW);

    expect(incidents.filter(({ startAt }) => startAt > NOW)).toEqual([]);
  });

  // The Chromium tests expect an incident that they log for Maya to be her only one that day.
  it.each(WEEK_DATES)("gives Maya no incident on the current date, %s", (today) => {
    const now = toDeviceDate(today, "23:59").getTime();
    const { individuals, incidents } = generateSampleRecords(categories, now);
    const { id } = individuals.find(({ name }) => name === "Maya")!;

    expect(incidents).not.toContainEqual(
      expect.objectContaining({ individualId: id, localDate: today }),
    );
  });

  it.each(WEEK_DATES)("gives Maya only a sleep pattern on %s", (today) => {
    expect(listPatternFactors("Maya", today)).toEqual(["sleep"]);
  });

  it.each(WEEK_DATES)("gives Theo no pattern on %s", (today) => {
    expect(listPatternFactors("Theo", today)).toEqual([]);
  });

  it.each(WEEK_DATES)("has fewer incidents after Maya's support plan on %s", (today) => {
    const { loggedDays, interventions } = generateHistory("Maya", today);
    const supportPlan = interventions.find(({ kind }) => kind === "supportPlan")!;

    const comparison = compareIntervention(supportPlan, interventions, loggedDays, today);

    expect(comparison).toMatchObject({ state: "significant", direction: "fewer" });
  });
});

describe("generateLargeRecords", () => {
  it("scales notes and media with incidentCount", () => {
    const { incidents, notes, media } = generateLargeRecords(categories, NOW, 100);

    expect([incidents.length, notes.length, media.length]).toEqual([100, 50, 20]);
  });
});
