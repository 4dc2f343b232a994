import { FIRST_PAGE, getIds, OLDEST_FIRST } from "./support";
import {
  buildIncident,
  createTestRepositories,
  findCategory,
  insertIncident,
  insertIndividual,
  insertNote,
} from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

async function listIds(filter, sort = OLDEST_FIRST, page = FIRST_PAGE) {
  return getIds(await repositories.incidents.listIncidents(filter, sort, page));
}

const findCategoryId = async (label) => (await findCategory(repositories, label)).id;

describe("filter", () => {
  it.each([
    [{ severities: [4, 5] }, { severity: 4 }, { severity: 3 }],
    [{ weekday: 0 }, { date: "2026-06-07", time: "00:10" }, { date: "2026-06-08", time: "00:10" }],
    [{ hourRange: { startHour: 6, endHour: 9 } }, { time: "06:00" }, { time: "09:00" }],
    [{ hourRange: { startHour: 0, endHour: 3 } }, { time: "00:00" }, { time: null }],
  ])("%j matches %j and not %j", async (filter, matchingValues, otherValues) => {
    const { id } = await insertIncident(repositories, matchingValues);
    await insertIncident(repositories, otherValues);

    expect(await listIds(filter)).toEqual([id]);
    expect(await repositories.incidents.countIncidents(filter)).toBe(1);
  });

  it("matches one individual", async () => {
    const { id } = await insertIncident(repositories, { individualId });
    await insertIncident(repositories);

    expect(await listIds({ individualId })).toEqual([id]);
  });

  it("ignores empty lists", async () => {
    const { id } = await insertIncident(repositories);

    expect(await listIds({ severities: [], locationIds: [], behaviourIds: [] })).toEqual([id]);
  });

  it("combines categories with OR within a kind and AND between kinds", async () => {
    const behaviourIds = [await findCategoryId("Crying"), await findCategoryId("Shouting")];
    const locationId = await findCategoryId("Home");
    const expected = [
      await insertIncident(repositories, { behaviourIds, locationId }),
      await insertIncident(repositories, { behaviourIds: behaviourIds.slice(1), locationId }),
    ];
    await insertIncident(repositories, { behaviourIds });
    await insertIncident(repositories, { locationId });

    expect(await listIds({ behaviourIds, locationIds: [locationId] })).toEqual(getIds(expected));
  });

  it("matches incidents without any category or note", async () => {
    const { id } = await insertIncident(repositories, { durationMin: 5 });
    await insertIncident(repositories, { locationId: await findCategoryId("Home") });
    await insertIncident(repositories, { behaviourIds: [await findCategoryId("Crying")] });
    await insertNote(repositories, { incidentId: (await insertIncident(repositories)).id });

    expect(await listIds({ isMissingDetails: true })).toEqual([id]);
  });
});

describe("sort", () => {
  it.each([
    ["duration", 0, 10, async (durationMin) => ({ durationMin })],
    [
      "location",
      "Classroom",
      "Home",
      async (label) => ({ locationId: await findCategoryId(label) }),
    ],
    [
      "precipitators",
      "Adult busy",
      "Transition",
      async (label) => ({ precipitatorIds: [await findCategoryId(label)] }),
    ],
  ])("orders by %s with unknown values last", async (column, lowValue, highValue, buildValues) => {
    const high = await insertIncident(repositories, await buildValues(highValue));
    const unknown = await insertIncident(repositories);
    const low = await insertIncident(repositories, await buildValues(lowValue));

    expect(await listIds({}, { column, direction: "ascending" })).toEqual(
      getIds([low, high, unknown]),
    );
    expect(await listIds({}, { column, direction: "descending" })).toEqual(
      getIds([high, low, unknown]),
    );
  });

  it("orders equal severities newest first", async () => {
    const newer = await insertIncident(repositories, { severity: 2, date: "2026-06-02" });
    const older = await insertIncident(repositories, { severity: 2, date: "2026-06-01" });
    const severest = await insertIncident(repositories, { severity: 5, date: "2026-06-03" });

    expect(await listIds({}, { column: "severity", direction: "ascending" })).toEqual(
      getIds([newer, older, severest]),
    );
  });

  it("pages through equal starts without a gap or a repeat", async () => {
    const incidents = [1, 2, 3].map(() => buildIncident({ individualId, date: "2026-06-01" }));
    await repositories.records.writeRecords({ incidents });

    const pages = await Promise.all(
      [0, 2].map((offset) => listIds({}, OLDEST_FIRST, { offset, limit: 2 })),
    );

    expect(pages.flat()).toEqual(getIds(incidents));
  });
});
