import {
  buildIndividual,
  createTestRepositories,
  insertDailyLog,
  insertDraft,
  insertIncident,
  insertIndividual,
  insertMedia,
  insertNote,
} from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

it("trims the name", async () => {
  const individual = buildIndividual({ name: " Zoë " });

  await repositories.individuals.saveIndividual(individual);

  expect(await repositories.individuals.getIndividual(individual.id)).toMatchObject({
    name: "Zoë",
  });
});

it("appends a revision ID on update and keeps createdAt", async () => {
  const individual = await insertIndividual(repositories, { createdAt: 1000 });

  await repositories.individuals.saveIndividual({ ...individual, name: "Alex" });

  expect(await repositories.individuals.getIndividual(individual.id)).toMatchObject({
    createdAt: 1000,
    revisionIds: [...individual.revisionIds, expect.any(String)],
  });
});

it("keeps child rows on update", async () => {
  await insertIncident(repositories, { individualId });

  await repositories.individuals.saveIndividual(buildIndividual({ id: individualId }));

  expect(await repositories.incidents.countIncidents({ individualId })).toBe(1);
});

it.each([
  ["photos/new.jpg", ["photos/old.jpg"]],
  ["photos/old.jpg", ["photos/new.jpg"]],
])("queues only the unreferenced photo after saving with %s", async (photoUri, expected) => {
  const individual = await insertIndividual(repositories, { photoUri: "photos/old.jpg" });
  await repositories.fileDeletions.enqueuePaths(["photos/new.jpg"]);

  await repositories.individuals.saveIndividual({ ...individual, photoUri });

  expect(await repositories.fileDeletions.listQueuedPaths()).toEqual(expected);
});

it("lists individuals oldest first with the start of their last incident", async () => {
  const oldest = await insertIndividual(repositories, { createdAt: 1000 });
  const { startAt } = await insertIncident(repositories, { individualId, date: "2026-06-02" });
  await insertIncident(repositories, { individualId, date: "2026-06-01" });

  expect(await repositories.individuals.listIndividuals()).toMatchObject([
    { id: oldest.id, lastIncident: null },
    { id: individualId, lastIncident: { startAt, utcOffsetMin: 60, isTimeKnown: true } },
  ]);
});

it("counts records without draft media", async () => {
  const draft = await insertDraft(repositories, { individualId });
  await insertMedia(repositories, { draftId: draft.id });
  await insertMedia(repositories, { individualId });
  await insertNote(repositories, { individualId });

  expect(await repositories.individuals.countRecords(individualId)).toEqual({
    incidentCount: 0,
    dailyLogCount: 0,
    noteCount: 1,
    mediaCount: 1,
    interventionCount: 0,
  });
});

describe("getLoggedRange", () => {
  it("is null without records", async () => {
    expect(await repositories.individuals.getLoggedRange(individualId)).toBeNull();
  });

  it("spans the incidents and daily logs of one individual", async () => {
    await insertDailyLog(repositories, { individualId, date: "2026-05-01" });
    await insertIncident(repositories, { individualId, date: "2026-06-01" });
    await insertIncident(repositories, { date: "2026-07-01" });

    expect(await repositories.individuals.getLoggedRange(individualId)).toEqual({
      startDate: "2026-05-01",
      endDate: "2026-06-01",
    });
  });

  it("spans every individual when id is omitted", async () => {
    await insertIncident(repositories, { date: "2026-05-01" });
    await insertDailyLog(repositories, { date: "2026-07-01" });

    expect(await repositories.individuals.getLoggedRange()).toEqual({
      startDate: "2026-05-01",
      endDate: "2026-07-01",
    });
  });
});
