import { screen } from "@testing-library/react-native";

import { INCIDENT_HEADERS } from "@/lib/csv/exportFormat";

import { createFakeDevice } from "../../fakes/device";
import { insertIncident, insertIndividual } from "../../fixtures";
import { advanceTime, launchApp } from "../../support/app";
import { pressButton, pressByRole } from "../../support/interactions";
import { exportRecords, exportText } from "../../unit/csv/support";
import { delayWrites, WRITE_DELAY_MS } from "../dailyLog/support";

const OWN_EXPORT = `${INCIDENT_HEADERS}\nMaya,2026-06-03,15:20,5,3,Library`;
const PICKED_URI = "file:///cache/picked";

let device;

beforeEach(async () => {
  device = await createFakeDevice();
  await insertIndividual(device.repositories, { name: "Maya" });
});

async function openFile(content, sizeBytes = content.length) {
  await launchApp(device);
  const uri = device.adapters.fileSystem.writeFile(PICKED_URI, content);
  device.adapters.filePicker.pickFile.mockResolvedValue({ uri, name: "log.csv", sizeBytes });
  await pressButton("Settings");
  await pressButton("Import a spreadsheet");
  await pressButton("Choose a CSV file");
}

async function advanceSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await pressButton("Continue");
  }
}

it("imports an export without a question", async () => {
  await openFile(OWN_EXPORT);

  await pressButton("Import 1 incident");

  expect(screen.getByText("1 incident imported")).toBeOnTheScreen();
  expect(await exportRecords(device.repositories)).toMatchObject([
    { individual: "Maya", location: "Library" },
  ]);
});

it("opens Stats on all time, which includes old imported incidents", async () => {
  await openFile(OWN_EXPORT.replace("2026", "2024"));
  await pressButton("Import 1 incident");

  await pressButton(/^See Maya’s stats/);

  expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
});

describe("on a fresh install", () => {
  beforeEach(async () => {
    device = await createFakeDevice();
  });

  it("opens from the first screen", async () => {
    await launchApp(device);

    await pressButton("Import a spreadsheet");

    expect(screen.getByRole("button", { name: "Choose a CSV file" })).toBeOnTheScreen();
  });

  it("suggests adding the file's only name", async () => {
    await openFile("Student,Date,Behaviour\nLeo,2026-06-03,Crying");

    expect(screen.getByRole("button", { name: "Leo, Add as a new person" })).toBeOnTheScreen();
  });
});

it("undoes an import", async () => {
  await openFile(OWN_EXPORT);
  await pressButton("Import 1 incident");

  await pressButton("Undo import");
  await pressButton("Remove the incidents");

  expect(await exportRecords(device.repositories)).toEqual([]);
});

it("says that this phone's own export holds nothing new", async () => {
  await insertIncident(device.repositories);

  await openFile(await exportText(device.repositories));

  expect(screen.getByText("Nothing new to import")).toBeOnTheScreen();
});

it("moves a label that the user turns off into the note", async () => {
  await openFile(OWN_EXPORT);
  await pressByRole("checkbox", "Library");

  await pressButton("Import 1 incident");

  expect(await exportRecords(device.repositories)).toMatchObject([
    { location: "", "note excerpt": "location: Library" },
  ]);
});

it("applies the answer to each question", async () => {
  await openFile("Date,Time,Duration,Behaviour\n03/06/2026,2:15,1:05,Crying");
  await advanceSteps(2);
  await pressByRole("radio", /^6 Mar 2026/);
  await pressByRole("radio", "Afternoon or evening");
  await pressByRole("radio", "Hours and minutes");
  await pressButton("No severity, Choose");
  await pressByRole("radio", /^Moderate/);
  await advanceSteps(1);

  await pressButton("Import 1 incident");

  expect(await exportRecords(device.repositories)).toMatchObject([
    { date: "2026-03-06", time: "14:15", duration: "65", severity: "2" },
  ]);
});

it("does not continue until another scale is matched", async () => {
  await openFile("Date,Intensity\n2026-06-03,3");

  await advanceSteps(3);

  expect(screen.getByRole("alert")).toHaveTextContent(/Answer each question/);
});

it("does not continue until an unknown name is matched", async () => {
  await openFile("Student,Date,Severity\nMaya P,2026-06-03,Mild");

  await advanceSteps(1);

  expect(screen.getByRole("alert")).toHaveTextContent(/Choose who each row is about/);
});

it("asks about the names in a column that the user maps to Name", async () => {
  await openFile("Kid,Date,Severity\nTheo,2026-06-03,Mild");
  await advanceSteps(1);
  await pressButton("Kid, Note");
  await pressByRole("radio", "Name");

  await advanceSteps(1);

  expect(screen.getByRole("button", { name: "Theo, Choose" })).toBeOnTheScreen();
});

it("lists an unreadable row with its line and reason", async () => {
  await openFile(`${OWN_EXPORT}\nMaya,2026-02-30,,,3`);

  expect(screen.getByText("Line 3")).toBeOnTheScreen();
  expect(screen.getByText("“2026-02-30” isn’t a date.")).toBeOnTheScreen();
});

it("goes back one step at a time", async () => {
  await openFile("Date,Severity\n2026-06-03,Mild");
  await advanceSteps(2);

  await pressButton("Back");

  expect(screen.getByText("Check the columns")).toBeOnTheScreen();
});

describe("Back during the write", () => {
  beforeEach(async () => {
    await openFile(OWN_EXPORT);
    delayWrites(device);
    await pressButton("Import 1 incident");
    await pressButton("Back");
  });

  it("lets the import finish when the user keeps it going", async () => {
    await pressButton("Keep going");
    await advanceTime(WRITE_DELAY_MS);

    expect(await screen.findByText("1 incident imported")).toBeOnTheScreen();
  });

  it("leaves the screen when the user confirms", async () => {
    await pressButton("Stop and leave");

    expect(screen.getByRole("button", { name: "Import a spreadsheet" })).toBeOnTheScreen();
  });
});

it("says how to save a file that is in another encoding", async () => {
  await openFile(Buffer.from("Date,Place\n2026-06-03,Café", "latin1"));

  expect(screen.getByText(/save it again as CSV UTF-8/)).toBeOnTheScreen();
});

it("refuses an oversized file without reading it", async () => {
  const readBytes = jest.spyOn(device.adapters.fileSystem, "readBytes");

  await openFile(OWN_EXPORT, 2e9);

  expect(screen.getByText(/up to 30 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

it("deletes the picker's copy of the file", async () => {
  await openFile(OWN_EXPORT);

  expect(device.adapters.fileSystem.files.has(PICKED_URI)).toBe(false);
});
