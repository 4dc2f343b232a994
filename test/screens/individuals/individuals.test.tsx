import { screen } from "@testing-library/react-native";

import { createFakeDevice } from "../../fakes/device";
import { insertDailyLog, insertIncident, insertIndividual, insertNote } from "../../fixtures";
import { advanceTime, launchApp, TODAY } from "../../support/app";
import {
  confirmDatePicker,
  enterText,
  pressButton,
  setLifecycleState,
} from "../../support/interactions";
import { injectDelay } from "../../support/sqlFaults";

let device;

beforeEach(async () => {
  device = await createFakeDevice();
});

const listIndividuals = () => device.repositories.individuals.listIndividuals();

describe("home", () => {
  it("acceptance check 1: a fresh install shows the empty list with both add buttons", async () => {
    await launchApp(device);

    expect(screen.getByText("Add the first person you track")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Add a person" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Import from contacts" })).toBeOnTheScreen();
  });

  it("shows the date of the last incident", async () => {
    await insertIncident(device.repositories, { date: "2026-06-02" });

    await launchApp(device);

    expect(screen.getByText("Last incident 2 Jun")).toBeOnTheScreen();
  });

  it("distinguishes an unlogged day from a day without incidents", async () => {
    await insertDailyLog(device.repositories, { date: TODAY });

    await launchApp(device);

    expect(
      screen.getByLabelText(/Tuesday: not logged\. Wednesday: no incidents$/),
    ).toBeOnTheScreen();
  });
});

describe("individual editor", () => {
  beforeEach(async () => {
    await launchApp(device);
    await pressButton("Add a person");
  });

  it("saves the name and birth date", async () => {
    await enterText("Name", " Maya ");
    await pressButton(/^Date of birth/);
    await confirmDatePicker("2019-03-14");

    await pressButton("Save");

    expect(await listIndividuals()).toMatchObject([{ name: "Maya", birthDate: "2019-03-14" }]);
  });

  it("flags a blank name", async () => {
    await pressButton("Save");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  it("keeps the input and says to free space when the disk is full", async () => {
    await enterText("Name", "Maya");
    jest
      .spyOn(device.sqlDriver, "executeScript")
      .mockRejectedValueOnce(new Error("database or disk is full"));

    await pressButton("Save");

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Maya")).toBeOnTheScreen();
  });

  it("asks before discarding a typed name", async () => {
    await enterText("Name", "Maya");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("individual menu", () => {
  beforeEach(async () => {
    const { id: individualId } = await insertIndividual(device.repositories, { name: "Maya" });
    await insertIncident(device.repositories, { individualId });
    await insertIncident(device.repositories, { individualId });
    await insertNote(device.repositories, { individualId });
    await launchApp(device);
    await pressButton("Options for Maya");
  });

  it("renames the individual", async () => {
    await pressButton("Edit person");
    await enterText("Name", "Maya B");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Open Maya B" })).toBeOnTheScreen();
  });

  it("counts the records that a deletion includes", async () => {
    await pressButton("Delete person");

    expect(screen.getByText(/also deletes 2 incidents and 1 note from/)).toBeOnTheScreen();
  });

  it("returns to an empty home screen after a confirmed deletion", async () => {
    await pressButton("Delete person");

    await pressButton("Delete");

    expect(screen.getByText("Add the first person you track")).toBeOnTheScreen();
  });

  it.each(["Cancel", "Close"])("rolls back a running deletion on %s", async (buttonName) => {
    injectDelay(device.sqlDriver, /DELETE FROM incidents/, 5000);
    await pressButton("Delete person");
    await pressButton("Delete");
    expect(screen.getByRole("progressbar", { name: "Deleting…" })).toBeOnTheScreen();

    await pressButton(buttonName);
    await advanceTime(5000);

    expect(screen.getByRole("button", { name: "Delete" })).toBeOnTheScreen();
    expect(await listIndividuals()).toHaveLength(1);
  });

  it("shows a spinner while the progress of a deletion does not change", async () => {
    injectDelay(device.sqlDriver, /VACUUM/, 5000);
    await pressButton("Delete person");
    await pressButton("Delete");

    await advanceTime(1000);

    expect(
      screen.getByTestId("progress-spinner", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("shows a custom severity description while logging", async () => {
    await pressButton("Describe severity levels");
    await enterText("Severity 3, Intense", "Hides under the table");
    await pressButton("Save");

    await pressButton("Log now for Maya");

    expect(screen.getByText("Hides under the table")).toBeOnTheScreen();
  });
});

describe("contact import", () => {
  async function openContacts(contacts, permissionStatus = "granted") {
    device.adapters.contacts.deviceContacts.push(...contacts);
    device.adapters.permissions.statuses.contacts = permissionStatus;
    await launchApp(device);
    await pressButton("Import from contacts");
  }

  it("acceptance check 2: picking a contact adds an individual with that name", async () => {
    await openContacts([{ id: "1", name: "Zoë Adams" }]);

    await pressButton("Zoë Adams");
    await pressButton("Save");

    expect(screen.getByRole("button", { name: "Open Zoë Adams" })).toBeOnTheScreen();
  });

  it("copies the contact's photo into app storage", async () => {
    const photoUri = device.adapters.fileSystem.writeFile("content://contacts/1", "photo");
    await openContacts([{ id: "1", name: "Zoë", photoUri }]);

    await pressButton("Zoë");
    await pressButton("Save");

    const [individual] = await listIndividuals();
    expect(device.adapters.fileSystem.listDocumentPaths()).toEqual([individual.photoUri]);
  });

  it("filters the contacts by search text", async () => {
    await openContacts([
      { id: "1", name: "Zoë" },
      { id: "2", name: "Theo" },
    ]);

    await enterText("Search contacts", "the");

    expect(screen.getAllByRole("button", { name: /Zoë|Theo/ })).toHaveLength(1);
  });

  it("requires a name for a nameless contact", async () => {
    await openContacts([{ id: "1", name: "" }]);

    await pressButton("No name");
    await pressButton("Save");

    expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
  });

  it("lists a contact that the user adds to limited access", async () => {
    const { contacts } = device.adapters;
    contacts.presentAccessPicker.mockImplementation(async () =>
      contacts.deviceContacts.push({ id: "1", name: "Zoë" }),
    );
    await openContacts([], "limited");

    await pressButton("Choose more");

    expect(screen.getByRole("button", { name: "Zoë" })).toBeOnTheScreen();
  });

  it("offers manual entry and a settings link when permission is denied", async () => {
    await openContacts([], "denied");

    expect(screen.getByRole("button", { name: "Type the name instead" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  it("lists the contacts after permission is granted in the system settings", async () => {
    await openContacts([{ id: "1", name: "Zoë" }], "denied");

    device.adapters.permissions.statuses.contacts = "granted";
    await setLifecycleState(device, "active");

    expect(screen.getByRole("button", { name: "Zoë" })).toBeOnTheScreen();
  });
});
