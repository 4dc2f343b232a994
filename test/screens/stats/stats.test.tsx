import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeDevice } from "../../fakes/device";
import { insertDailyLog, insertIncident, insertIndividual } from "../../fixtures";
import { advanceTime, flushUpdates, launchApp, TODAY } from "../../support/app";
import {
  confirmDatePicker,
  openIndividual,
  pressButton,
  pressByRole,
  pressElement,
} from "../../support/interactions";
import { getCategoryId } from "../../support/records";
import { injectDelay } from "../../support/sqlFaults";

let device;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  individualId = (await insertIndividual(device.repositories)).id;
});

async function insertIncidents(...overridesList) {
  for (const overrides of overridesList) {
    await insertIncident(device.repositories, { individualId, date: TODAY, ...overrides });
  }
}

function getCategoryIds(...labels) {
  return Promise.all(labels.map((label) => getCategoryId(device, label)));
}

async function openStats(settings?) {
  await launchApp(device, settings);
  await openIndividual("Sam", "Stats");
}

async function selectDates(startDate, endDate) {
  await pressByRole("radio", "Choose dates");
  await pressButton(/^From/);
  await confirmDatePicker(startDate);
  await pressButton(/^To,/);
  await confirmDatePicker(endDate);
  await pressButton("Use these dates");
}

const pressLabel = (label) => pressElement(screen.getByLabelText(label));

const listLabels = (pattern) =>
  screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"]);

it("acceptance check 8: the precipitator chart counts incidents by severity", async () => {
  const precipitatorIds = await getCategoryIds("Transition");
  await insertIncidents(...[1, 3, 3].map((severity) => ({ severity, precipitatorIds })));

  await openStats();

  expect(listLabels(/^Transition, Severity/)).toEqual([
    "Transition, Severity 1, Mild: 1 incident",
    "Transition, Severity 3, Intense: 2 incidents",
  ]);
  expect(screen.getByLabelText(/^Transition, Severity 3/)).toHaveTextContent("2");
});

it("counts the same 56 days under 8 wk as the report does", async () => {
  await insertIncidents({ date: "2026-04-15" }, { date: "2026-04-16" });

  await openStats();

  expect(screen.getByLabelText(/^16 Apr – 19 Apr 2026: 1 incident/)).toBeOnTheScreen();
});

it("shows a spinner while a changed range loads slowly", async () => {
  await insertIncidents({});
  await openStats();
  injectDelay(device.sqlDriver, /FROM daily_logs/, 5000);

  await pressByRole("radio", "All");
  await advanceTime(1000);

  expect(screen.getByRole("progressbar")).toBeOnTheScreen();
});

it("offers all time when the period has no incidents", async () => {
  await insertIncidents({ date: "2026-01-05" });
  await openStats();
  expect(screen.getByText("No incidents in this period.")).toBeOnTheScreen();

  await pressButton("Show all time");

  expect(screen.getByLabelText(/^5 Jan – 11 Jan 2026: 1 incident/)).toBeOnTheScreen();
});

it("marks partial and unlogged weeks in a custom range", async () => {
  await insertIncidents({ date: "2025-12-31" }, { date: "2026-01-01" }, { date: "2026-01-12" });
  await openStats();

  await selectDates("2025-12-31", "2026-01-18");

  expect(listLabels(/Jan 2026:/)).toEqual([
    "31 Dec 2025 – 4 Jan 2026: 2 incidents, part of a week, 2 of 5 days logged",
    "5 Jan – 11 Jan 2026: Not logged",
    "12 Jan – 18 Jan 2026: 1 incident, 1 of 7 days logged",
  ]);
});

it("starts weekly bars on Sunday in the US", async () => {
  await insertIncidents({ date: "2026-06-07" }, { date: "2026-06-07" }, { date: "2026-06-08" });

  await openStats({ region: "US" });

  expect(screen.getByLabelText(/^Jun 7 – Jun 10, 2026: 3 incidents/)).toBeOnTheScreen();
});

it("pages through whole weeks of a range that is grouped by quarter", async () => {
  await insertIncidents({ date: "2021-07-01" }, { date: "2025-12-10" });
  await openStats();
  await pressByRole("radio", "All");
  expect(screen.getByText("Incidents per quarter")).toBeOnTheScreen();

  await pressLabel("Weeks");
  await pressLabel("Earlier");

  expect(screen.getByLabelText(/^8 Dec – 14 Dec 2025: 1 incident/)).toBeOnTheScreen();
});

