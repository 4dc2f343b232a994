import { createTestRepositories, insertIndividual, insertIntervention } from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

it("lists the individual's interventions oldest first", async () => {
  const newer = await insertIntervention(repositories, { individualId, date: "2026-06-02" });
  const older = await insertIntervention(repositories, { individualId, date: "2026-06-01" });
  await insertIntervention(repositories);

  expect(await repositories.interventions.listInterventions(individualId)).toEqual([older, newer]);
});

it("saves an edit as a revision", async () => {
  const intervention = await insertIntervention(repositories);

  await repositories.interventions.saveIntervention({ ...intervention, label: "New class" });

  expect(await repositories.interventions.getIntervention(intervention.id)).toMatchObject({
    label: "New class",
    revisionIds: [...intervention.revisionIds, expect.any(String)],
  });
});
