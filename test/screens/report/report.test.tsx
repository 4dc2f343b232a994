import { screen } from "@testing-library/react-native";

import { AppError } from "@/lib/errors";

import { createFakeDevice, getSharedFile } from "../../fakes/device";
import {
  buildIncident,
  insertIncident,
  insertIndividual,
  insertIntervention,
  insertNote,
} from "../../fixtures";
import { flushUpdates, launchApp, TODAY } from "../../support/app";
import {
  openIndividual,
  pressButton,
  pressByRole,
  selectMenuAction,
} from "../../support/interactions";

let device;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  individualId = (await insertIndividual(device.repositories, { name: "Zoë Ray" })).id;
  await insertIncident(device.repositories, { individualId, date: "2026-01-05" });
  const incident = await insertIncident(device.repositories, { individualId, date: TODAY });
  await insertNote(device.repositories, { incidentId: incident.id, body: "Theo took her cup" });
});

async function openReport(settings?) {
  await launchApp(device, settings);
  await openIndividual("Zoë Ray");
  await selectMenuAction("PDF report");
}

async function shareWithNotes() {
  await openReport();
  await pressByRole("switch", "Notes");
  await pressButton("Share PDF");
}

it("counts the incidents of the selected range", async () => {
  await openReport();
  expect(screen.getByRole("heading", { name: "1 incident" })).toBeOnTheScreen();

  await pressButton(/^Date range/);
  await pressByRole("radio", "All time");

  expect(screen.getByRole("heading", { name: "2 incidents" })).toBeOnTheScreen();
});

it("extends the range to an intervention that started before it", async () => {
  await insertIntervention(device.repositories, {
    individualId,
    date: "2026-04-01",
    label: "Dose raised",
  });
  await openReport();

  await pressButton("Include this change");
  await pressButton("Share PDF");

  expect(getSharedFile(device).text).toContain("Dose raised");
});

it("names the file after the individual and the range", async () => {
  await openReport();
  await pressButton("Share PDF");

  expect(decodeURIComponent(getSharedFile(device).name)).toBe(
    "Zoë-Ray_report_2026-04-16_2026-06-10.pdf",
  );
});

it("includes the incident list and no notes by default", async () => {
  await openReport();
  await pressButton("Share PDF");

  expect(getSharedFile(device).text).toContain("List of incidents");
  expect(getSharedFile(device).text).not.toContain("took her cup");
});

it("prints on the paper size of the region", async () => {
  await openReport({ region: "US" });
  await pressButton("Share PDF");

  expect(device.adapters.print.printToFile).toHaveBeenCalledWith(expect.any(String), "Letter");
});

describe("when a note names another individual", () => {
  beforeEach(() => insertIndividual(device.repositories, { name: "Theo" }));

  it("prints nothing if the warning is declined", async () => {
    await shareWithNotes();
    await pressButton("Don’t share");

    expect(device.adapters.print.printToFile).not.toHaveBeenCalled();
  });

  it("shares the note if the warning is accepted", async () => {
    await shareWithNotes();
    await pressButton("Share anyway");

    expect(getSharedFile(device).text).toContain("Theo took her cup");
  });
});

it("cancels without waiting for the print adapter, and shares nothing", async () => {
  const { printToFile } = device.adapters.print;
  const printedFile = await printToFile("");
  let resolvePrint;
  printToFile.mockReturnValueOnce(new Promise((resolve) => (resolvePrint = resolve)));
  await openReport();
  await pressButton("Share PDF");

  await pressButton("Cancel");
  expect(screen.getByRole("button", { name: "Share PDF" })).toBeEnabled();
  resolvePrint(printedFile);
  await flushUpdates();

  expect(device.adapters.sharing.shareFile).not.toHaveBeenCalled();
});

it("reports a full disk", async () => {
  device.adapters.print.printToFile.mockRejectedValueOnce(new AppError("storageFull", "ENOSPC"));
  await openReport();
  await pressButton("Share PDF");

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
});

it("requires the incident list to be off above 10,000 incidents", async () => {
  const incidents = Array.from({ length: 10_000 }, () => buildIncident({ individualId }));
  await device.repositories.records.writeRecords({ incidents });
  await openReport();
  expect(screen.getByText("Too many incidents to list")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();

  await pressByRole("switch", "List of incidents");

  expect(screen.getByRole("button", { name: "Share PDF" })).toBeEnabled();
});
