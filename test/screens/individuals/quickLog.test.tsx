import { act, fireEvent, screen } from "@testing-library/react-native";

import { insertIncident, insertIndividual } from "../../fixtures";
import { flushUpdates, launchApp, restartApp, TODAY } from "../../support/app";
import { enterText, openIndividual, pressButton } from "../../support/interactions";
import { createDeviceWithIndividual, listIncidents } from "../../support/records";
import { setTimeZone } from "../../support/timeZone";

const MS_PER_MINUTE = 60_000;

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

async function runTimer(durationMin) {
  await launchApp(device);
  await pressButton("Start timer for Maya");
  jest.setSystemTime(Date.now() + durationMin * MS_PER_MINUTE);
}

async function triggerShortcut() {
  await launchApp(device);
  act(() => device.adapters.quickActions.emitLogAction());
  await flushUpdates();
}

describe("Log now", () => {
  beforeEach(async () => {
    await launchApp(device);
    await pressButton("Log now for Maya");
  });

  it("saves an incident with the tapped severity and an unknown duration", async () => {
    await pressButton(/^Severity 4/);

    expect(await listIncidents(device)).toMatchObject([
      { severity: 4, localDate: TODAY, durationMin: null },
    ]);
  });

  it("saves one incident for repeated taps", async () => {
    const button = screen.getByRole("button", { name: /^Severity 4/ });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(await listIncidents(device)).toHaveLength(1);
  });

  it("deletes the incident on Undo", async () => {
    await pressButton(/^Severity 4/);

    await pressButton("Undo");

    expect(await listIncidents(device)).toEqual([]);
  });

  it("opens the saved incident on Add details", async () => {
    await pressButton(/^Severity 4/);

    await pressButton("Add details");

    expect(screen.getByRole("radio", { name: /^Severity 4/ })).toBeChecked();
  });
});

it("opens the editor directly when one incident needs details", async () => {
  await insertIncident(device.repositories, { individualId, date: TODAY, severity: 2 });
  await launchApp(device);

  await pressButton("1 incident needs details");

  expect(screen.getByRole("radio", { name: /^Severity 2/ })).toBeChecked();
});

it("shows the floating button's label in Notes", async () => {
  await launchApp(device);

  await openIndividual("Maya", "Notes");

  expect(screen.getByText("Add incident")).toBeOnTheScreen();
});

describe("timer", () => {
  it("measures real minutes across the end of DST", async () => {
    setTimeZone("America/Chicago");
    jest.setSystemTime(Date.parse("2026-11-01T06:50Z"));
    await runTimer(20);

    await pressButton("Stop timer for Maya");
    await pressButton(/^Severity 3/);

    expect(await listIncidents(device)).toMatchObject([{ durationMin: 20, utcOffsetMin: -300 }]);
  });

  it("ends when its incident is saved", async () => {
    await runTimer(5);

    await pressButton("Stop timer for Maya");
    await pressButton(/^Severity 3/);

    expect(screen.getByRole("button", { name: "Start timer for Maya" })).toBeOnTheScreen();
  });

  it("keeps running after a process kill", async () => {
    await runTimer(12);

    await restartApp(device);

    expect(screen.getByText("12:00")).toBeOnTheScreen();
  });

  it("is visible on the individual's tabs", async () => {
    await runTimer(1);

    await openIndividual("Maya");

    expect(screen.getByRole("button", { name: "Stop timer for Maya" })).toBeOnTheScreen();
  });

  it("runs for several individuals at once", async () => {
    await insertIndividual(device.repositories, { name: "Theo" });
    await runTimer(1);

    await pressButton("Start timer for Theo");

    expect(screen.getAllByRole("timer")).toHaveLength(2);
  });

  it("saves no incident when discarded", async () => {
    await runTimer(5);

    await pressButton("Stop timer for Maya");
    await pressButton("Discard timer");

    expect(screen.queryByRole("timer")).toBeNull();
    expect(await listIncidents(device)).toEqual([]);
  });

  it("asks for the real duration after 600 minutes", async () => {
    await runTimer(601);

    await pressButton("Stop timer for Maya");
    await enterText("Duration in minutes", "25");
    await pressButton("Continue");
    await pressButton(/^Severity 3/);

    expect(await listIncidents(device)).toMatchObject([{ durationMin: 25 }]);
  });
});

describe("app icon shortcut", () => {
  it("has a title that names nobody", async () => {
    await launchApp(device);

    expect(device.adapters.quickActions.registerLogAction).toHaveBeenCalledWith("Log now");
  });

  it("asks for the severity at once when there is one individual", async () => {
    await triggerShortcut();

    expect(screen.getByText("How hard was it for Maya?")).toBeOnTheScreen();
  });

  it("saves for the chosen individual when there are several", async () => {
    const theo = await insertIndividual(device.repositories, { name: "Theo" });
    await triggerShortcut();

    await pressButton("Theo");
    await pressButton(/^Severity 1/);

    expect(await listIncidents(device)).toMatchObject([{ individualId: theo.id }]);
  });
});
