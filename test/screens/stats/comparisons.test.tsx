import { screen } from "@testing-library/react-native";

import { addDays } from "@/lib/dates/localDate";

import { createFakeDevice } from "../../fakes/device";
import { buildDailyLog, buildIncident, insertIndividual, insertIntervention } from "../../fixtures";
import { launchApp, TODAY } from "../../support/app";
import {
  confirmDatePicker,
  enterText,
  openIndividual,
  pressButton,
  pressByRole,
  selectMenuAction,
} from "../../support/interactions";

let device;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  individualId = (await insertIndividual(device.repositories)).id;
});

/** Logs the `dayCount` days that end yesterday. `getDay` receives 0 for the oldest. */
async function insertHistory(dayCount, getDay) {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(TODAY, index - dayCount),
    ...getDay(index),
  }));
  await device.repositories.records.writeRecords({
    dailyLogs: days.map(({ incidentCount, ...log }) => buildDailyLog({ individualId, ...log })),
    incidents: days.flatMap(({ date, incidentCount }) =>
      Array.from({ length: incidentCount }, () => buildIncident({ individualId, date })),
    ),
  });
}

describe("factor comparisons", () => {
  const alternateGluten = (index) =>
    index % 2 === 0 ? { gluten: "some", incidentCount: 4 } : { gluten: "none", incidentCount: 1 };

  async function openComparisons() {
    await launchApp(device);
    await openIndividual("Sam", "Stats");
    await pressByRole("radio", "4 wk");
    await pressByRole("radio", "Food and sleep");
  }

  it("uses the whole history and does not headline the ratio", async () => {
    await insertHistory(56, alternateGluten);

    await openComparisons();

    expect(screen.getByText("More incidents were logged on days with gluten")).toBeOnTheScreen();
    expect(screen.queryByText(/Rate ratio/)).toBeNull();
  });

  it("gives the counts, ratio and interval in the detail view", async () => {
    await insertHistory(56, alternateGluten);
    await openComparisons();

    await pressButton(/^Gluten\./);

    expect(screen.getByText("112 incidents on 28 days")).toBeOnTheScreen();
    expect(screen.getByText(/^Rate ratio 4\.00 \(95% interval/)).toBeOnTheScreen();
  });

  it("shows what is missing when there is too little data", async () => {
    await insertHistory(12, alternateGluten);
    await openComparisons();

    await pressButton(/^Gluten\. Not enough to compare yet/);

    expect(screen.getByText("6 of 10 days without gluten logged")).toBeOnTheScreen();
  });
});

describe("interventions", () => {
  const listInterventions = () => device.repositories.interventions.listInterventions(individualId);

  async function openInterventions() {
    await launchApp(device);
    await openIndividual("Sam");
    await selectMenuAction("Changes");
  }

  it("adds an intervention with its kind, label and date", async () => {
    await openInterventions();
    await pressButton("Add a change");

    await pressByRole("radio", "Medication");
    await enterText("What changed?", " Melatonin 2 mg ");
    await pressButton(/^First day/);
    await confirmDatePicker("2026-06-01");
    await pressButton("Save");

    expect(screen.getByText("Medication · 1 Jun 2026")).toBeOnTheScreen();
    expect(await listInterventions()).toMatchObject([{ label: "Melatonin 2 mg" }]);
  });

  it("names the individual in the editor's title", async () => {
    await openInterventions();

    await pressButton("Add a change");

    expect(screen.getByRole("heading", { name: "New change · Sam" })).toBeOnTheScreen();
  });

  it("flags a missing kind and label and saves nothing", async () => {
    await openInterventions();
    await pressButton("Add a change");

    await pressButton("Save");

    expect(screen.getByText("Choose what kind of change it was.")).toBeOnTheScreen();
    expect(screen.getByText("Say what changed.")).toBeOnTheScreen();
    expect(await listInterventions()).toEqual([]);
  });

  it("edits an intervention in place", async () => {
    const { id } = await insertIntervention(device.repositories, { individualId });
    await openInterventions();
    await pressButton("Edit Visual timetable");

    await enterText("What changed?", "Picture cards");
    await pressButton("Save");

    expect(await listInterventions()).toMatchObject([{ id, label: "Picture cards" }]);
  });

  it("asks before discarding an edit", async () => {
    await openInterventions();
    await pressButton("Add a change");
    await enterText("What changed?", "New school");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("deletes an intervention after a confirmation", async () => {
    await insertIntervention(device.repositories, { individualId });
    await openInterventions();
    await pressButton("Edit Visual timetable");

    await pressButton("Delete change");
    await pressButton("Delete");

    expect(screen.getByText("No changes yet")).toBeOnTheScreen();
  });

  it.each([
    [27, "Too soon to compare"],
    [28, "This is a bigger change than the usual ups and downs"],
  ])("after %i days, says %p", async (elapsedDayCount, expectedTitle) => {
    await insertHistory(56 + elapsedDayCount, (index) => ({ incidentCount: index < 56 ? 3 : 1 }));
    const date = addDays(TODAY, -elapsedDayCount);
    await insertIntervention(device.repositories, { individualId, date });

    await openInterventions();

    expect(screen.getByText("Before: 3.0 a day (56 of 56 days logged).")).toBeOnTheScreen();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
