import { FlashList } from "@shopify/flash-list";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { buildIncident, insertIncident } from "../../fixtures";
import { flushUpdates, launchApp } from "../../support/app";
import {
  confirmDatePicker,
  openIndividual,
  pressButton,
  pressByRole,
} from "../../support/interactions";
import { createDeviceWithIndividual, getCategoryId } from "../../support/records";
import { injectDelay } from "../../support/sqlFaults";
import { setTimeZone } from "../../support/timeZone";

let device;
let individualId;

function setWindow(width: number, fontScale: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });
}

beforeEach(async () => {
  setWindow(390, 1);
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

const addIncident = (overrides) =>
  insertIncident(device.repositories, { individualId, ...overrides });

/** FlashList recycles its rows, so their order in the tree is not their order on screen. */
const listRowIds = () => screen.UNSAFE_getByType(FlashList).props.data.map(({ id }) => id);

async function openTable() {
  await launchApp(device);
  await openIndividual("Maya", "Table");
}

describe("sorting", () => {
  let incidentIds: string[];

  beforeEach(async () => {
    const rows = [
      ["2026-06-01", 3, "Home", "Adult busy", 5],
      ["2026-06-02", 5, "Supermarket", "Change of plan", 20],
      ["2026-06-03", 1, "Classroom", "Transition", 10],
    ] as const;
    incidentIds = [];
    for (const [date, severity, location, precipitator, durationMin] of rows) {
      const locationId = await getCategoryId(device, location);
      const precipitatorIds = [await getCategoryId(device, precipitator)];
      const { id } = await addIncident({
        date,
        severity,
        locationId,
        precipitatorIds,
        durationMin,
      });
      incidentIds.push(id);
    }
  });

  it("starts with the newest incident", async () => {
    await openTable();

    expect(listRowIds()).toEqual([...incidentIds].reverse());
  });

  it.each([
    ["date", [0, 1, 2]],
    ["severity", [1, 0, 2]],
    ["location", [2, 0, 1]],
    ["precipitators", [0, 1, 2]],
    ["duration", [1, 2, 0]],
  ])("sorts by %s and reverses on a second tap", async (column, expectedIndexes) => {
    const expectedIds = expectedIndexes.map((index) => incidentIds[index]);
    await openTable();

    await pressButton(new RegExp(`^Sort by ${column}`));
    expect(listRowIds()).toEqual(expectedIds);

    await pressButton(new RegExp(`^Sort by ${column}`));
    expect(listRowIds()).toEqual([...expectedIds].reverse());
  });

  it("sorts stacked rows by the column chosen in the sheet", async () => {
    setWindow(320, 1);
    await openTable();

    await pressButton("Sort by Date");
    await pressByRole("radio", "Severity");

    expect(listRowIds()).toEqual([1, 0, 2].map((index) => incidentIds[index]));
  });

  it("reverses the order of stacked rows", async () => {
    setWindow(320, 1);
    await openTable();

    await pressButton("Newest first, reverse the order");

    expect(listRowIds()).toEqual(incidentIds);
  });

  it("shows a spinner until a slow sort completes", async () => {
    await openTable();
    injectDelay(device.sqlDriver, /ORDER BY severity/, 60_000);

    await pressButton("Sort by severity");
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(60_000));
    expect(screen.queryByRole("progressbar")).toBeNull();
  });
});

describe("filters", () => {
  it("includes both ends of a date range", async () => {
    await addIncident({ date: "2026-05-31", time: "23:59" });
    const first = await addIncident({ date: "2026-06-01", time: "00:00" });
    const last = await addIncident({ date: "2026-06-10", time: "23:59" });
    await addIncident({ date: "2026-06-11", time: "00:00" });
    jest.setSystemTime(Date.parse("2026-06-20T12:00Z"));
    await openTable();

    await pressButton("Date range, Last 30 days");
    await pressButton(/^From/);
    await confirmDatePicker("2026-06-01");
    await pressButton(/^To,/);
    await confirmDatePicker("2026-06-10");
    await pressButton("Use these dates");

    expect(listRowIds()).toEqual([last.id, first.id]);
    expect(screen.getByText("2 incidents")).toBeOnTheScreen();
  });

  it("filters by several severities", async () => {
    await addIncident({ time: "09:00", severity: 1 });
    const unsafe = await addIncident({ time: "10:00", severity: 4 });
    const crisis = await addIncident({ time: "11:00", severity: 5 });
    await openTable();

    await pressButton("Severity");
    await pressByRole("checkbox", "Severity 5, Crisis");
    await pressByRole("checkbox", "Severity 4, Unsafe");
    await pressButton("Show 2 incidents");

    expect(listRowIds()).toEqual([crisis.id, unsafe.id]);
  });

  it("filters by an archived category", async () => {
    const locationId = await getCategoryId(device, "Supermarket");
    const incident = await addIncident({ locationId });
    await addIncident({});
    await device.repositories.categories.setArchived(locationId, true);
    await openTable();

    await pressButton(/^More filters/);
    await pressByRole("checkbox", "Supermarket");
    await pressButton("Show 1 incident");

    expect(listRowIds()).toEqual([incident.id]);
  });

  it("filters to the incidents that are missing details", async () => {
    await addIncident({ behaviourIds: [await getCategoryId(device, "Crying")] });
    const incident = await addIncident({});
    await openTable();

    await pressByRole("checkbox", "Needs details");

    expect(listRowIds()).toEqual([incident.id]);
  });

  it("offers to remove the filters when no incident matches", async () => {
    const incident = await addIncident({ date: "2024-01-15" });
    await openTable();

    await pressButton("Show all incidents");

    expect(listRowIds()).toEqual([incident.id]);
  });
});

describe("rows", () => {
  it("shows the empty state when only another individual has incidents", async () => {
    await insertIncident(device.repositories);

    await openTable();

    expect(screen.getByRole("heading", { name: "No incidents yet" })).toBeOnTheScreen();
  });

  it("keeps the date and time of a New York incident after a move to London", async () => {
    jest.setSystemTime(Date.parse("2026-07-20T12:00Z"));
    setTimeZone("America/New_York");
    await addIncident({ date: "2026-07-10", time: "21:30" });
    setTimeZone("Europe/London");

    await openTable();

    expect(screen.getByTestId("table-row")).toHaveAccessibleName(/^10 Jul, 21:30/);
  });

  it.each([
    ["an unknown time", { time: null }, "Time unknown"],
    ["the sender of a received incident", { receivedFrom: "Ms Patel" }, "From Ms Patel"],
    ["a duration under one minute", { durationMin: 0 }, "<1"],
  ])("shows %s", async (_, overrides, expectedText) => {
    await addIncident(overrides);

    await openTable();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [320, 1],
    [390, 2],
  ])("stacks the values at width %i and font scale %i", async (width, fontScale) => {
    setWindow(width, fontScale);
    const precipitatorIds = [await getCategoryId(device, "Transition")];
    await addIncident({ locationId: await getCategoryId(device, "Home"), precipitatorIds });

    await openTable();

    expect(screen.getByText("Home · Transition")).toBeOnTheScreen();
  });

  it("opens the editor of a tapped row", async () => {
    await addIncident({ date: "2026-06-03", time: "08:05" });
    await openTable();

    await pressButton(/^3 Jun, 08:05/);

    expect(screen.getByLabelText("Started, 3 Jun, 08:05")).toBeOnTheScreen();
  });

  it("reads the next page at the end of the list", async () => {
    const incidents = Array.from({ length: 70 }, () => buildIncident({ individualId }));
    await device.repositories.records.writeRecords({ incidents });
    await openTable();
    expect(listRowIds()).toHaveLength(60);

    fireEvent(screen.getByTestId("incident-table"), "endReached");
    await flushUpdates();

    expect(new Set(listRowIds()).size).toBe(70);
  });

  it("loads the rows on Retry after a failed read", async () => {
    const incident = await addIncident({});
    await launchApp(device);
    await openIndividual("Maya");
    const statementSpy = jest
      .spyOn(device.sqlDriver, "executeStatement")
      .mockRejectedValue(new Error("disk I/O error"));
    await pressByRole("tab", "Table");
    statementSpy.mockRestore();

    await pressButton("Retry");

    expect(listRowIds()).toEqual([incident.id]);
    expect(screen.getByText("1 incident")).toBeOnTheScreen();
  });
});

describe("incident list", () => {
  it("names the individual whose incidents need details", async () => {
    await addIncident({});
    await addIncident({});
    await launchApp(device);

    await pressButton("2 incidents need details");

    expect(screen.getByRole("heading", { name: "Needs details · Maya" })).toBeOnTheScreen();
  });

  it("removes an incident from the missing-details list once it has details", async () => {
    await addIncident({ severity: 1 });
    await addIncident({ severity: 2 });
    await launchApp(device);
    await pressButton("2 incidents need details");

    for (const rowName of [/^Severity 1.*Add details$/, /^Severity 2.*Add details$/]) {
      await pressButton(rowName);
      await pressByRole("checkbox", "Crying");
      await pressButton("Save");
    }

    expect(screen.getByRole("heading", { name: "All filled in" })).toBeOnTheScreen();
  });
});
