import { screen } from "@testing-library/react-native";

import { LONG_TOAST_TIMEOUT_MS } from "@/components/ToastHost";

import { isEditorOpen, openNewIncident, openSavedIncident } from "./support";
import {
  findCategory,
  insertIncident,
  insertIndividual,
  insertMedia,
  insertNote,
} from "../../fixtures";
import { advanceTime, restartApp } from "../../support/app";
import {
  confirmDatePicker,
  confirmTimePicker,
  enterText,
  openIndividual,
  pressButton,
  pressElement,
  selectMenuAction,
  selectSeverity,
} from "../../support/interactions";
import { createDeviceWithIndividual, listIncidents } from "../../support/records";
import { setTimeZone } from "../../support/timeZone";

let device;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
});

function insertTodaysIncident(overrides = {}) {
  return insertIncident(device.repositories, { individualId: device.individualId, ...overrides });
}

async function insertIncidentWithAttachments() {
  const { fileSystem } = device.adapters;
  const { id: incidentId } = await insertTodaysIncident();
  const note = await insertNote(device.repositories, { incidentId });
  const media = await insertMedia(device.repositories, { incidentId });
  fileSystem.writeFile(fileSystem.resolveDocumentUri(media.fileUri), "photo");
  return { note, media };
}

describe("editing", () => {
  it("keeps the local time and offset after the device changes time zone", async () => {
    setTimeZone("America/New_York");
    jest.setSystemTime(Date.parse("2026-07-10T21:30:00-04:00"));
    await openNewIncident(device);
    await selectSeverity(2);
    await pressButton("Save");
    setTimeZone("Europe/London");
    jest.setSystemTime(Date.parse("2026-07-13T12:00:00Z"));
    await restartApp(device);
    await openIndividual("Maya");
    await pressElement(screen.getByLabelText(/^Friday 10 July/));
    await pressButton(/^Severity 2/);

    await pressButton("Started, 10 Jul, 21:30");
    await pressButton(/^Time/);
    await confirmTimePicker("21:45");
    await pressButton("Done");
    await pressButton("Save");

    expect(await listIncidents(device)).toMatchObject([
      {
        startAt: Date.parse("2026-07-10T21:45:00-04:00"),
        utcOffsetMin: -240,
        localDate: "2026-07-10",
      },
    ]);
  });

  it("keeps an unknown time unknown when the date changes", async () => {
    await insertTodaysIncident({ time: null });
    await openSavedIncident(device);

    await pressButton("Started, Today, time unknown");
    await pressButton(/^Date/);
    await confirmDatePicker("2026-06-08");
    await pressButton("Done");
    await pressButton("Save");

    expect(await listIncidents(device)).toMatchObject([
      { localDate: "2026-06-08", isTimeKnown: false },
    ]);
  });

  it("keeps an archived precipitator on its incident but does not offer it for a new one", async () => {
    const { id } = await findCategory(device.repositories, "Transition");
    await insertTodaysIncident({ precipitatorIds: [id] });
    await device.repositories.categories.removeCategory(id);
    await openSavedIncident(device);

    await selectSeverity(5);
    await pressButton("Save");
    await pressButton("Add incident");

    expect(await listIncidents(device)).toMatchObject([{ severity: 5, precipitatorIds: [id] }]);
    expect(screen.getByLabelText("Change of plan")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Transition")).toBeNull();
  });

  it("shows every note of a merged incident and saves an edit to one", async () => {
    const { id: incidentId } = await insertTodaysIncident();
    await insertNote(device.repositories, { incidentId, body: "From home" });
    await insertNote(device.repositories, { incidentId, body: "From school" });
    await openSavedIncident(device);
    expect(screen.getByLabelText("Note 1 of 2")).toHaveDisplayValue("From home");

    await enterText("Note 2 of 2", "From school, after lunch");
    await pressButton("Save");

    expect(await device.repositories.notes.listIncidentNotes(incidentId)).toMatchObject([
      { body: "From home" },
      { body: "From school, after lunch" },
    ]);
  });

  it("adds no revision when nothing changed", async () => {
    const { revisionIds } = await insertTodaysIncident();
    await openSavedIncident(device);

    await pressButton("Save");

    expect(isEditorOpen()).toBe(false);
    expect(await listIncidents(device)).toMatchObject([{ revisionIds }]);
  });

  it("names the sender of a received incident", async () => {
    await insertTodaysIncident({ receivedFrom: "Ms Okafor" });

    await openSavedIncident(device);

    expect(screen.getByText("Sent by Ms Okafor")).toBeOnTheScreen();
  });
});

it("moves the incident to another individual with its note and media", async () => {
  const { id: individualId } = await insertIndividual(device.repositories, { name: "Theo" });
  const { note, media } = await insertIncidentWithAttachments();
  await openSavedIncident(device);

  await selectMenuAction("Move to someone else");
  await pressButton("Theo");

  expect(screen.getByText("Incident moved to Theo")).toBeOnTheScreen();
  expect(await listIncidents(device)).toMatchObject([{ individualId }]);
  expect(await device.repositories.notes.getNote(note.id)).toMatchObject({ individualId });
  expect(await device.repositories.media.getMedia(media.id)).toMatchObject({ individualId });
});

it("logs another incident with the same categories and its own severity", async () => {
  const { id: locationId } = await findCategory(device.repositories, "Home");
  await insertTodaysIncident({ time: "09:00", severity: 3, durationMin: 20, locationId });
  await openSavedIncident(device);

  await selectMenuAction(/^Log another like this/);
  expect(screen.getByLabelText(/^Severity 3/)).not.toBeChecked();
  await selectSeverity(1);
  await pressButton("Save");

  expect(isEditorOpen()).toBe(false);
  expect(await listIncidents(device)).toMatchObject([
    { severity: 3, durationMin: 20, locationId },
    { severity: 1, durationMin: null, locationId },
  ]);
});

describe("deleting", () => {
  it("counts the notes and media in its confirmation", async () => {
    await insertIncidentWithAttachments();
    await openSavedIncident(device);

    await selectMenuAction("Delete incident");

    expect(screen.getByText("This also deletes 1 note and 1 photo or video.")).toBeOnTheScreen();
  });

  it("removes the files only after Undo expires", async () => {
    const { media } = await insertIncidentWithAttachments();
    await openSavedIncident(device);

    await selectMenuAction("Delete incident");
    await pressButton("Delete");
    expect(await listIncidents(device)).toEqual([]);
    expect(device.adapters.fileSystem.listDocumentPaths()).toEqual([media.fileUri]);

    await advanceTime(LONG_TOAST_TIMEOUT_MS);
    expect(device.adapters.fileSystem.listDocumentPaths()).toEqual([]);
  });

  it("restores the incident, its note and its photo on Undo", async () => {
    const { media } = await insertIncidentWithAttachments();
    await openSavedIncident(device);
    await selectMenuAction("Delete incident");
    await pressButton("Delete");

    await pressButton("Undo");
    await advanceTime(LONG_TOAST_TIMEOUT_MS);

    expect(screen.getByRole("button", { name: /1 photo, 1 note/ })).toBeOnTheScreen();
    expect(device.adapters.fileSystem.listDocumentPaths()).toEqual([media.fileUri]);
  });
});
