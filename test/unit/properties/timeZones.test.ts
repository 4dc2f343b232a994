import { assert, asyncProperty, constantFrom, integer, property, record } from "fast-check";

import { REGION_CONVENTIONS, REGIONS } from "@/constants/regions";
import {
  changeStart,
  createStartFromInstant,
  createStartFromWallClock,
  getStartDate,
  getStartTime,
} from "@/lib/dates/incidentStart";
import { addDays, toDeviceDate, toLocalDate } from "@/lib/dates/localDate";
import { createFormatter } from "@/lib/i18n/createFormatter";
import { createI18n } from "@/lib/i18n/createI18n";

import { SEED, timeZoneArbitrary } from "./support";
import { buildIncident, createTestRepositories, insertIndividual } from "../../fixtures";
import { setTimeZone } from "../../support/timeZone";
import { exportRecords } from "../csv/support";
import { FIRST_PAGE, OLDEST_FIRST } from "../database/support";

const PARAMETERS = { seed: SEED, numRuns: 200 };

/** Both DST transitions of 2025 in North America, Europe, Australia and New Zealand. */
const TRANSITION_DATES = [
  "2025-03-09",
  "2025-03-30",
  "2025-04-06",
  "2025-09-28",
  "2025-10-05",
  "2025-10-26",
  "2025-11-02",
];

const dateArbitrary = constantFrom(
  ...TRANSITION_DATES.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]),
);
/** Includes times that a transition skips or repeats. */
const timeArbitrary = constantFrom(null, "00:00", "00:30", "01:30", "02:15", "03:00", "23:59");
const entryArbitrary = record({
  timeZone: timeZoneArbitrary,
  date: dateArbitrary,
  time: timeArbitrary,
});

function createStart({ timeZone, date, time }) {
  setTimeZone(timeZone);
  return createStartFromWallClock(date, time);
}

it("stores an instant as the date and time that the local clock shows", () => {
  const minuteArbitrary = integer({ min: 0, max: 24 * 60 });

  assert(
    property(timeZoneArbitrary, dateArbitrary, minuteArbitrary, (timeZone, date, minute) => {
      const instant = Date.parse(date) + minute * 60_000;
      setTimeZone(timeZone);

      const start = createStartFromInstant(instant);

      // The Swedish locale formats as ISO 8601.
      expect(`${getStartDate(start)} ${getStartTime(start)}:00`).toBe(
        new Date(instant).toLocaleString("sv-SE", { timeZone }),
      );
    }),
    PARAMETERS,
  );
});

it("stores the date and time that an edit in any time zone enters", () => {
  assert(
    property(entryArbitrary, entryArbitrary, (entry, { timeZone, date, time }) => {
      const start = createStart(entry);
      setTimeZone(timeZone);

      const editedStart = changeStart(start, toLocalDate(toDeviceDate(date)), time);

      expect([getStartDate(editedStart), getStartTime(editedStart)]).toEqual([date, time]);
    }),
    PARAMETERS,
  );
});

it.each(REGIONS)("formats a start identically in every time zone for region %s", (region) => {
  const { t } = createI18n(REGION_CONVENTIONS[region].spelling);
  const formatStart = (start) => createFormatter(t, region, "2026-06-10").formatStart(start);

  assert(
    property(entryArbitrary, timeZoneArbitrary, (entry, viewerTimeZone) => {
      const start = createStart(entry);
      const expectedText = formatStart(start);

      setTimeZone(viewerTimeZone);

      expect(formatStart(start)).toBe(expectedText);
    }),
    { ...PARAMETERS, numRuns: 25 },
  );
});

it("keeps the day in Calendar, Table and CSV after a save in another time zone", async () => {
  const repositories = await createTestRepositories();
  const { incidents } = repositories;

  await assert(
    asyncProperty(entryArbitrary, timeZoneArbitrary, async (entry, laterTimeZone) => {
      const { date, time } = entry;
      const { id: individualId } = await insertIndividual(repositories);
      const scope = { individualId, dateRange: { startDate: date, endDate: date } };
      const { id } = await incidents.saveIncident(
        buildIncident({ individualId, ...createStart(entry) }),
      );

      setTimeZone(laterTimeZone);
      await incidents.saveIncident({ ...(await incidents.getIncident(id)), severity: 5 });

      expect(await incidents.listDaySummaries(individualId, scope.dateRange)).toMatchObject([
        { date },
      ]);
      expect(await incidents.listIncidents(scope, OLDEST_FIRST, FIRST_PAGE)).toMatchObject([
        { id },
      ]);
      expect(await exportRecords(repositories, scope)).toMatchObject([{ date, time: time ?? "" }]);
    }),
    { ...PARAMETERS, numRuns: 60 },
  );
});
