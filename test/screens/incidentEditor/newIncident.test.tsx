import { fireEvent, screen } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { getStartTime } from "@/lib/dates/incidentStart";

import { isEditorOpen, openNewIncident } from "./support";
import { insertIndividual } from "../../fixtures";
import { advanceTime, flushUpdates } from "../../support/app";
import {
  confirmTimePicker,
  enterText,
  pressButton,
  pressByRole,
  pressElement,
  selectMenuAction,
  selectSeverity,
} from "../../support/interactions";
import { createDeviceWithIndividual, getCategoryId, listIncidents } from "../../support/records";
import { injectDelay, injectDiskFull } from "../../support/sqlFaults";
import { setTimeZone } from "../../support/timeZone";

let device;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
});

it("saves every field and returns to the previous screen", async () => {
  await openNewIncident(device);

  await pressButton(/^Started/);
  await pressButton("15 min ago");
  await pressButton(/^Duration/);
  await pressByRole("radio", "10 min");
  await selectSeverity(4);
  for (const label of [
    "Crying",
    "Shouting",
    "Transition",
    "Gave space",
    "Headphones",
    "Home",
    "Left the place",
  ]) {
    await pressElement(screen.getByLabelText(label));
  }
  await enterText("Note", "Fire alarm");
  await pressButton("Save");

  const [incident] = await listIncidents(device);
  expect(getStartTime(incident)).toBe("15:05");
  expect(incident).toMatchObject({
    durationMin: 10,
    severity: 4,
    behaviourIds: [await getCategoryId(device, "Crying"), await getCategoryId(device, "Shouting")],
    precipitatorIds: [await getCategoryId(device, "Transition")],
    locationId: await getCategoryId(device, "Home"),
    responseIds: [await getCategoryId(device, "Gave space")],
    mitigatorIds: [await getCategoryId(device, "Headphones")],
    resolutionId: await getCategoryId(device, "Left the place"),
    noteCount: 1,
  });
  expect(screen.getByRole("button", { name: "Add incident" })).toBeOnTheScreen();
});

describe("validation", () => {
  it("acceptance check 3: saving without a severity is blocked and the field is flagged", async () => {
    await openNewIncident(device);

    await pressButton("Save");

    expect(screen.getByTestId("severity-field")).toHaveTextContent(/Choose a severity\./);
    expect(await listIncidents(device)).toEqual([]);
  });

  it("scrolls to the missing severity and keeps the other input", async () => {
    await openNewIncident(device);
    fireEvent(screen.getByTestId("severity-field"), "layout", {
      nativeEvent: { layout: { y: 296 } },
    });
    await enterText("Note", "Fire alarm");

    await pressButton("Save");
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 200, animated: true });

    await selectSeverity(2);
    await pressButton("Save");
    expect(await listIncidents(device)).toMatchObject([{ noteCount: 1 }]);
  });

  it("refuses a start more than 5 minutes in the future", async () => {
    await openNewIncident(device);
    await selectSeverity(2);

    await pressButton(/^Started/);
    await pressButton(/^Time/);
    await confirmTimePicker("15:26");
    await pressButton("Done");
    await pressButton("Save");

    expect(screen.getByText(/more than 5 minutes in the future/)).toBeOnTheScreen();
    expect(await listIncidents(device)).toEqual([]);
  });

  it("refuses a duration over 600 minutes and keeps the typed text", async () => {
    await openNewIncident(device);

    await pressButton(/^Duration/);
    await enterText("Or type the minutes", "601");
    await pressButton("Done");

    expect(screen.getByText("Enter whole minutes from 0 to 600.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("601")).toBeOnTheScreen();
  });
});

describe("choices", () => {
  it("shows the family's description of the selected severity", async () => {
    await openNewIncident(
      await createDeviceWithIndividual({ severityDescriptions: { 3: "Hides under the table" } }),
    );

    await selectSeverity(3);

    expect(screen.getByText("Hides under the table")).toBeOnTheScreen();
  });

  it("offers the time since the start as the duration", async () => {
    await openNewIncident(device);
    await pressButton(/^Started/);
    await pressButton("30 min ago");

    await pressButton(/^Duration/);
    await pressButton("Until now (30 min)");

    expect(screen.getByLabelText("Duration, 30 min")).toBeOnTheScreen();
  });

  it("keeps only the latest location selected", async () => {
    await openNewIncident(device);

    await pressByRole("radio", "Home");
    await pressByRole("radio", "Classroom");

    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName("Classroom");
  });

  it("selects a category added during the entry and keeps every other value", async () => {
    await openNewIncident(device);
    await selectSeverity(3);
    await pressByRole("checkbox", "Transition");
    await enterText("Note", "At the gate");

    await pressButton("Add your own, Precipitators");
    await enterText("Name", "Dog barking");
    await pressButton("Add");
    expect(screen.getByLabelText("Dog barking")).toBeChecked();

    await pressButton("Save");
    const precipitatorIds = [
      await getCategoryId(device, "Transition"),
      await getCategoryId(device, "Dog barking"),
    ];
    expect(await listIncidents(device)).toMatchObject([
      { severity: 3, precipitatorIds, noteCount: 1 },
    ]);
  });

  it("saves for another individual chosen during the entry", async () => {
    const theo = await insertIndividual(device.repositories, { name: "Theo" });
    await openNewIncident(device);
    await selectSeverity(2);

    await selectMenuAction("Move to someone else");
    await pressButton("Theo");
    await pressButton("Save");

    expect(await listIncidents(device)).toMatchObject([{ individualId: theo.id }]);
  });
});

describe("saving", () => {
  it("writes one incident and one note and navigates once after three taps", async () => {
    await openNewIncident(device);
    await selectSeverity(2);
    await enterText("Note", "Fire alarm");
    injectDelay(device.sqlDriver, /INSERT INTO incidents\b/, 1000);

    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await pressButton("Save");
    }
    await advanceTime(3000);
    await flushUpdates();

    expect(await listIncidents(device)).toMatchObject([
      { noteCount: 1, revisionIds: [expect.any(String)] },
    ]);
    expect(screen.getByRole("button", { name: "Add incident" })).toBeOnTheScreen();
  });

  it("keeps the order of two incidents in the hour that repeats when DST ends", async () => {
    setTimeZone("America/Chicago");
    jest.setSystemTime(Date.parse("2026-11-01T06:50:00Z"));
    await openNewIncident(device);
    await selectSeverity(2);
    await pressButton("Save");

    jest.setSystemTime(Date.parse("2026-11-01T07:10:00Z"));
    await pressButton("Add incident");
    await selectSeverity(2);
    await pressButton("Save");

    expect((await listIncidents(device)).map(getStartTime)).toEqual(["01:50", "01:10"]);
  });

  it("stays open and asks for free space when the disk is full", async () => {
    await openNewIncident(device);
    await selectSeverity(2);
    injectDiskFull(device.sqlDriver, /INSERT INTO incidents/);

    await pressButton("Save");

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(isEditorOpen()).toBe(true);
  });
});
