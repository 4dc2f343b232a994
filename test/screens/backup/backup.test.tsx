import { screen } from "@testing-library/react-native";

import { AppError } from "@/lib/errors";
import { readSettings } from "@/lib/settings/settingsStorage";

import { getSharedFile } from "../../fakes/device";
import { buildIncident, insertIndividual, insertNote } from "../../fixtures";
import { createCaregiverDevice, listTemporaryUris, readEntries } from "../../fixtures/backup";
import { launchApp, restartApp } from "../../support/app";
import {
  enterText,
  openIndividual,
  pressButton,
  pressByRole,
  selectMenuAction,
} from "../../support/interactions";

const DIRECTORY_URI = "file:///external";
const PROMPT_TITLE = "Keep a copy of your records";

let device;

beforeEach(async () => {
  device = await createCaregiverDevice("Mum");
  device.adapters.filePicker.pickDirectory.mockResolvedValue(DIRECTORY_URI);
});

const listSavedUris = () => device.adapters.fileSystem.listUris(DIRECTORY_URI);
const getLastBackupAt = async () => (await readSettings(device.adapters)).lastBackupAt;

async function launchWithIncidents(incidentCount) {
  const { repositories, individualId } = device;
  const incidents = Array.from({ length: incidentCount }, () => buildIncident({ individualId }));
  await repositories.records.writeRecords({ incidents });
  await launchApp(device);
}

async function submitBackup(password = "correct horse", confirmation = password) {
  await launchWithIncidents(10);
  await pressButton("Back up now");
  await enterText("Password", password);
  await enterText("Type it again", confirmation);
  await pressButton("Choose where to save");
}

describe("the prompt on the home screen", () => {
  it("is absent with few records", async () => {
    await launchWithIncidents(9);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it("stays dismissed after a restart", async () => {
    await launchWithIncidents(10);
    await pressButton("Later");

    await restartApp(device);

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it("disappears after a backup", async () => {
    await submitBackup();

    await pressButton("Done");

    expect(screen.getByText("Maya")).toBeOnTheScreen();
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

describe("Back up", () => {
  it("encrypts the file by default", async () => {
    await submitBackup();

    const file = device.adapters.fileSystem.readFile(listSavedUris()[0]);
    expect(JSON.parse(file).password).toBe("correct horse");
  });

  it.each([
    ["short", "short", "Use at least 8 characters."],
    ["correct horse", "correct house", "The two passwords are different."],
  ])("refuses the passwords %s and %s", async (password, confirmation, expectedMessage) => {
    await submitBackup(password, confirmation);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listSavedUris()).toEqual([]);
  });

  it("does not count as done when the directory picker is cancelled", async () => {
    device.adapters.filePicker.pickDirectory.mockResolvedValue(null);

    await submitBackup();

    expect(await getLastBackupAt()).toBeNull();
    expect(screen.getByLabelText("Password")).toHaveDisplayValue("correct horse");
  });

  it("does not count as done when the copy is incomplete", async () => {
    const { fileSystem } = device.adapters;
    fileSystem.copyToDirectory = async () => fileSystem.writeFile(`${DIRECTORY_URI}/a.zip`, "part");

    await submitBackup();

    expect(screen.getByText("The saved copy was incomplete")).toBeOnTheScreen();
    expect(await getLastBackupAt()).toBeNull();
  });
});

describe("a running backup", () => {
  let archiveSignal;

  beforeEach(async () => {
    device.adapters.archive.createArchive = (_directoryUri, _archiveUri, { signal }) =>
      new Promise((_, reject) => {
        archiveSignal = signal;
        signal.onabort = () => reject(new AppError("cancelled", "signal was aborted"));
      });
    await submitBackup();
  });

  it("continues after Back when the user keeps it going", async () => {
    await pressButton("Back");

    await pressButton("Keep going");

    expect(archiveSignal.aborted).toBe(false);
    expect(screen.getByRole("button", { name: "Cancel" })).toBeOnTheScreen();
  });

  it("stops after Back when the user confirms", async () => {
    await pressButton("Back");

    await pressButton("Stop and leave");

    expect(archiveSignal.aborted).toBe(true);
    expect(screen.getByText(PROMPT_TITLE)).toBeOnTheScreen();
  });

  it("returns to the form without leaving a file after Cancel", async () => {
    await pressButton("Cancel");

    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
    expect(listTemporaryUris(device)).toEqual([]);
  });
});

describe("Send to another caregiver", () => {
  async function openExchangeForm() {
    await launchApp(device);
    await openIndividual("Maya");
    await selectMenuAction("Send to another caregiver");
    await pressByRole("switch", "Protect with a password");
    await enterText("Your name", "Ms Lee");
  }

  it("shares a file that names the individual and the sender", async () => {
    await openExchangeForm();

    await pressButton("Send file");

    const { name, text } = getSharedFile(device);
    expect(name).toBe("Ebbnote_Maya_2026-06-10.zip");
    expect(JSON.parse(readEntries(text)["manifest.json"]).senderName).toBe("Ms Lee");
  });

  it("warns before sharing a note that names another individual", async () => {
    const { repositories, individualId } = device;
    await insertIndividual(repositories, { name: "Theo" });
    await insertNote(repositories, { individualId, body: "Upset after Theo took the ball" });
    await openExchangeForm();
    await pressByRole("switch", "Notes");

    await pressButton("Send file");

    expect(screen.getByText(/Theo/)).toBeOnTheScreen();
    expect(device.adapters.sharing.shareFile).not.toHaveBeenCalled();
  });
});
