import { screen } from "@testing-library/react-native";

import { createFakeDevice, getSharedFile } from "../../fakes/device";
import {
  findCategory,
  insertCategory,
  insertDailyLog,
  insertIncident,
  insertIndividual,
  insertNote,
} from "../../fixtures";
import { launchApp } from "../../support/app";
import {
  openIndividual,
  pressButton,
  pressByRole,
  selectMenuAction,
} from "../../support/interactions";

let device;
let repositories;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  repositories = device.repositories;
  individualId = (await insertIndividual(repositories, { name: "Maya" })).id;
  const theo = await insertIndividual(repositories, { name: "Theo Grant" });
  await insertIncident(repositories, { individualId: theo.id });
});

async function openFromIndividual() {
  await launchApp(device);
  await openIndividual("Maya");
  await selectMenuAction("Export CSV");
}

async function openFromSettings() {
  await launchApp(device);
  await pressButton("Settings");
  await pressButton("Export CSV");
}

it("acceptance check 9: five incidents export as six lines with behaviours joined by a semicolon", async () => {
  const behaviourIds = [
    (await findCategory(repositories, "Crying")).id,
    (await findCategory(repositories, "Shouting")).id,
  ];
  for (const day of [1, 2, 3, 4, 5]) {
    await insertIncident(repositories, { individualId, date: `2026-06-0${day}`, behaviourIds });
  }
  await openFromIndividual();
  expect(screen.getByText("5 incidents")).toBeOnTheScreen();

  await pressButton("Export CSV");

  const lines = getSharedFile(device).text.split("\r\n");
  expect(lines).toHaveLength(6);
  expect(lines[1]).toContain(",Crying; Shouting,");
});

it("names the file after the individual and the date range", async () => {
  await insertIncident(repositories, { individualId });
  await openFromIndividual();
  await pressButton(/^Date range/);
  await pressByRole("radio", "Last 7 days");

  await pressButton("Export CSV");

  expect(getSharedFile(device).name).toBe("Maya_incidents_2026-06-04_2026-06-10.csv");
});

it("disables the export of an empty range", async () => {
  await openFromIndividual();

  expect(screen.getByText("No incidents in this period.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

it("exports days that have no incidents", async () => {
  await insertDailyLog(repositories, { individualId });
  await openFromIndividual();
  await pressByRole("radio", /^One row per day/);

  await pressButton("Export CSV");

  expect(getSharedFile(device).text).toContain("Maya,2026-06-10,yes,0,");
});

it("preselects nobody from Settings, even after an export of all individuals", async () => {
  await openFromSettings();
  await pressByRole("radio", /^All individuals/);
  await pressButton("Export CSV");
  await pressButton("Back");

  await pressButton("Export CSV");

  expect(screen.queryByRole("radio", { name: /Maya|Theo|All/, checked: true })).toBeNull();
  expect(screen.getByRole("button", { name: "Export CSV" })).toBeDisabled();
});

it("shares nothing when the user declines the warning about a note that names another child", async () => {
  const incident = await insertIncident(repositories, { individualId });
  await insertNote(repositories, { incidentId: incident.id, body: "Pushed Theo" });
  await openFromIndividual();
  await pressButton("Export CSV");
  expect(screen.getByText(/mentions Theo Grant/)).toBeOnTheScreen();

  await pressButton("Don’t share");

  expect(device.adapters.sharing.shareFile).not.toHaveBeenCalled();
});

it("shares a label that names another child once the user confirms", async () => {
  const { id } = await insertCategory(repositories, { label: "Teased by Theo" });
  await insertIncident(repositories, { individualId, precipitatorIds: [id] });
  await openFromIndividual();
  await pressButton("Export CSV");

  await pressButton("Share anyway");

  expect(getSharedFile(device).text).toContain("Teased by Theo");
});

it("asks the user to free space when the file cannot be written", async () => {
  await insertIncident(repositories, { individualId });
  await openFromIndividual();
  device.adapters.fileSystem.disk.availableBytes = 0;

  await pressButton("Export CSV");

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});
