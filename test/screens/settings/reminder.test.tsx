import { act, screen } from "@testing-library/react-native";

import { addDays, toDeviceDate } from "@/lib/dates/localDate";
import { createReminderId } from "@/lib/reminders/reminderId";

import { insertDailyLog, insertIndividual } from "../../fixtures";
import { advanceTime, flushUpdates, launchApp, TODAY } from "../../support/app";
import {
  confirmTimePicker,
  enterText,
  openIndividual,
  pressButton,
  pressByRole,
  setLifecycleState,
} from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";
import { listFiringTimes } from "../../support/reminders";

const TOMORROW = addDays(TODAY, 1);

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

const listReminders = () => [...device.adapters.notifications.scheduledReminders.values()];
const listTriggers = () => listReminders().map(({ trigger }) => trigger);
const listTimesOn = (date) => listFiringTimes(listTriggers(), date);

async function launchWithReminder() {
  device.adapters.permissions.statuses.notifications = "granted";
  await launchApp(device, { reminderOn: true, reminderTime: "20:00" });
}

describe("setting", () => {
  async function pressReminderSwitch() {
    await pressButton("Settings");
    await pressByRole("switch", /^Remind me/);
  }

  it("schedules the reminder at the chosen time", async () => {
    await launchApp(device);

    await pressReminderSwitch();
    await pressButton(/^Reminder time/);
    await confirmTimePicker("18:15");

    expect(listTimesOn(TODAY)).toEqual(["18:15"]);
  });

  it("cancels every reminder when turned off", async () => {
    await launchWithReminder();

    await pressReminderSwitch();

    expect(listReminders()).toEqual([]);
  });

  it("stays off and links to the system settings when permission is denied", async () => {
    device.adapters.permissions.requestPermission.mockResolvedValue("denied");
    await launchApp(device);

    await pressReminderSwitch();

    expect(screen.getByRole("switch")).not.toBeChecked();
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  // Android reports a revoked permission as undetermined, because it can be requested again.
  it.each(["denied", "undetermined"])("shows as off once permission becomes %s", async (status) => {
    await launchWithReminder();
    await pressButton("Settings");

    device.adapters.permissions.statuses.notifications = status;
    await setLifecycleState(device, "active");

    expect(screen.getByRole("switch")).not.toBeChecked();
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });
});

describe("schedule", () => {
  it("names nobody", async () => {
    await launchWithReminder();

    expect(listReminders()).toHaveLength(7);
    expect(JSON.stringify(listReminders())).not.toContain("Maya");
  });

  it("cancels only today's reminder for a new incident, and restores it on deletion", async () => {
    await launchWithReminder();

    await pressButton("Log now for Maya");
    await pressButton(/Moderate/);
    expect([TODAY, TOMORROW].map(listTimesOn)).toEqual([[], ["20:00"]]);
    await pressButton("Undo");

    expect([TODAY, TOMORROW].map(listTimesOn)).toEqual([["20:00"], ["20:00"]]);
  });

  it("cancels today's reminder for a daily log", async () => {
    await launchWithReminder();
    await openIndividual("Maya", "Daily log");

    await pressButton("No incidents");

    expect(listTimesOn(TODAY)).toEqual([]);
  });

  it("cancels nothing for an entry dated yesterday", async () => {
    await launchWithReminder();
    await openIndividual("Maya", "Daily log");

    await pressButton("Previous day");
    await pressButton("No incidents");

    expect(listTimesOn(TODAY)).toEqual(["20:00"]);
  });

  it("restores the weekly trigger of a skipped day at midnight", async () => {
    jest.setSystemTime(toDeviceDate(TODAY, "23:58"));
    await insertDailyLog(device.repositories, { individualId, date: TODAY });
    device.adapters.permissions.statuses.notifications = "granted";
    await launchApp(device, { reminderOn: true, reminderTime: "23:59" });
    expect(listTimesOn(TODAY)).toEqual([]);

    await advanceTime(120_000);
    await flushUpdates();

    expect(listTriggers().map(({ type }) => type)).toEqual(Array(7).fill("weekly"));
  });

  it("reports a reminder that the system refuses", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    jest.spyOn(device.adapters.notifications, "scheduleReminder").mockRejectedValue(new Error());

    await launchWithReminder();

    expect(screen.getByText(/^The daily reminder couldn’t be set/)).toBeOnTheScreen();
  });
});

describe("a tap on the 7 June reminder at 00:10 on 8 June", () => {
  beforeEach(() => jest.setSystemTime(toDeviceDate("2026-06-08", "00:10")));

  async function tapReminder() {
    const tap = {
      reminderId: createReminderId({ type: "weekly", weekday: 0, time: "20:00" }),
      deliveredAt: toDeviceDate("2026-06-07", "20:00").getTime(),
    };
    act(() => device.adapters.notifications.emitTap(tap));
    await flushUpdates();
  }

  it("opens the daily log of 7 June", async () => {
    await launchWithReminder();

    await tapReminder();

    expect(screen.getByLabelText(/ 7 Jun.*, choose a day$/)).toBeOnTheScreen();
  });

  it("asks whose log to open, even while another individual is open", async () => {
    const theo = await insertIndividual(device.repositories, { name: "Theo" });
    await launchWithReminder();
    await openIndividual("Maya", "Notes");

    await tapReminder();
    await pressButton("Theo");
    await pressButton("No incidents");

    expect(await device.repositories.dailyLogs.getDailyLog(theo.id, "2026-06-07")).not.toBeNull();
  });

  it("closes a menu that was left open", async () => {
    await launchWithReminder();
    await pressButton("Options for Maya");

    await tapReminder();

    expect(screen.queryByText("Delete person")).toBeNull();
  });

  it("hides the sheet of the screen that it covers", async () => {
    await launchWithReminder();
    await openIndividual("Maya");
    await pressButton("Add incident");
    await pressButton(/^Started/);

    await tapReminder();

    expect(screen.queryByText("When did it start?")).toBeNull();
  });

  it("keeps an open editor beneath the daily log", async () => {
    await launchWithReminder();
    await openIndividual("Maya", "Notes");
    await pressButton("Add a note");
    await enterText("Note", "School");

    await tapReminder();
    await pressButton("Back");

    expect(screen.getByText("6 / 50,000")).toBeOnTheScreen();
  });
});
