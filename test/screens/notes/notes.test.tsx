import { act, fireEvent, screen } from "@testing-library/react-native";

import { LONG_TOAST_TIMEOUT_MS } from "@/components/ToastHost";
import { LIGHT_THEME } from "@/constants/theme";
import { AUTOSAVE_INTERVAL_MS } from "@/hooks/useDraftAutosave";
import { useSettingsStore } from "@/stores/settingsStore";

import { getSharedFile } from "../../fakes/device";
import { insertIncident, insertIndividual, insertNote } from "../../fixtures";
import { advanceTime, flushUpdates, launchApp, restartApp } from "../../support/app";
import { enterText, openIndividual, pressButton, pressByRole } from "../../support/interactions";
import { createDeviceWithIndividual } from "../../support/records";
import { injectDelay } from "../../support/sqlFaults";
import { delayWrites, WRITE_DELAY_MS } from "../dailyLog/support";

let device;
let individualId;

beforeEach(async () => {
  device = await createDeviceWithIndividual();
  individualId = device.individualId;
});

const insertGeneralNote = (body) => insertNote(device.repositories, { individualId, body });

async function insertIncidentNote(body) {
  const overrides = { individualId, date: "2026-06-03", time: "08:05", severity: 4 };
  const incident = await insertIncident(device.repositories, overrides);
  await insertNote(device.repositories, { incidentId: incident.id, body });
}

async function listStoredBodies() {
  const rows = await device.sqlDriver.executeStatement("SELECT body FROM notes", []);
  return rows.map(({ body }) => body);
}

async function openNotes() {
  await launchApp(device);
  await openIndividual("Maya", "Notes");
}

async function openOnlyNote() {
  await openNotes();
  await pressButton(/^(General|Incident) note/);
}

async function typeNewNote(body) {
  await openNotes();
  await pressButton("Add a note");
  await enterText("Note", body);
}

it("saves text that is typed between Save and the commit", async () => {
  await typeNewNote("School rang.");
  delayWrites(device);
  await pressButton("Save");

  await enterText("Note", "School rang. Call back.");
  await advanceTime(3 * WRITE_DELAY_MS);

  expect(await listStoredBodies()).toEqual(["School rang. Call back."]);
});

