import { act, screen } from "@testing-library/react-native";

import { IDLE_DELAY_MS } from "@/hooks/useIdleEffect";
import { toDeviceDate } from "@/lib/dates/localDate";
import { createReminderId } from "@/lib/reminders/reminderId";

import { insertIncident, insertIndividual } from "../fixtures";
import { advanceTime, flushUpdates, launchApp, TODAY } from "../support/app";
import {
  openIndividual,
  pressButton,
  pressByRole,
  pressElement,
  selectSeverity,
  suspendAppUntil,
} from "../support/interactions";
import { createDeviceWithIndividual } from "../support/records";

const INCLUDING_HIDDEN = { includeHiddenElements: true };
const TODAY_CELL_ID = `calendar-day-${TODAY}`;

let device;

beforeEach(async () => {
  jest.spyOn(globalThis, "requestIdleCallback").mockImplementation((task) => setTimeout(task));
  device = await createDeviceWithIndividual();
  const { individualId } = device;
  await insertIncident(device.repositories, { individualId, date: TODAY, severity: 1 });
});

async function waitForPreloading() {
  await advanceTime(IDLE_DELAY_MS);
  await flushUpdates();
}

async function launchAndPreload() {
  await launchApp(device);
  await waitForPreloading();
}

describe("preloaded calendar", () => {
  it("renders while the home screen is idle", async () => {
    await launchAndPreload();

    expect(screen.getByTestId(TODAY_CELL_ID, INCLUDING_HIDDEN)).toBeOnTheScreen();
  });

  it("is hidden from screen readers", async () => {
    await launchAndPreload();

    expect(screen.queryByTestId(TODAY_CELL_ID)).toBeNull();
  });

  it("opens without a statement", async () => {
    await launchAndPreload();
    const statementSpy = jest.spyOn(device.sqlDriver, "executeStatement");

    await openIndividual("Maya");

    expect(statementSpy).not.toHaveBeenCalled();
  });

  it("selects a day once open", async () => {
    await launchAndPreload();
    await openIndividual("Maya");

    await pressElement(screen.getByTestId("calendar-day-2026-06-03"));

    expect(screen.getByRole("heading", { name: "Wednesday 3 June" })).toBeOnTheScreen();
  });

  it("includes an incident that was logged after it rendered", async () => {
    await launchAndPreload();
    await pressButton("Log now for Maya");
    await pressButton(/^Severity 4/);

    await openIndividual("Maya");

    expect(screen.getByTestId(TODAY_CELL_ID)).toHaveAccessibleName(/2 incidents/);
  });

  it("is replaced when another individual opens", async () => {
    jest.setSystemTime(Date.now() + 1000);
    await insertIndividual(device.repositories, { name: "Theo" });
    await launchAndPreload();

    await openIndividual("Theo");

    expect(screen.getByTestId(TODAY_CELL_ID)).toHaveAccessibleName(/not logged/);
  });

  it("switches to the daily log of a tapped reminder", async () => {
    await launchAndPreload();
    const tap = {
      reminderId: createReminderId({ type: "weekly", weekday: 0, time: "20:00" }),
      deliveredAt: toDeviceDate("2026-06-07", "20:00").getTime(),
    };

    act(() => device.adapters.notifications.emitTap(tap));
    await flushUpdates();

    expect(screen.getByLabelText(/ 7 Jun.*, choose a day$/)).toBeOnTheScreen();
  });

  it("is emptied when its individual is deleted", async () => {
    await launchAndPreload();

    await pressButton("Options for Maya");
    await pressButton("Delete person");
    await pressButton("Delete");

    expect(screen.queryByTestId(TODAY_CELL_ID, INCLUDING_HIDDEN)).toBeNull();
  });
});

describe("preloaded Stats", () => {
  const getCurrentWeekBar = () => screen.getByLabelText(/^8 Jun – 10 Jun/, INCLUDING_HIDDEN);

  beforeEach(async () => {
    await launchAndPreload();
    await openIndividual("Maya");
    await waitForPreloading();
  });

  async function addIncident() {
    await pressButton("Add incident");
    await selectSeverity(2);
    await pressButton("Save");
  }

  it("mounts no card below the trend", () => {
    expect(screen.getAllByTestId("chart-mark", INCLUDING_HIDDEN)).toEqual([getCurrentWeekBar()]);
    expect(screen.queryByText("Show more charts", INCLUDING_HIDDEN)).toBeNull();
  });

  it("does not recompute after a write while it is hidden", async () => {
    await addIncident();

    expect(getCurrentWeekBar()).toHaveAccessibleName(/: 1 incident,/);
  });

  it("recomputes when it opens after a write", async () => {
    await addIncident();

    await pressByRole("tab", "Stats");

    expect(getCurrentWeekBar()).toHaveAccessibleName(/: 2 incidents,/);
  });
});

describe("hidden table", () => {
  it("does not announce the count of a new day's date range", async () => {
    await launchApp(device);
    await openIndividual("Maya");
    await pressByRole("tab", "Table");
    await pressByRole("tab", "Calendar");

    await suspendAppUntil(device, "2026-07-20T07:00+01:00");

    expect(device.adapters.screenReader.announceMessage).not.toHaveBeenCalled();
  });
});
