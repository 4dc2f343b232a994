import { createId } from "@/lib/createId";
import { categorySchema } from "@/lib/validation/category";
import { dailyLogSchema, medicationDoseSchema } from "@/lib/validation/dailyLog";
import { incidentInputSchema, incidentSchema } from "@/lib/validation/incident";
import { individualInputSchema, individualSchema } from "@/lib/validation/individual";
import { interventionSchema } from "@/lib/validation/intervention";
import { mediaSchema } from "@/lib/validation/media";
import { noteSchema } from "@/lib/validation/note";

import {
  buildCategory,
  buildDailyLog,
  buildIncident,
  buildIndividual,
  buildIntervention,
  buildMedia,
  buildMedicationDose,
  buildNote,
} from "../../fixtures";

const NOW = Date.parse("2026-06-10T12:00Z");

function listMessages(schema, value) {
  return schema.safeParse(value).error?.issues.map(({ message }) => message) ?? [];
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

it.each([
  ["an 80-character name", individualSchema, buildIndividual({ name: "x".repeat(80) })],
  ["a stored future birth date", individualSchema, buildIndividual({ birthDate: "2026-06-11" })],
  ["a default category", categorySchema, buildCategory({ revisionIds: [] })],
  ["a stored future start", incidentSchema, buildIncident({ date: "2026-06-11" })],
  ["a duration of 0", incidentSchema, buildIncident({ durationMin: 0 })],
  ["a duration of 600", incidentSchema, buildIncident({ durationMin: 600 })],
  ["a leap day", dailyLogSchema, buildDailyLog({ date: "2024-02-29" })],
  [
    "a blank dose",
    dailyLogSchema,
    buildDailyLog({ medicationDoses: [buildMedicationDose({ dose: "" })] }),
  ],
  ["a 50,000-character note", noteSchema, buildNote({ body: " x".repeat(25_000) })],
  ["a recording over 600 s", mediaSchema, buildMedia({ type: "video", durationSec: 600.4 })],
  ["an intervention", interventionSchema, buildIntervention()],
])("accepts %s unchanged", (_, schema, record) => {
  expect(schema.parse(record)).toEqual(record);
});

it.each([
  ["nameRequired", individualSchema, buildIndividual({ name: "  " })],
  ["nameTooLong", individualSchema, buildIndividual({ name: "x".repeat(81) })],
  [
    "severityDescriptionTooLong",
    individualSchema,
    buildIndividual({ severityDescriptions: { 1: "x".repeat(121) } }),
  ],
  ["birthDateInFuture", individualInputSchema, buildIndividual({ birthDate: "2026-06-11" })],
  ["categoryLabelRequired", categorySchema, buildCategory({ label: "" })],
  ["categoryLabelTooLong", categorySchema, buildCategory({ label: "x".repeat(41) })],
  ["categoryLabelHasSemicolon", categorySchema, buildCategory({ label: "a;b" })],
  ["severityRequired", incidentSchema, buildIncident({ severity: null })],
  ["startInFuture", incidentInputSchema, buildIncident({ startAt: NOW + 300_001 })],
  ["dateInvalid", dailyLogSchema, buildDailyLog({ date: "2026-02-29" })],
  ["timeInvalid", medicationDoseSchema, buildMedicationDose({ time: "24:00" })],
  ["medicationNameRequired", medicationDoseSchema, buildMedicationDose({ name: " " })],
  ["medicationDoseTooLong", medicationDoseSchema, buildMedicationDose({ dose: "x".repeat(31) })],
  ["noteRequired", noteSchema, buildNote({ body: " \n" })],
  ["noteTooLong", noteSchema, buildNote({ body: "x".repeat(50_001) })],
  ["interventionKindRequired", interventionSchema, buildIntervention({ kind: null })],
  ["interventionLabelRequired", interventionSchema, buildIntervention({ label: "" })],
])("reports %s", (key, schema, record) => {
  expect(listMessages(schema, record)).toEqual([`validation.${key}`]);
});

it("accepts a start exactly 5 minutes in the future", () => {
  expect(listMessages(incidentInputSchema, buildIncident({ startAt: NOW + 300_000 }))).toEqual([]);
});

it("accepts today as a birth date", () => {
  expect(listMessages(individualInputSchema, buildIndividual({ birthDate: "2026-06-10" }))).toEqual(
    [],
  );
});

it.each([-1, 601, 1.5, NaN])("rejects durationMin %d", (durationMin) => {
  expect(listMessages(incidentSchema, buildIncident({ durationMin }))).toEqual([
    "validation.durationInvalid",
  ]);
});

it.each([
  "../a.jpg",
  "media/../../a.jpg",
  "/media/a.jpg",
  "file:///a.jpg",
  "media\\a.jpg",
  "media/%2e%2e/a.jpg",
  "SQLite/ebbnote.db",
  "",
])("rejects fileUri %j", (fileUri) => {
  expect(mediaSchema.safeParse(buildMedia({ fileUri })).success).toBe(false);
});

it("rejects media with both an incident and a draft", () => {
  expect(
    mediaSchema.safeParse(buildMedia({ incidentId: createId(), draftId: createId() })).success,
  ).toBe(false);
});

it("rejects an ID that is not a UUID", () => {
  expect(noteSchema.safeParse(buildNote({ id: "1" })).success).toBe(false);
});
