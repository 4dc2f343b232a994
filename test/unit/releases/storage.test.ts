import { selectValues } from "@/database/statements";
import { readEditorSnapshot } from "@/lib/incidents/editorSnapshot";
import { readNoteEditorData } from "@/lib/notes/readNoteEditorData";
import { readSettings } from "@/lib/settings/settingsStorage";

import { createUpgradedDevice, readArchiveRows, readTextMap } from "./support";
import { createFakeDevice, type FakeDevice } from "../../fakes/device";
import { findCategory } from "../../fixtures";
import { readDocuments, readSnapshot } from "../../fixtures/backup";
import { FIRST_PAGE } from "../database/support";
import { listIntegrityErrors } from "../faults/deviceState";

const RELEASED_ROWS = readArchiveRows("backup.json");
const [{ id: individualId }, { id: timedIndividualId }] = RELEASED_ROWS.individuals;

let device: FakeDevice;

async function findDraft(kind: string, isNewRecord: boolean) {
  const drafts = await device.repositories.drafts.listDrafts(individualId);
  return drafts.find((draft) => draft.kind === kind && (draft.recordId === null) === isNewRecord);
}

async function findCategoryIds(label: string) {
  return [(await findCategory(device.repositories, label)).id];
}

function readSchema({ sqlDriver }: FakeDevice) {
  return selectValues(sqlDriver, "SELECT sql FROM sqlite_schema ORDER BY name", []);
}

describe("the storage of release 1.0.0", () => {
  beforeAll(async () => {
    device = await createUpgradedDevice();
  });

  it("migrates to the schema of a new installation", async () => {
    expect(await readSchema(device)).toEqual(await readSchema(await createFakeDevice()));
  });

  it("passes the integrity checks", async () => {
    expect(await listIntegrityErrors(device)).toEqual([]);
  });

  it("keeps every record and its merge history", async () => {
    expect(await readSnapshot(device)).toMatchObject(RELEASED_ROWS);
  });

  it("keeps every file that is not queued for deletion", () => {
    const expectedDocuments = Object.entries(readTextMap("documents.json")).filter(
      ([, content]) => content !== "deleted profile photo",
    );

    expect(readDocuments(device)).toEqual(Object.fromEntries(expectedDocuments));
  });

  it("finishes an interrupted purge", async () => {
    expect(await selectValues(device.sqlDriver, "SELECT id FROM purge_requests", [])).toEqual([]);
  });

  it("keeps every setting", async () => {
    expect(await readSettings(device.adapters)).toMatchObject({
      region: "AU",
      theme: "dark",
      reminderOn: true,
      reminderTime: "20:15",
      appLockOn: true,
      lastBackupAt: Date.parse("2026-05-01T10:00:00Z"),
      backupPromptDismissedAt: Date.parse("2026-06-02T10:00:00Z"),
      senderName: "Mum",
    });
  });

  it("keeps a running timer", async () => {
    expect(await device.repositories.timers.getTimer(timedIndividualId)).toMatchObject({
      startAt: Date.parse("2026-06-10T14:15:00Z"),
      utcOffsetMin: 60,
    });
  });

  it("keeps the attempt count of a pending compression", async () => {
    const { media } = device.repositories;
    const [mediaId] = await media.listPendingCompressionIds();

    expect(await media.recordCompressionAttempt(mediaId)).toBe(2);
  });

  it("resumes the draft of a new incident", async () => {
    const { id: draftId } = await findDraft("incident", true);

    const snapshot = await readEditorSnapshot(device.repositories, { individualId, draftId });

    expect(snapshot.initialValues).toMatchObject({
      start: { startAt: Date.parse("2026-06-09T07:15:00Z"), utcOffsetMin: 60, isTimeKnown: true },
      severity: 2,
      durationMin: 5,
      behaviourIds: await findCategoryIds("Shouting"),
      precipitatorIds: await findCategoryIds("Told no or wait"),
      locationIds: await findCategoryIds("Home"),
      responseIds: await findCategoryIds("Spoke calmly"),
      mitigatorIds: await findCategoryIds("Movement"),
      resolutionIds: await findCategoryIds("Left the place"),
    });
    expect(Object.values(snapshot.initialValues.noteBodies)).toEqual(["Unsaved incident note"]);
  });

  it("keeps the media of a draft", async () => {
    const { id: draftId } = await findDraft("incident", true);

    expect(await device.repositories.media.listMedia({ draftId }, FIRST_PAGE)).toHaveLength(1);
  });

  it("resumes the draft of a saved incident", async () => {
    const { id: draftId, recordId: incidentId } = await findDraft("incident", false);
    const params = { individualId, incidentId, draftId };

    const { initialValues } = await readEditorSnapshot(device.repositories, params);

    expect(initialValues).toMatchObject({ severity: 4, durationMin: 20 });
    expect(Object.values(initialValues.noteBodies)).toEqual(["Unsaved edit of an incident note"]);
  });

  it.each([
    ["new", "Unsaved note"],
    ["saved", "Unsaved edit of a note"],
  ])("resumes the draft of a %s note", async (noteState, expectedBody) => {
    const { id: draftId, recordId } = await findDraft("note", noteState === "new");
    const params = { individualId, draftId, noteId: recordId ?? undefined };

    expect((await readNoteEditorData(device.repositories, params)).draftBody).toBe(expectedBody);
  });
});
