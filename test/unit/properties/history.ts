import {
  array,
  constant,
  constantFrom,
  integer,
  oneof,
  option,
  record,
  subarray,
} from "fast-check";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { SEVERITIES } from "@/constants/severities";
import { buildCategoryIds, getCategoryIds } from "@/lib/categories/incidentCategoryIds";
import { createId } from "@/lib/createId";
import { listDates } from "@/lib/dates/localDate";
import { mapCategoryFields } from "@/lib/incidents/incidentForm";

import { timeZoneArbitrary } from "./support";
import { buildCategory, buildDailyLog, buildIncident, buildIndividual } from "../../fixtures";
import { setTimeZone } from "../../support/timeZone";

export const INDIVIDUAL = buildIndividual({ name: "Maya" });
const OTHER_INDIVIDUAL = buildIndividual({ name: "Sam" });

/** Spans the end of a month and the end of DST in Europe and in North America. */
const DATES = listDates({ startDate: "2025-10-25", endDate: "2025-11-03" });
const CATEGORIES = [...CATEGORY_KINDS, ...CATEGORY_KINDS].map((kind) => buildCategory({ kind }));

function createIdsArbitrary(kind) {
  return subarray(CATEGORIES.filter((category) => category.kind === kind).map(({ id }) => id));
}

const valuesArbitrary = record({
  individualId: constantFrom(INDIVIDUAL.id, INDIVIDUAL.id, OTHER_INDIVIDUAL.id),
  timeZone: timeZoneArbitrary,
  date: constantFrom(...DATES),
  time: constantFrom(null, "00:00", "01:30", "12:00", "23:59"),
  severity: constantFrom(...SEVERITIES),
  durationMin: option(integer({ min: 0, max: 600 })),
  categoryIds: record(mapCategoryFields(createIdsArbitrary)).map((selection) =>
    buildCategoryIds((kind) => selection[`${kind}Ids`]),
  ),
});

export const historyArbitrary = record({
  incidents: array(
    record({
      // A second version edits the incident, and can move it to the other individual.
      versions: array(valuesArbitrary, { minLength: 1, maxLength: 2 }),
      deletion: constantFrom("none", "none", "none", "undone", "final"),
    }),
    { maxLength: 20, size: "max" },
  ),
  dailyLogDates: subarray(DATES),
  viewerTimeZone: timeZoneArbitrary,
});

export const scopeArbitrary = subarray(DATES, { minLength: 1 }).map((dates) => ({
  individualId: INDIVIDUAL.id,
  dateRange: { startDate: dates[0], endDate: dates.at(-1) },
}));

export const conditionsArbitrary = record({
  severities: oneof(constant([]), subarray([...SEVERITIES])),
  behaviourIds: oneof(constant([]), createIdsArbitrary("behaviour")),
  precipitatorIds: oneof(constant([]), createIdsArbitrary("precipitator")),
  locationIds: oneof(constant([]), createIdsArbitrary("location")),
});

async function writeIncident({ incidents }, { versions, deletion }) {
  const id = createId();
  for (const { timeZone, categoryIds, ...values } of versions) {
    setTimeZone(timeZone);
    await incidents.saveIncident(buildIncident({ id, ...values, ...categoryIds }));
  }
  const deletedIncident = deletion === "none" ? null : await incidents.deleteIncident(id);
  if (deletion === "undone") {
    await incidents.restoreIncident(deletedIncident);
  }
}

export async function writeHistory(repositories, { incidents, dailyLogDates, viewerTimeZone }) {
  await repositories.records.writeRecords({
    individuals: [INDIVIDUAL, OTHER_INDIVIDUAL],
    categories: CATEGORIES,
    dailyLogs: dailyLogDates.map((date) => buildDailyLog({ individualId: INDIVIDUAL.id, date })),
  });
  for (const incident of incidents) {
    await writeIncident(repositories, incident);
  }
  setTimeZone(viewerTimeZone);
}

function matchesAny(filterValues: unknown[] = [], values: unknown[]) {
  return filterValues.length === 0 || values.some((value) => filterValues.includes(value));
}

/** The reference model: applies `filter` to the generated values without SQL. */
export function listExpectedIncidents(history, filter) {
  const { startDate, endDate } = filter.dateRange;
  return history.incidents
    .filter(({ deletion }) => deletion !== "final")
    .map(({ versions }) => versions.at(-1))
    .filter(({ individualId }) => individualId === filter.individualId)
    .filter(({ date }) => date >= startDate && date <= endDate)
    .filter(({ severity }) => matchesAny(filter.severities, [severity]))
    .filter(({ categoryIds }) =>
      CATEGORY_KINDS.every((kind) =>
        matchesAny(filter[`${kind}Ids`], getCategoryIds(categoryIds, kind)),
      ),
    );
}

/** `[date, incidentCount]` for each date in `scope` that has an incident or a daily log. */
export function listExpectedDays(history, scope) {
  const incidents = listExpectedIncidents(history, scope);
  return listDates(scope.dateRange)
    .map((date) => [date, incidents.filter((incident) => incident.date === date).length])
    .filter(([date, incidentCount]) => incidentCount > 0 || history.dailyLogDates.includes(date));
}
