import { screen } from "@testing-library/react-native";

import { readSettings, SETTINGS_KEY } from "@/lib/settings/settingsStorage";

import { createFakeDevice, getSharedFile } from "../../fakes/device";
import { createSqlDriver } from "../../fakes/sqlDriver";
import { insertIncident, insertIndividual } from "../../fixtures";
import {
  createBackupFile,
  createCaregiverDevice,
  createExchangeFile,
  editIncident,
  listTemporaryUris,
  mapEntries,
  readEntries,
  sendRecords,
  storeMedia,
  writePickedFile,
} from "../../fixtures/backup";
import { launchApp } from "../../support/app";
import { enterText, pressButton, pressByRole } from "../../support/interactions";

let sender;
let device;
let incidentId;

beforeEach(async () => {
  sender = await createCaregiverDevice("Ms Lee");
  device = await createFakeDevice();
  incidentId = (await insertIncident(sender.repositories, { individualId: sender.individualId }))
    .id;
  await storeMedia(sender, { incidentId });
});

const getIncident = () => device.repositories.incidents.getIncident(incidentId);

async function chooseFile(file) {
  device.adapters.filePicker.pickFile.mockResolvedValue({ uri: writePickedFile(device, file) });
  await pressButton("Choose a file");
}

async function openFile(file) {
  await launchApp(device);
  await pressButton("Settings");
  await pressButton("Restore");
  await chooseFile(file);
}

async function submitPassword(password) {
  await enterText("Password", password);
  await pressButton("Open file");
}

describe("Restore", () => {
  it("restores records and settings onto a fresh install", async () => {
    await sender.adapters.keyValue.setItem(SETTINGS_KEY, JSON.stringify({ region: "AU" }));
    await openFile(await createBackupFile(sender));

    await pressButton("Add to this phone");
    await pressButton("Done");

    expect(screen.getByRole("button", { name: /^Open Maya/ })).toBeOnTheScreen();
    expect((await readSettings(device.adapters)).region).toBe("AU");
  });

  it.each(["Add to this phone", "Back"])("leaves no temporary file after %s", async (name) => {
    await openFile(await createBackupFile(sender));

    await pressButton(name);

    expect(listTemporaryUris(device)).toEqual([]);
  });

  it("opens the file when a wrong password is corrected", async () => {
    await openFile(await createBackupFile(sender, { password: "correct horse" }));
    await submitPassword("wrong horse");
    expect(screen.getByText(/That password doesn’t open this file/)).toBeOnTheScreen();

    await submitPassword("correct horse");

    expect(screen.getByText("What will happen")).toBeOnTheScreen();
  });

  it.each([
    ["This file is damaged", () => "PK"],
    ["Not an Ebbnote file", () => "date,time"],
    [
      "Update Ebbnote first",
      (file) =>
        mapEntries(file, (name, text) => [name, text.replace('"version":1', '"version":2')]),
    ],
    [
      "This file isn’t safe to open",
      (file) => mapEntries(file, (name, text) => [`../${name}`, text]),
    ],
  ])("explains a refusal with: %s", async (expectedTitle, alterFile) => {
    await openFile(alterFile(await createBackupFile(sender)));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(listTemporaryUris(device)).toEqual([]);
  });

  it("lists media whose file is missing", async () => {
    const file = await createBackupFile(sender);

    await openFile(mapEntries(file, (name, text) => (name.endsWith(".jpg") ? null : [name, text])));

    expect(screen.getByText("Photo, Today, 15:20")).toBeOnTheScreen();
  });

  it("adds a caregiver's records to the individual that the user confirms", async () => {
    const { id } = await insertIndividual(device.repositories, { name: "Maya Rose" });
    await openFile(await createExchangeFile(sender));

    await pressByRole("radio", "Yes, this is Maya Rose");
    await pressButton("Continue");
    await pressButton("Add to this phone");

    expect(await getIncident()).toMatchObject({ individualId: id, receivedFrom: "Ms Lee" });
  });

  it("brings back a deleted incident that the user switches on", async () => {
    await sendRecords(sender, device);
    await device.repositories.incidents.deleteIncident(incidentId);
    await openFile(await createExchangeFile(sender));

    await pressByRole("switch", "Today, 15:20");
    await pressButton("Add to this phone");

    expect(await getIncident()).not.toBeNull();
  });

  describe("with a conflict", () => {
    beforeEach(async () => {
      await sendRecords(sender, device);
      await editIncident(device, incidentId, { severity: 2 });
      await editIncident(sender, incidentId, { severity: 5 });
      await openFile(await createExchangeFile(sender));
    });

    it("waits for a decision", () => {
      expect(screen.getByRole("button", { name: "1 choice left" })).toBeDisabled();
    });

    it("stores the chosen version", async () => {
      await pressByRole("radio", "The file, Severity: 5 · Crisis");
      await pressButton("Add to this phone");

      expect((await getIncident()).severity).toBe(5);
    });

    it("asks again when the record changes during the preview", async () => {
      await pressByRole("radio", /^The file/);
      await editIncident(device, incidentId, { severity: 1 });

      await pressButton("Add to this phone");

      expect(screen.getByText("Please check again")).toBeOnTheScreen();
      expect(
        screen.getByRole("radio", { name: "This phone, Severity: 1 · Mild" }),
      ).toBeOnTheScreen();
    });
  });
});

describe("a database that cannot be opened", () => {
  let quarantineDatabaseFiles;

  beforeEach(async () => {
    await device.sqlDriver.executeScript("PRAGMA user_version = 99");
    ({ quarantineDatabaseFiles } = device.adapters.databaseFile);
    quarantineDatabaseFiles.mockImplementation(async () =>
      Object.assign(device.sqlDriver, createSqlDriver()),
    );
  });

  it("is explained when it is from a newer version", async () => {
    await launchApp(device);

    expect(screen.getByText("Ebbnote needs an update")).toBeOnTheScreen();
  });

  it("is explained when it is corrupt", async () => {
    jest
      .spyOn(device.sqlDriver, "executeStatement")
      .mockRejectedValue(new Error("file is not a database"));

    await launchApp(device);

    expect(screen.getByText("Your records can’t be read")).toBeOnTheScreen();
  });

  it("can be shared", async () => {
    await launchApp(device);

    await pressButton("Share the file");

    expect(readEntries(getSharedFile(device).text)).toEqual({ "ebbnote.db": "database" });
  });

  it("is not quarantined when the user leaves the preview", async () => {
    await launchApp(device);
    await pressButton("Restore a backup");
    await chooseFile(await createBackupFile(sender));

    await pressButton("Back");

    expect(screen.getByText("Ebbnote needs an update")).toBeOnTheScreen();
    expect(quarantineDatabaseFiles).not.toHaveBeenCalled();
  });

  it("asks before Back stops its restore", async () => {
    quarantineDatabaseFiles.mockImplementation(() => new Promise(() => undefined));
    await launchApp(device);
    await pressButton("Restore a backup");
    await chooseFile(await createBackupFile(sender));
    await pressButton("Add to this phone");

    await pressButton("Back");

    expect(screen.getByText("Stop before it finishes?")).toBeOnTheScreen();
  });

  it("is quarantined and replaced by a confirmed backup", async () => {
    await launchApp(device);
    await pressButton("Restore a backup");
    await chooseFile(await createBackupFile(sender));

    await pressButton("Add to this phone");
    await pressButton("Done");

    expect(quarantineDatabaseFiles).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("button", { name: /^Open Maya/ })).toBeOnTheScreen();
  });
});
