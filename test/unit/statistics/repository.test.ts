import {
  createTestRepositories,
  findCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
} from "../../fixtures";

const dateRange = { startDate: "2026-06-01", endDate: "2026-06-10" };

let repositories;
let statistics;
let filter;

beforeEach(async () => {
  repositories = await createTestRepositories();
  statistics = repositories.statistics;
  filter = { individualId: (await insertIndividual(repositories)).id, dateRange };
});

async function insertIncidents(...overridesList) {
  for (const overrides of overridesList) {
    const { individualId } = filter;
    await insertIncident(repositories, { individualId, date: "2026-06-03", ...overrides });
  }
}

function findIds(...labels) {
  return Promise.all(labels.map(async (label) => (await findCategory(repositories, label)).id));
}

describe("listLoggedDays", () => {
  it("merges incident days with daily logs and omits other days", async () => {
    const { individualId } = filter;
    await insertIncidents({ date: "2026-06-02" }, { date: "2026-06-05" }, { date: "2026-06-05" });
    await insertDailyLog(repositories, { individualId, date: "2026-06-05", gluten: "high" });
    await insertDailyLog(repositories, { individualId, date: "2026-06-07", gluten: "none" });

    expect(await statistics.listLoggedDays(filter)).toMatchObject([
      { date: "2026-06-02", incidentCount: 1, gluten: "unknown" },
      { date: "2026-06-05", incidentCount: 2, gluten: "high" },
      { date: "2026-06-07", incidentCount: 0, gluten: "none" },
    ]);
  });

  it("keeps a day logged when the filter excludes all of its incidents", async () => {
    const behaviourIds = await findIds("Crying");
    await insertIncidents({ date: "2026-06-02" }, { date: "2026-06-03", behaviourIds });

    expect(await statistics.listLoggedDays({ ...filter, behaviourIds })).toMatchObject([
      { date: "2026-06-02", incidentCount: 0 },
      { date: "2026-06-03", incidentCount: 1 },
    ]);
  });
});

describe("getMedianDuration", () => {
  it.each([
    [[1, 5, 60], 5],
    [[2, 2, 5, 60], 3.5],
    [[0, 0, 9], 0],
    [[null, null, 8], 8],
    [[null], null],
  ])("of %j is %p", async (durations, expectedMedian) => {
    await insertIncidents(...durations.map((durationMin) => ({ durationMin })));

    expect(await statistics.getMedianDuration(filter)).toBe(expectedMedian);
  });
});

describe("listCategorySeverities", () => {
  it("counts an incident once in each of its categories, highest count first", async () => {
    const [transitionId, busyId] = await findIds("Transition", "Adult busy");
    await insertIncidents(
      { severity: 1, precipitatorIds: [transitionId, busyId] },
      { severity: 4, precipitatorIds: [busyId], behaviourIds: await findIds("Crying") },
    );

    expect(await statistics.listCategorySeverities(filter, "precipitator")).toMatchObject([
      { category: { label: "Adult busy" }, incidentCount: 2, severityCounts: { 1: 1, 4: 1 } },
      { category: { label: "Transition" }, incidentCount: 1, severityCounts: { 1: 1, 4: 0 } },
    ]);
  });

  it("omits other individuals and dates", async () => {
    const precipitatorIds = await findIds("Transition");
    await insertIncidents({ date: "2026-05-31", precipitatorIds });
    await insertIncident(repositories, { date: "2026-06-03", precipitatorIds });

    expect(await statistics.listCategorySeverities(filter, "precipitator")).toEqual([]);
  });

  it("includes an archived category", async () => {
    const [locationId] = await findIds("Supermarket");
    await insertIncidents({ locationId }, {});
    await repositories.categories.removeCategory(locationId);

    expect(await statistics.listCategorySeverities(filter, "location")).toMatchObject([
      { category: { label: "Supermarket" }, incidentCount: 1 },
    ]);
  });

  it("agrees with requiredCategoryIds under a filter of the same kind", async () => {
    const [cryingId, shoutingId] = await findIds("Crying", "Shouting");
    await insertIncidents(
      { behaviourIds: [cryingId, shoutingId] },
      { behaviourIds: [cryingId] },
      { behaviourIds: [shoutingId] },
    );
    const cryingFilter = { ...filter, behaviourIds: [cryingId] };

    const [, shoutingRow] = await statistics.listCategorySeverities(cryingFilter, "behaviour");
    const listedCount = await repositories.incidents.countIncidents({
      ...cryingFilter,
      requiredCategoryIds: { behaviour: shoutingId },
    });

    expect([shoutingRow.incidentCount, listedCount]).toEqual([1, 1]);
  });
});

it("counts a category's incidents of unknown duration but omits them from its median", async () => {
  const responseIds = await findIds("Gave space");
  await insertIncidents(...[4, 10, null].map((durationMin) => ({ durationMin, responseIds })));

  expect(await statistics.listCategoryDurations(filter, "response")).toMatchObject([
    { category: { label: "Gave space" }, incidentCount: 3, medianDurationMin: 7 },
  ]);
});

it("counts each precipitator, behaviour and response combination of an incident", async () => {
  const precipitatorIds = await findIds("Transition");
  const responseIds = await findIds("Gave space");
  await insertIncidents(
    { precipitatorIds, responseIds, behaviourIds: await findIds("Crying", "Shouting") },
    { precipitatorIds, responseIds, behaviourIds: await findIds("Shouting") },
    { precipitatorIds, behaviourIds: await findIds("Crying") },
  );

  expect(await statistics.listSequences({ ...filter, precipitatorIds }, 5)).toMatchObject([
    { behaviour: { label: "Shouting" }, response: { label: "Gave space" }, incidentCount: 2 },
    { behaviour: { label: "Crying" }, precipitator: { label: "Transition" }, incidentCount: 1 },
  ]);
});
