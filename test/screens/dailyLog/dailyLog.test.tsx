import { screen, within } from "@testing-library/react-native";

import { toLocalDate } from "@/lib/dates/localDate";

import { delayWrites, failWrites, openDailyLog, WRITE_DELAY_MS } from "./support";
import { insertDailyLog, insertIncident } from "../../fixtures";
import { advanceTime, TODAY } from "../../support/app";
import {
  confirmDatePicker,
  pressButton,
  pressElement,
  suspendAppUntil,
} from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

function listStoredLogs() {
  const dateRange = { startDate: "2026-01-01", endDate: "2026-12-31" };
  return device.repositories.dailyLogs.listDailyLogs(individualId, dateRange);
}

function getSegment(groupLabel: string, name: string) {
  return within(screen.getByLabelText(groupLabel)).getByRole("radio", { name });
}

describe("autosave", () => {
  it("acceptance check 11: saving today again updates the existing log", async () => {
    const { id } = await insertDailyLog(device.repositories, { individualId, gluten: "none" });
    await openDailyLog(device);

    await pressElement(getSegment("Gluten", "High"));
    await pressElement(getSegment("Casein (dairy)", "Some"));

    expect(await listStoredLogs()).toMatchObject([{ id, gluten: "high", casein: "some" }]);
  });

  it("creates no log until a value changes", async () => {
    await openDailyLog(device);

    expect(await listStoredLogs()).toEqual([]);
  });

  it("shows the saved indicator only after the write commits", async () => {
    await openDailyLog(device);
    delayWrites(device);

    await pressElement(getSegment("Gluten", "Some"));
    expect(screen.queryByTestId("saved-indicator")).toBeNull();

    await advanceTime(WRITE_DELAY_MS);
    expect(screen.getByTestId("saved-indicator")).toBeOnTheScreen();
  });

  it("shows a selection before its write commits", async () => {
    await openDailyLog(device);
    delayWrites(device);

    await pressElement(getSegment("Gluten", "Some"));

    expect(getSegment("Gluten", "Some")).toBeChecked();
  });

  it("saves every tap made during a slow write", async () => {
    await openDailyLog(device);
    delayWrites(device);

    await pressElement(getSegment("Gluten", "Some"));
    await pressElement(getSegment("Casein (dairy)", "None"));
    await pressElement(getSegment("Sleep the night before", "Poor"));
    await pressElement(getSegment("Gluten", "High"));
    await advanceTime(4 * WRITE_DELAY_MS);

    expect(await listStoredLogs()).toMatchObject([
      { gluten: "high", casein: "none", sleep: "poor" },
    ]);
  });

  it("reverts the control and reports the error when a write fails", async () => {
    await insertDailyLog(device.repositories, { individualId, gluten: "none" });
    await openDailyLog(device);
    failWrites(device);

    await pressElement(getSegment("Gluten", "High"));

    expect(getSegment("Gluten", "None")).toBeChecked();
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  });

  it.each([
    ["its Clear button", () => screen.getByLabelText("Clear Gluten")],
    ["a second tap", () => getSegment("Gluten", "Some")],
  ])("resets a value to unknown with %s", async (_, getControl) => {
    await insertDailyLog(device.repositories, { individualId, gluten: "some", casein: "high" });
    await openDailyLog(device);

    await pressElement(getControl());

    expect(await listStoredLogs()).toMatchObject([{ gluten: "unknown", casein: "high" }]);
  });
});

describe("day status", () => {
  it("logs an empty day as having no incidents", async () => {
    await openDailyLog(device);

    await pressButton("No incidents");

    expect(screen.getByText("No incidents this day")).toBeOnTheScreen();
    expect(await listStoredLogs()).toMatchObject([{ date: TODAY, gluten: "unknown" }]);
  });

  it("shows the incident count instead of the No incidents button", async () => {
    await insertIncident(device.repositories, { individualId });

    await openDailyLog(device);

    expect(screen.getByText("1 incident this day")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "No incidents" })).toBeNull();
  });

  it.each([
    ["Delete", 0],
    ["Cancel", 1],
  ])("answering %s to the deletion leaves %i logs", async (answer, expectedCount) => {
    await insertDailyLog(device.repositories, { individualId });
    await openDailyLog(device);

    await pressButton("Delete this day’s log");
    await pressButton(answer);

    expect(await listStoredLogs()).toHaveLength(expectedCount);
  });
});

describe("date selection", () => {
  it("saves to the previous day after stepping back", async () => {
    await openDailyLog(device);

    await pressButton("Previous day");
    await pressElement(getSegment("Gluten", "Some"));

    expect(await listStoredLogs()).toMatchObject([{ date: "2026-06-09", gluten: "some" }]);
  });

  it("shows the log of a picked date", async () => {
    await insertDailyLog(device.repositories, { individualId, date: "2026-03-02", gluten: "high" });
    await openDailyLog(device);

    await pressButton(/choose a day/);
    await confirmDatePicker("2026-03-02");

    expect(getSegment("Gluten", "High")).toBeChecked();
  });

  it("starts a new incident on the selected day", async () => {
    await openDailyLog(device);
    await pressButton("Previous day");

    await pressButton("Add incident");

    expect(screen.getByLabelText(/^Started, Yesterday/)).toBeOnTheScreen();
  });

  it("offers no date after today", async () => {
    await openDailyLog(device);
    expect(screen.getByLabelText("Next day")).toBeDisabled();

    await pressButton(/choose a day/);

    expect(toLocalDate(screen.getByTestId("date-picker").props.maximumDate)).toBe(TODAY);
  });

  it("saves to the new day when the app resumes after midnight", async () => {
    jest.setSystemTime(Date.parse("2026-06-10T23:55+01:00"));
    await openDailyLog(device);
    await pressElement(getSegment("Gluten", "Some"));
    await suspendAppUntil(device, "2026-06-11T07:00+01:00");

    await pressElement(getSegment("Gluten", "High"));

    expect(await listStoredLogs()).toMatchObject([
      { date: "2026-06-10", gluten: "some" },
      { date: "2026-06-11", gluten: "high" },
    ]);
  });
});
