import { restoreSettings } from "@/lib/backup/restoreSettings";

import { createUpgradedDevice, readArchiveFile, readArchiveRows, readTextMap } from "./support";
import { createFakeDevice } from "../../fakes/device";
import { previewFile, readDocuments, readSnapshot, restoreFile } from "../../fixtures/backup";

function readArchiveDocuments(archiveName: string) {
  return Object.fromEntries(
    Object.entries(readTextMap(archiveName))
      .filter(([name]) => name.startsWith("file~"))
      .map(([name, content]) => [name.split("~").slice(1).join("/"), content]),
  );
}

/** Each device has its own IDs for the default categories. */
function replaceCategoryIdsWithLabels({ incidents, categories }) {
  const labels = new Map(categories.map(({ id, label }) => [id, label]));
  return JSON.parse(JSON.stringify(incidents), (_, value) => labels.get(value) ?? value);
}

describe("a backup of release 1.0.0", () => {
  const file = readArchiveFile("backup.json");

  it("restores every record and its merge history", async () => {
    const device = await createFakeDevice();

    await restoreFile(device, file);

    expect(await readSnapshot(device)).toMatchObject(readArchiveRows("backup.json"));
  });

  it("restores the settings", async () => {
    const device = await createFakeDevice();
    const { backup } = await previewFile(device, file);

    expect(await restoreSettings(device.adapters, backup.manifest)).toMatchObject({
      settings: { region: "AU", theme: "dark", reminderTime: "20:15", senderName: "Mum" },
      skippedSettings: ["reminderOn", "appLockOn"],
    });
  });
});

describe("an exchange file of release 1.0.0", () => {
  it("merges every record", async () => {
    const device = await createFakeDevice();
    const rows = readArchiveRows("exchange.json");
    const { individuals, dailyLogs, notes, media, interventions } = rows;

    await restoreFile(device, readArchiveFile("exchange.json"));

    const snapshot = await readSnapshot(device);
    expect(snapshot).toMatchObject({ individuals, dailyLogs, notes, media, interventions });
    expect(replaceCategoryIdsWithLabels(snapshot)).toMatchObject(
      replaceCategoryIdsWithLabels(rows).map((incident) => ({
        ...incident,
        receivedFrom: incident.receivedFrom ?? "Mum",
      })),
    );
  });
});

describe.each(["backup.json", "exchange.json"] as const)("%s of release 1.0.0", (archiveName) => {
  it("restores every media file", async () => {
    const device = await createFakeDevice();

    await restoreFile(device, readArchiveFile(archiveName));

    expect(readDocuments(device)).toEqual(readArchiveDocuments(archiveName));
  });

  it("changes nothing on the upgraded device that wrote it", async () => {
    const device = await createUpgradedDevice();
    const expectedSnapshot = await readSnapshot(device);

    await restoreFile(device, readArchiveFile(archiveName));

    expect(await readSnapshot(device)).toEqual(expectedSnapshot);
  });
});
