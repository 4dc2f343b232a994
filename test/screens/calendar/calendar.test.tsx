import { screen, within } from "@testing-library/react-native";

import { LIGHT_THEME } from "@/constants/theme";

import {
  buildMedicationDose,
  findCategory,
  insertDailyLog,
  insertIncident,
  insertIntervention,
  insertNote,
} from "../../fixtures";
import { launchApp, TODAY } from "../../support/app";
import {
  confirmDatePicker,
  openIndividual,
  pressButton,
  pressElement,
  suspendAppUntil,
} from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";
import { setTimeZone } from "../../support/timeZone";

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

const addIncident = (overrides) =>
  insertIncident(device.repositories, { individualId, ...overrides });
const getDayCell = (date: string) => screen.getByTestId(`calendar-day-${date}`);

async function openCalendar(settings?) {
  await launchApp(device, settings);
  await openIndividual("Maya");
}

describe("month grid", () => {
  it("acceptance check 4: a day's dot has the colour of its highest severity", async () => {
    await addIncident({ date: "2026-06-03", severity: 2 });
    await addIncident({ date: "2026-06-03", severity: 4 });

    await openCalendar();

    const dot = within(getDayCell("2026-06-03")).getByTestId("severity-badge");
    expect(dot).toHaveStyle({ backgroundColor: LIGHT_THEME.severityColors[4].fill });
    expect(dot).toHaveTextContent("4");
  });

  it("distinguishes a logged day without incidents from a day that is not logged", async () => {
    await insertDailyLog(device.repositories, { individualId, date: "2026-06-03" });

    await openCalendar();

    expect(getDayCell("2026-06-03")).toHaveAccessibleName("Wednesday 3 June, no incidents");
    expect(getDayCell("2026-06-04")).toHaveAccessibleName("Thursday 4 June, not logged");
  });

  it.each([
    ["GB", "Mon"],
    ["US", "Sun"],
  ])("starts the week in region %s on %s", async (region, expectedWeekday) => {
    await openCalendar({ region });

    expect(screen.getByTestId("month-grid")).toHaveTextContent(new RegExp(`^${expectedWeekday}`));
  });

  it("makes only the days up to today selectable", async () => {
    await openCalendar();

    expect(screen.getAllByRole("radio")).toHaveLength(10);
  });

  it("keeps the selected day while showing another month", async () => {
    await addIncident({ date: "2026-05-31", severity: 5 });
    await openCalendar();

    await pressButton("Previous month");

    expect(getDayCell("2026-05-31")).toHaveAccessibleName(/highest severity 5/);
    expect(screen.getByRole("heading", { name: "Wednesday 10 June" })).toBeOnTheScreen();
  });

  it("selects a picked date", async () => {
    await openCalendar();

    await pressButton("June 2026, go to a date");
    await confirmDatePicker("2024-02-29");

    expect(getDayCell("2024-02-29")).toBeChecked();
  });

  it("returns to today from another month", async () => {
    await openCalendar();
    await pressButton("Previous month");

    await pressButton("Back to today");

    expect(getDayCell(TODAY)).toBeChecked();
  });
});

