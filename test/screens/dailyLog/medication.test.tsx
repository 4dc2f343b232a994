import { act, fireEvent, screen } from "@testing-library/react-native";

import { delayWrites, failWrites, openDailyLog, WRITE_DELAY_MS } from "./support";
import { buildMedicationDose, insertDailyLog } from "../../fixtures";
import { advanceTime, flushUpdates, TODAY } from "../../support/app";
import { confirmTimePicker, enterText, pressButton } from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";

const MELATONIN = { name: "Melatonin", dose: "2 mg", time: "19:30" };
const EARLIER_DATE = "2026-06-05";

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

function insertMelatoninLog(date: string) {
  const medicationDoses = [buildMedicationDose(MELATONIN)];
  return insertDailyLog(device.repositories, { individualId, date, medicationDoses });
}

async function listStoredDoses() {
  const dailyLog = await device.repositories.dailyLogs.getDailyLog(individualId, TODAY);
  return dailyLog?.medicationDoses ?? [];
}

async function openNewDose(name = "") {
  await openDailyLog(device);
  await pressButton("Add a dose");
  await enterText("Medication name", name);
}

describe("dose sheet", () => {
  it("adds a dose with a name, amount and time", async () => {
    await openNewDose(" Vitamin D ");
    await enterText("Dose (optional)", "50 µg");
    await pressButton(/^Time/);
    await confirmTimePicker("07:30");

    await pressButton("Save");

    expect(screen.getByLabelText("Edit Vitamin D 50 µg at 07:30")).toBeOnTheScreen();
    expect(await listStoredDoses()).toMatchObject([
      { name: "Vitamin D", dose: "50 µg", time: "07:30" },
    ]);
  });

  it.each([
    ["a blank name", " ", /^Enter the medication/],
    ["a 61-character name", "a".repeat(61), /60 characters or fewer/],
  ])("rejects %s", async (_, name, expectedMessage) => {
    await openNewDose(name);

    await pressButton("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await listStoredDoses()).toEqual([]);
  });

  it("fills the name and amount from a suggestion", async () => {
    await insertMelatoninLog(EARLIER_DATE);
    await openNewDose("mel");

    await pressButton("Use Melatonin 2 mg");
    await pressButton("Save");

    expect(await listStoredDoses()).toMatchObject([{ name: "Melatonin", dose: "2 mg" }]);
  });

  it("edits a dose", async () => {
    await insertMelatoninLog(TODAY);
    await openDailyLog(device);

    await pressButton(/^Edit Melatonin/);
    await enterText("Dose (optional)", "3 mg");
    await pressButton("Save");

    expect(await listStoredDoses()).toMatchObject([{ ...MELATONIN, dose: "3 mg" }]);
  });

  it("removes a dose", async () => {
    await insertMelatoninLog(TODAY);
    await openDailyLog(device);

    await pressButton(/^Edit Melatonin/);
    await pressButton("Remove this dose");

    expect(await listStoredDoses()).toEqual([]);
  });

  it("adds one dose when Save is tapped twice during a slow write", async () => {
    await openNewDose("Iron");
    delayWrites(device);

    await pressButton("Save");
    await pressButton("Save");
    await advanceTime(2 * WRITE_DELAY_MS);

    expect(await listStoredDoses()).toHaveLength(1);
  });

  it("keeps the typed text when the write fails", async () => {
    await openNewDose("Iron");
    failWrites(device);

    await pressButton("Save");

    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Medication name")).toHaveDisplayValue("Iron");
  });

  it("asks before discarding typed text", async () => {
    await openNewDose("Iron");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Medication name")).toHaveDisplayValue("Iron");
  });

  it("saves to the day on which it opened when midnight passes", async () => {
    jest.setSystemTime(Date.parse(`${TODAY}T23:59:30+01:00`));
    await openNewDose("Iron");
    await advanceTime(60_000);

    await pressButton("Save");

    expect(await listStoredDoses()).toMatchObject([{ name: "Iron" }]);
  });
});

describe("Same as last time", () => {
  it("copies the latest doses only when tapped", async () => {
    await insertMelatoninLog(EARLIER_DATE);
    await openDailyLog(device);
    expect(await listStoredDoses()).toEqual([]);

    await pressButton("Same as last time");

    expect(await listStoredDoses()).toMatchObject([MELATONIN]);
  });

  it("copies each dose once on two taps within one frame", async () => {
    await insertMelatoninLog(EARLIER_DATE);
    await openDailyLog(device);
    const button = screen.getByLabelText("Same as last time");

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(await listStoredDoses()).toHaveLength(1);
  });

  it("is hidden when the day already has every dose", async () => {
    await insertMelatoninLog(EARLIER_DATE);
    await insertMelatoninLog(TODAY);

    await openDailyLog(device);

    expect(screen.queryByLabelText("Same as last time")).toBeNull();
  });
});
