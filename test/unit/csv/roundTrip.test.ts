import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  option,
  record,
  string,
  subarray,
} from "fast-check";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { buildCategoryIds, getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { createStartFromInstant, getStartTime } from "@/lib/dates/incidentStart";

import { exportText, importText, parseText, planText } from "./support";
import { createFakeDevice } from "../../fakes/device";
import { insertCategory, insertIncident, insertIndividual, insertNote } from "../../fixtures";
import { setTimeZone } from "../../support/timeZone";

const PARAMETERS = { seed: 20260603, numRuns: 25 };

const textArbitrary = string({
  unit: constantFrom(..."aZë9 ,\"'=+-@|.?😀"),
  minLength: 1,
  maxLength: 20,
})
  .map((text) => text.trim())
  .filter(Boolean);
const timeZoneArbitrary = constantFrom(
  "Europe/London",
  "America/New_York",
  "Asia/Kolkata",
  "Pacific/Auckland",
);
const historyArbitrary = record({
  name: textArbitrary,
  label: textArbitrary,
  sourceTimeZone: timeZoneArbitrary,
  targetTimeZone: timeZoneArbitrary,
  incidents: array(
    record({
      startAt: integer({ min: Date.UTC(2020, 0), max: Date.UTC(2026, 0) }),
      isTimeKnown: boolean(),
      durationMin: option(integer({ min: 0, max: 600 })),
      severity: integer({ min: 1, max: 5 }),
      categoryIndexes: subarray([2, 4, 7, 8]),
      body: option(textArbitrary),
    }),
    { minLength: 1, maxLength: 8 },
  ),
});

async function createSourceDevice({ name, label, sourceTimeZone, incidents }) {
  setTimeZone(sourceTimeZone);
  const device = await createFakeDevice();
  const { repositories } = device;
  const { id: individualId } = await insertIndividual(repositories, { name });
  for (const kind of CATEGORY_KINDS) {
    await insertCategory(repositories, { kind, label });
  }
  const categories = await repositories.categories.listCategories();
  for (const { categoryIndexes, body, ...values } of incidents) {
    const categoryIds = buildCategoryIds((kind) =>
      categoryIndexes.map(
        (index) => categories.filter((category) => category.kind === kind)[index].id,
      ),
    );
    const incident = await insertIncident(repositories, {
      individualId,
      ...createStartFromInstant(values.startAt),
      ...values,
      ...categoryIds,
    });
    if (body) {
      await insertNote(repositories, { incidentId: incident.id, body });
    }
  }
  return device;
}

async function describeIncidents({ repositories: { categories, csvExport } }) {
  const labels = new Map((await categories.listCategories()).map(({ id, label }) => [id, label]));
  const incidents = await csvExport.listIncidentsById(await csvExport.listIncidentIds({}));
  return incidents
    .map((incident) =>
      JSON.stringify([
        incident.localDate,
        getStartTime(incident),
        incident.durationMin,
        incident.severity,
        CATEGORY_KINDS.map((kind) => getCategoryIds(incident, kind).map((id) => labels.get(id))),
        incident.noteText,
      ]),
    )
    .sort();
}

it("preserves each incident through export and import on another phone", async () => {
  await assert(
    asyncProperty(historyArbitrary, async (history) => {
      const source = await createSourceDevice(history);
      const target = await createFakeDevice();
      setTimeZone(history.targetTimeZone);

      await importText(target, await exportText(source.repositories));

      expect(await describeIncidents(target)).toEqual(await describeIncidents(source));
    }),
    PARAMETERS,
  );
});

it("recognizes every row of any export on the phone that wrote it", async () => {
  await assert(
    asyncProperty(historyArbitrary, async (history) => {
      const device = await createSourceDevice(history);

      const plan = await planText(device, await exportText(device.repositories));

      expect(plan.duplicateCount).toBe(history.incidents.length);
    }),
    PARAMETERS,
  );
});

it("asks no question about an export whose name and note columns were deleted", () => {
  const { rows } = parseText("date,severity,behaviours,precipitators,mitigators\n2026-06-03,3,,,");

  expect(rows).toMatchObject([{ severity: 3 }]);
});
