import { act, screen } from "@testing-library/react-native";

import { LONG_TOAST_TIMEOUT_MS } from "@/components/ToastHost";

import { insertDraft, insertIncident } from "../fixtures";
import { delayWrites, openDailyLog, WRITE_DELAY_MS } from "./dailyLog/support";
import { openNewIncident, openSavedIncident } from "./incidentEditor/support";
import { advanceTime, flushUpdates, launchApp } from "../support/app";
import {
  enterText,
  openIndividual,
  pressButton,
  pressByRole,
  selectMenuAction,
  selectSeverity,
  setLifecycleState,
} from "../support/interactions";
import { createDeviceWithIndividual, listIncidents } from "../support/records";

let device;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
});

function rejectStatements(message: string) {
  return jest.spyOn(device.sqlDriver, "executeStatement").mockRejectedValue(new Error(message));
}

async function tapReminder() {
  act(() => device.adapters.notifications.emitTap({ reminderId: "", deliveredAt: Date.now() }));
  await flushUpdates();
}

describe("during a slow save", () => {
  beforeEach(async () => {
    await openNewIncident(device);
    await selectSeverity(4);
    delayWrites(device);
    await pressButton("Save");
  });

  async function finishWrite() {
    await advanceTime(WRITE_DELAY_MS);
    await flushUpdates();
  }

  it("also saves a note that is typed before the commit", async () => {
    await enterText("Note", "Calm by 16:00");

    await finishWrite();
    await finishWrite();

    const [{ id }] = await listIncidents(device);
    expect(await device.repositories.notes.listIncidentNotes(id)).toMatchObject([
      { body: "Calm by 16:00" },
    ]);
  });

  it("also saves a severity that is changed before the commit", async () => {
    await selectSeverity(2);

    await finishWrite();
    await finishWrite();

    expect(await listIncidents(device)).toMatchObject([{ severity: 2 }]);
  });

  it("closes the editor rather than a screen that opened above it", async () => {
    await tapReminder();

    await finishWrite();

    expect(screen.getByRole("tab", { name: "Daily log" })).toBeSelected();
  });

  it("closes no second screen after the user has left the editor", async () => {
    await pressButton("Close");
    await pressButton("Discard");

    await finishWrite();

    expect(screen.getByRole("tab", { name: "Calendar" })).toBeSelected();
  });

  it("does not open the camera for the draft that the save deletes", async () => {
    await pressButton("Attach a photo or video");
    await pressButton("Take a photo or video");

    await finishWrite();

    expect(screen.getByRole("tab", { name: "Calendar" })).toBeSelected();
  });
});

it("returns to the resumed editor when its incident is opened again", async () => {
  const { individualId, repositories } = device;
  const { id: recordId } = await insertIncident(repositories, { individualId, severity: 2 });
  await insertDraft(repositories, { individualId, recordId, values: { severity: 5 } });
  await launchApp(device);
  await pressButton("Resume");
  await tapReminder();
  await pressByRole("tab", "Calendar");

  await pressButton(/^Severity 2/);

  expect(screen.getByRole("radio", { name: /^Severity 5/ })).toBeChecked();
});

it("keeps a typed dose when both its write and the following read fail", async () => {
  await openDailyLog(device);
  await pressButton("Add a dose");
  await enterText("Medication name", "Melatonin");
  rejectStatements("disk I/O error");

  await pressButton("Save");

  expect(screen.getByLabelText("Medication name")).toHaveDisplayValue("Melatonin");
});

describe("after a failed refresh", () => {
  async function failRefresh(tabName) {
    await insertIncident(device.repositories, { individualId: device.individualId });
    await launchApp(device);
    await openIndividual("Maya", tabName);
    await selectMenuAction("Edit person");
    await enterText("Name", "Maya B");
    rejectStatements("disk I/O error");
    await pressButton("Save");
    await pressButton("Close");
    await pressButton("Discard");
  }

  it("shows one notice for all the queries of a screen", async () => {
    await failRefresh("Calendar");

    expect(screen.getAllByRole("button", { name: "Retry" })).toHaveLength(1);
  });

  it("does not claim that a Stats period has no incidents", async () => {
    await failRefresh("Stats");

    expect(screen.queryByText("No incidents in this period.")).toBeNull();
  });
});

describe("Undo", () => {
  it("can be retried after a full disk, without a time limit", async () => {
    const { id } = await insertIncident(device.repositories, { individualId: device.individualId });
    await openSavedIncident(device);
    await selectMenuAction(/^Delete/);
    await pressButton("Delete");
    const statementSpy = rejectStatements("database or disk is full");
    await pressButton("Undo");
    statementSpy.mockRestore();
    await advanceTime(LONG_TOAST_TIMEOUT_MS);
    await setLifecycleState(device, "active");

    await pressButton("Retry");

    expect(await listIncidents(device)).toMatchObject([{ id }]);
  });

  it("restores the timer of a timed incident", async () => {
    await launchApp(device);
    await pressButton("Start timer for Maya");
    const timer = await device.repositories.timers.getTimer(device.individualId);
    await pressButton("Stop timer for Maya");
    await pressButton(/^Severity 3/);

    await pressButton("Undo");

    expect(await device.repositories.timers.getTimer(device.individualId)).toMatchObject(timer);
  });
});

describe("corruption that a query detects after launch", () => {
  let statementSpy;

  beforeEach(async () => {
    await launchApp(device);
    statementSpy = rejectStatements("database disk image is malformed");
    await openIndividual("Maya");
  });

  it("leads to the screen that offers to restore a backup", () => {
    expect(screen.getByRole("button", { name: "Restore a backup" })).toBeOnTheScreen();
  });

  it("leaves no cached result for the next connection", async () => {
    statementSpy.mockRestore();
    await device.repositories.individuals.deleteIndividual(device.individualId);

    await pressButton("Retry");

    expect(screen.getByText("Add the first person you track")).toBeOnTheScreen();
  });
});