it("mounts the next card when the end of the content approaches", async () => {
  await insertIncidents({});
  await openStats();
  expect(screen.queryByText("Locations by severity")).toBeNull();

  fireEvent.scroll(screen.getByTestId("stats-scroll"), {
    nativeEvent: { contentOffset: { y: 400 }, contentSize: { height: 1300 } },
  });
  await flushUpdates();

  expect(screen.getByText("Locations by severity")).toBeOnTheScreen();
});

it("jumps to a section without mounting the cards before it", async () => {
  await insertIncidents({});
  await openStats();

  await pressLabel("Patterns");

  expect(screen.getByText("When they happen")).toBeOnTheScreen();
  expect(screen.queryByText("Locations by severity")).toBeNull();
});

it("collapses a long category list", async () => {
  const categories = await device.repositories.categories.listCategories();
  const precipitators = categories.filter(({ kind }) => kind === "precipitator");
  await insertIncidents({ precipitatorIds: precipitators.map(({ id }) => id) });
  await openStats();
  expect(screen.getAllByText("1 · 100.0%")).toHaveLength(5);

  await pressLabel("Show all 8");

  expect(screen.getAllByText("1 · 100.0%")).toHaveLength(8);
});

it("divides a resolution's count by all incidents in the range", async () => {
  const [resolutionId] = await getCategoryIds("Left the place");
  await insertIncidents({ resolutionId }, { resolutionId }, {});
  await openStats();

  await pressLabel("Show more charts");

  expect(screen.getByLabelText(/^Left the place:/)).toHaveTextContent(/2 · 66\.7%/);
});

it("keeps gluten days apart from days that are not logged", async () => {
  await insertIncidents({ date: "2026-06-04" }, { date: "2026-06-04" }, { date: "2026-06-04" });
  for (const date of ["2026-06-04", "2026-06-05"]) {
    await insertDailyLog(device.repositories, { individualId, date, gluten: "high" });
  }
  await openStats();

  await selectDates("2026-06-04", TODAY);
  await pressLabel("Show more charts");

  expect(screen.getByText("3 incidents on 2 gluten days")).toBeOnTheScreen();
  expect(screen.getByText("5 days not logged")).toBeOnTheScreen();
  expect(listLabels(/ [56] June:/)).toEqual([
    "Friday 5 June: 0 incidents, gluten high, casein not filled in",
    "Saturday 6 June: Not logged",
  ]);
});

it("shows the responses to a chosen precipitator with their median duration", async () => {
  const responseIds = await getCategoryIds("Gave space");
  const precipitatorIds = await getCategoryIds("Adult busy");
  const transition = {
    precipitatorIds: await getCategoryIds("Transition"),
    responseIds,
    durationMin: 60,
  };
  await insertIncidents(transition, transition, transition);
  await insertIncidents(
    ...[4, 8].map((durationMin) => ({ precipitatorIds, responseIds, durationMin })),
  );
  await openStats();
  await pressLabel("Show more charts");

  await pressLabel("Precipitator, Transition");
  await pressLabel("Adult busy, 2 incidents");

  expect(
    screen.getByLabelText("Gave space: 2 incidents, 100.0%, Typical length 6 min"),
  ).toBeOnTheScreen();
});

describe("under a behaviour filter", () => {
  beforeEach(async () => {
    const [cryingId, shoutingId] = await getCategoryIds("Crying", "Shouting");
    const match = {
      date: "2026-06-02",
      time: "16:00",
      behaviourIds: [cryingId, shoutingId],
      precipitatorIds: await getCategoryIds("Transition"),
      responseIds: await getCategoryIds("Gave space"),
    };
    await insertIncidents(
      match,
      match,
      { ...match, behaviourIds: [shoutingId] },
      { behaviourIds: [cryingId], severity: 1 },
    );
    await openStats();
    await pressLabel("Filter");
    await pressLabel("Crying");
    await pressLabel("Show 3 incidents");
    await pressLabel("Show more charts");
  });

  it.each([
    ["weekly bar", /^1 Jun – 7 Jun 2026: 2 incidents/],
    ["severity bar", /^Severity 3, Intense: 2 incidents/],
    ["stacked segment", /^Shouting, Severity 3, Intense: 2 incidents/],
    ["heat map cell", /^Tuesday between 15:00 and 18:00: 2 incidents/],
    ["overlay day", /^Tuesday 2 June: 2 incidents/],
    ["sequence", /^Transition, then Shouting, then Gave space: 2 incidents/],
  ])("a %s opens exactly the incidents that it counts", async (_, markLabel) => {
    await pressLabel(markLabel);

    expect(screen.getByText(/^2 incidents · /)).toBeOnTheScreen();
  });
});
