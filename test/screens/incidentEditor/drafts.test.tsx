import { screen } from "@testing-library/react-native";

import { AUTOSAVE_INTERVAL_MS } from "@/hooks/useDraftAutosave";
import { getStartTime } from "@/lib/dates/incidentStart";

import { attachPhoto, isEditorOpen, openNewIncident, openSavedIncident } from "./support";
import { insertDraft, insertIncident } from "../../fixtures";
import { advanceTime, launchApp, restartApp } from "../../support/app";
import {
  enterText,
  pressButton,
  pressByRole,
  selectSeverity,
  setLifecycleState,
} from "../../support/interactions";
import { createDeviceWithIndividual, listIncidents } from "../../support/records";
import { injectDiskFull } from "../../support/sqlFaults";

let device;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
});

function listDrafts() {
  return device.repositories.drafts.listDrafts(device.individualId);
}

describe("after a process kill", () => {
  it("recovers the severity, photo and note with the original start time", async () => {
    await openNewIncident(device);
    await selectSeverity(4);
    await attachPhoto(device);
    await enterText("Note", "Fire alarm");
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    jest.setSystemTime(Date.parse("2026-06-10T18:00:00+01:00"));
    await restartApp(device);

    await pressButton("Resume");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Fire alarm");
    await pressButton("Save");

    const [incident] = await listIncidents(device);
    expect(incident).toMatchObject({ severity: 4, photoCount: 1, noteCount: 1 });
    expect(getStartTime(incident)).toBe("15:20");
  });

  it("resumes the changes to a saved incident without duplicating it", async () => {
    const { id } = await insertIncident(device.repositories, {
      individualId: device.individualId,
      severity: 2,
    });
    await openSavedIncident(device);
    await selectSeverity(5);
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    await restartApp(device);

    await pressButton("Resume");
    await pressButton("Save");

    expect(await listIncidents(device)).toMatchObject([{ id, severity: 5 }]);
  });

  it("offers the draft again when a new incident is opened", async () => {
    await insertDraft(device.repositories, {
      individualId: device.individualId,
      values: { severity: 4 },
    });
    await openNewIncident(device);

    await pressButton("Resume");

    expect(screen.getByLabelText(/^Severity 4/)).toBeChecked();
  });

  it("discards the draft from the home screen after a confirmation", async () => {
    await insertDraft(device.repositories, { individualId: device.individualId });
    await launchApp(device);

    await pressButton("Discard");
    await pressButton("Discard");

    expect(screen.queryByText("Unfinished incident")).toBeNull();
    expect(await listDrafts()).toEqual([]);
  });
});

describe("autosave", () => {
  it("writes no draft for an untouched form", async () => {
    await openNewIncident(device);

    await advanceTime(AUTOSAVE_INTERVAL_MS);

    expect(await listDrafts()).toEqual([]);
  });

  it("writes at once when the app enters the background", async () => {
    await openNewIncident(device);
    await selectSeverity(4);

    await setLifecycleState(device, "background");

    expect(await listDrafts()).toMatchObject([{ values: { severity: 4 } }]);
  });

  it("does not recreate the draft after the incident is saved", async () => {
    await openNewIncident(device);
    await selectSeverity(4);

    await pressButton("Save");
    await advanceTime(AUTOSAVE_INTERVAL_MS);

    expect(await listDrafts()).toEqual([]);
  });

  it("continues after a failed save", async () => {
    await openNewIncident(device);
    await selectSeverity(4);
    injectDiskFull(device.sqlDriver, /INSERT INTO incidents/);
    await pressButton("Save");

    await selectSeverity(5);
    await advanceTime(AUTOSAVE_INTERVAL_MS);

    expect(await listDrafts()).toMatchObject([{ values: { severity: 5 } }]);
  });
});

describe("closing", () => {
  it("asks nothing and leaves no draft when every change was reverted", async () => {
    await openNewIncident(device);
    await pressByRole("checkbox", "Crying");
    await advanceTime(AUTOSAVE_INTERVAL_MS);
    await pressByRole("checkbox", "Crying");

    await pressButton("Close");
    await advanceTime(AUTOSAVE_INTERVAL_MS);

    expect(isEditorOpen()).toBe(false);
    expect(await listDrafts()).toEqual([]);
  });

  it("keeps the entry when discarding is declined", async () => {
    await openNewIncident(device);
    await selectSeverity(4);

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText(/^Severity 4/)).toBeChecked();
  });

  it("deletes the draft and its photo when discarding is confirmed", async () => {
    await openNewIncident(device);
    await attachPhoto(device);

    await pressButton("Close");
    await pressButton("Discard");

    expect(await listDrafts()).toEqual([]);
    expect(device.adapters.fileSystem.listDocumentPaths()).toEqual([]);
  });
});