describe("time zones", () => {
  it("keeps the date and time of a New York incident after a move to London", async () => {
    jest.setSystemTime(Date.parse("2026-07-20T12:00Z"));
    setTimeZone("America/New_York");
    await addIncident({ date: "2026-07-10", time: "21:30" });
    setTimeZone("Europe/London");
    await openCalendar();

    await pressElement(getDayCell("2026-07-10"));

    expect(screen.getByText("21:30")).toBeOnTheScreen();
  });

  it("marks the local date of a morning incident in Sydney", async () => {
    setTimeZone("Australia/Sydney");
    await addIncident({ date: "2026-06-03", time: "07:30" });

    await openCalendar();

    expect(getDayCell("2026-06-03")).toHaveAccessibleName(/^Wednesday 3 June, 1 incident/);
  });

  it("marks three consecutive days across a DST transition", async () => {
    jest.setSystemTime(Date.parse("2026-03-20T12:00Z"));
    setTimeZone("America/New_York");
    await addIncident({ date: "2026-03-07", time: "23:30" });
    await addIncident({ date: "2026-03-08", time: "23:30" });
    await addIncident({ date: "2026-03-09", time: "00:30" });

    await openCalendar();

    expect(screen.getAllByLabelText(/day [789] March, 1 incident/)).toHaveLength(3);
  });

  it("selects the new day when the app resumes after midnight", async () => {
    jest.setSystemTime(Date.parse("2026-06-30T23:55+01:00"));
    await openCalendar();

    await suspendAppUntil(device, "2026-07-01T07:00+01:00");

    expect(getDayCell("2026-07-01")).toBeChecked();
  });

  it("keeps a day that the user selected when the app resumes after midnight", async () => {
    await openCalendar();
    await pressElement(getDayCell("2026-06-03"));

    await suspendAppUntil(device, "2026-06-11T07:00+01:00");

    expect(getDayCell("2026-06-03")).toBeChecked();
  });
});

describe("selected day", () => {
  it("summarizes an incident", async () => {
    const crying = await findCategory(device.repositories, "Crying");
    const home = await findCategory(device.repositories, "Home");
    const incident = await addIncident({
      time: "08:05",
      severity: 2,
      durationMin: 4,
      behaviourIds: [crying.id],
      locationId: home.id,
    });
    await insertNote(device.repositories, { incidentId: incident.id });

    await openCalendar();

    expect(
      screen.getByLabelText("Severity 2, Moderate, Crying, 08:05, 4 min, Home, 1 note"),
    ).toBeOnTheScreen();
  });

  it("shows an unknown time and the sender of a received incident", async () => {
    await addIncident({ time: null, receivedFrom: "Ms Patel" });

    await openCalendar();

    expect(screen.getByText("Time unknown · From Ms Patel")).toBeOnTheScreen();
  });

  it("prompts for the details of an incident that has only a severity", async () => {
    await addIncident({ severity: 3 });

    await openCalendar();

    expect(screen.getByText("Add details")).toBeOnTheScreen();
  });

  it("opens the incident list for a day with more than ten incidents", async () => {
    for (let minute = 10; minute <= 20; minute += 1) {
      await addIncident({ time: `09:${minute}` });
    }
    await openCalendar();

    await pressButton("See all incidents this day");

    expect(screen.getByText("11 incidents · 10 Jun 2026")).toBeOnTheScreen();
    expect(screen.getByText("09:10")).toBeOnTheScreen();
  });

  it("logs a day without incidents in one tap", async () => {
    await openCalendar();
    await pressElement(getDayCell("2026-06-03"));

    await pressButton("No incidents");

    expect(getDayCell("2026-06-03")).toHaveAccessibleName(/no incidents/);
  });

  it("summarizes the known values of the daily log", async () => {
    const medicationDoses = [buildMedicationDose({ name: "Melatonin", dose: "2 mg" })];
    await insertDailyLog(device.repositories, { individualId, gluten: "some", medicationDoses });

    await openCalendar();

    expect(screen.getByText("Some gluten · Melatonin 2 mg")).toBeOnTheScreen();
  });

  it("opens the daily log of the selected day", async () => {
    await openCalendar();
    await pressElement(getDayCell("2026-06-03"));

    await pressButton(/^Daily log/);

    expect(screen.getByLabelText("Wed, 3 Jun, choose a day")).toBeOnTheScreen();
  });

  it("starts a new incident on the selected day", async () => {
    await openCalendar();
    await pressElement(getDayCell("2026-06-03"));

    await pressButton("Add incident");

    expect(screen.getByLabelText(/^Started, 3 Jun/)).toBeOnTheScreen();
  });

  it("marks and lists an intervention", async () => {
    const label = "Visual timetable";
    await insertIntervention(device.repositories, { individualId, date: "2026-06-03", label });
    await openCalendar();

    await pressElement(screen.getByLabelText(/3 June.*a change started/));

    expect(screen.getByText(label)).toBeOnTheScreen();
  });
});