describe("list", () => {
  it("shows a new note as general", async () => {
    await typeNewNote("School rang.");

    await pressButton("Save");

    expect(screen.getByLabelText("General note, Today, 15:20, School rang.")).toBeOnTheScreen();
  });

  it("filters to incident notes", async () => {
    await insertGeneralNote("School rang.");
    await insertIncidentNote("Loud tills.");
    await openNotes();

    await pressByRole("radio", "Incidents");

    expect(screen.getByLabelText(/ note, /)).toHaveAccessibleName(
      "Incident note, 3 Jun, 08:05, Severity 4, Unsafe, Loud tills.",
    );
  });

  it("shows only matching notes, with the match highlighted", async () => {
    await insertGeneralNote("Played with Émile.");
    await insertGeneralNote("School rang.");
    await openNotes();

    await enterText("Search notes", "émile");

    expect(screen.getByTestId("search-match")).toHaveTextContent("Émile");
    expect(screen.queryByText("School rang.")).toBeNull();
  });

  it("shows a spinner until a slow search completes", async () => {
    await insertGeneralNote("Slept well");
    await openNotes();
    injectDelay(device.sqlDriver, /instr\(/, 5000);

    await enterText("Search notes", "dentist");
    await advanceTime(1000);
    expect(screen.getByRole("progressbar")).toBeOnTheScreen();

    await advanceTime(5000);
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  it("offers to clear a search without results", async () => {
    await insertGeneralNote("School rang.");
    await openNotes();
    await enterText("Search notes", "dentist");

    await pressButton("Show all notes");

    expect(screen.getByText("School rang.")).toBeOnTheScreen();
  });
});

describe("editor", () => {
  it("acceptance check 7: keeps 50,000 of 50,010 pasted characters and shows the limit", async () => {
    await typeNewNote("a".repeat(50_010));

    expect(screen.getByText("50,000 / 50,000")).toHaveStyle({ color: LIGHT_THEME.colors.error });
    await pressButton("Save");
    expect(await listStoredBodies()).toEqual(["a".repeat(50_000)]);
  });

  it("stores no half of an emoji that straddles the limit", async () => {
    await typeNewNote(`${"a".repeat(49_999)}😀`);

    await pressButton("Save");

    expect(await listStoredBodies()).toEqual(["a".repeat(49_999)]);
  });

  it("refuses a blank note", async () => {
    await typeNewNote("  \n");

    await pressButton("Save");

    expect(screen.getByText("Write something before saving.")).toBeOnTheScreen();
  });

  it("saves once and returns to the list after repeated taps on Save", async () => {
    await typeNewNote("School rang.");
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(screen.getAllByLabelText(/^General note/)).toHaveLength(1);
  });

  it("keeps the text when the disk is full", async () => {
    await typeNewNote("School rang.");
    jest
      .spyOn(device.sqlDriver, "executeStatement")
      .mockRejectedValueOnce(new Error("database or disk is full"));

    await pressButton("Save");
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();
    await pressButton("Save");

    expect(await listStoredBodies()).toEqual(["School rang."]);
  });

  it("asks before discarding typed text", async () => {
    await typeNewNote("School rang.");

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("recovers an unsaved edit after a process kill", async () => {
    await insertGeneralNote("School rang.");
    await openOnlyNote();
    await enterText("Note", "School rang twice.");
    await advanceTime(AUTOSAVE_INTERVAL_MS);

    await restartApp(device);
    await openIndividual("Maya", "Notes");
    await pressButton(/^General note/);

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("School rang twice.");
  });

  it("restores a deleted note on Undo", async () => {
    await insertGeneralNote("School rang.");
    await openOnlyNote();
    await pressButton("Delete note");
    expect(screen.getByText("No notes yet")).toBeOnTheScreen();

    await pressButton("Undo");

    expect(screen.getByText("School rang.")).toBeOnTheScreen();
  });

  it("keeps Undo past its timeout while a screen reader is on", async () => {
    device.adapters.screenReader.isEnabled.mockResolvedValue(true);
    await insertGeneralNote("School rang.");
    await openOnlyNote();
    await pressButton("Delete note");

    await advanceTime(LONG_TOAST_TIMEOUT_MS);

    expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
  });

  it("passes the typed text to the native input when the theme changes", async () => {
    await typeNewNote("School rang.");

    act(() => useSettingsStore.setState({ theme: "dark" }));

    expect(screen.getByLabelText("Note")).toHaveProp("defaultValue", "School rang.");
  });

  it("opens the incident of an incident note", async () => {
    await insertIncidentNote("Loud tills.");
    await openOnlyNote();

    await pressButton(/^Open the incident/);

    expect(screen.getByRole("radio", { name: /Unsafe/ })).toBeChecked();
  });
});

describe("sharing", () => {
  async function sendOnlyNote() {
    await openOnlyNote();
    await pressButton("Share note");
    await pressButton(/^Send by e-mail/);
  }

  it("composes a message with the note and its incident", async () => {
    await insertIncidentNote("Loud tills.");

    await sendOnlyNote();

    expect(device.adapters.mail.composeMail).toHaveBeenCalledWith({
      subject: "Note about Maya",
      body: "Note about Maya\nIncident on 3 Jun 2026, 08:05 (Severity 4, Unsafe)\n\nLoud tills.",
      attachmentUris: [],
    });
  });

  it("shares a text file when there is no mail account", async () => {
    device.adapters.mail.isAvailable.mockResolvedValue(false);
    await insertGeneralNote("School rang.");

    await sendOnlyNote();

    expect(getSharedFile(device)).toEqual({
      name: "Maya_note_2026-06-10.txt",
      text: "Note about Maya\nWritten 10 Jun 2026\n\nSchool rang.",
    });
  });

  it("warns before sending a note that names another individual", async () => {
    await insertIndividual(device.repositories, { name: "Theo" });
    await insertGeneralNote("Argued with Theo.");

    await sendOnlyNote();

    expect(screen.getByRole("button", { name: "Share anyway" })).toBeOnTheScreen();
    expect(device.adapters.mail.composeMail).not.toHaveBeenCalled();
  });
});
