import { FIRST_PAGE, OLDEST_FIRST, openTestDatabase, YEAR_2026 } from "./support";
import { buildIncident, buildNote, insertIndividual } from "../../fixtures";

const LARGE_TABLE_SCAN = /^SCAN (incidents|incident_categories|daily_logs|notes|media)\b/m;

async function explainOperation(runOperation) {
  const { driver, repositories } = await openTestDatabase();
  const { id } = await insertIndividual(repositories);
  const executeStatement = jest.spyOn(driver, "executeStatement");
  await runOperation(repositories, id);
  const plans = await Promise.all(
    [...executeStatement.mock.calls].map(([sql, parameters]) =>
      driver.executeStatement(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  return plans
    .flat()
    .map(({ detail }) => detail)
    .join("\n");
}

it.each([
  ["listIndividuals", ({ individuals }) => individuals.listIndividuals()],
  ["getLoggedRange", ({ individuals }) => individuals.getLoggedRange()],
  ["isDateLogged", ({ incidents }) => incidents.isDateLogged("2026-06-01")],
  [
    "saveIncident",
    ({ incidents }, individualId) =>
      incidents.saveIncident(buildIncident({ individualId }), {
        notes: [buildNote()],
        draftId: "draft",
      }),
  ],
])("%s scans no large table", async (_, runOperation) => {
  const plan = await explainOperation(runOperation);

  expect(plan).toContain("SEARCH incidents");
  expect(plan).not.toMatch(LARGE_TABLE_SCAN);
});

it("reads day summaries from a range of a covering index", async () => {
  const plan = await explainOperation(({ incidents }, id) =>
    incidents.listDaySummaries(id, YEAR_2026),
  );

  expect(plan).toContain("COVERING INDEX incidents_by_date (individual_id=? AND local_date>?");
});

it("reads a page in date order from a range of the start index", async () => {
  const plan = await explainOperation(({ incidents }, individualId) =>
    incidents.listIncidents({ individualId, dateRange: YEAR_2026 }, OLDEST_FIRST, FIRST_PAGE),
  );

  expect(plan).toContain("incidents_by_start (individual_id=? AND start_at>?");
});

it("counts incidents without details from the partial index", async () => {
  const plan = await explainOperation(({ incidents }, individualId) =>
    incidents.countIncidents({ individualId, isMissingDetails: true }),
  );

  expect(plan).toContain("incidents_without_details");
});
