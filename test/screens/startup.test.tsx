import { screen } from "@testing-library/react-native";

import { SETTINGS_KEY } from "@/lib/settings/settingsStorage";

import { createFakeDevice } from "../fakes/device";
import { insertIndividual } from "../fixtures";
import { launchApp } from "../support/app";
import { pressButton } from "../support/interactions";

it("opens the existing records when a failed start is retried", async () => {
  const device = await createFakeDevice();
  await insertIndividual(device.repositories, { name: "Maya" });
  jest
    .spyOn(device.sqlDriver, "executeStatement")
    .mockRejectedValueOnce(new Error("disk I/O error"));
  await launchApp(device);

  await pressButton("Retry");

  expect(screen.getByText("Maya")).toBeOnTheScreen();
});

it("starts with default settings when the stored settings are not JSON", async () => {
  const device = await createFakeDevice();
  await device.adapters.keyValue.setItem(SETTINGS_KEY, "{truncated");

  await launchApp(device);

  expect(screen.getByText("Add the first person you track")).toBeOnTheScreen();
});

it("deletes the files that are queued for deletion and no others", async () => {
  const device = await createFakeDevice();
  const { fileSystem } = device.adapters;
  fileSystem.writeFile(fileSystem.resolveDocumentUri("media/queued.jpg"), "photo");
  fileSystem.writeFile(fileSystem.resolveDocumentUri("media/other.jpg"), "photo");
  await device.repositories.fileDeletions.enqueuePaths(["media/queued.jpg"]);

  await launchApp(device);

  expect(fileSystem.listDocumentPaths()).toEqual(["media/other.jpg"]);
});

it("deletes the temporary exports of the previous launch", async () => {
  const device = await createFakeDevice();
  const { fileSystem } = device.adapters;
  const exportUri = fileSystem.writeFile(fileSystem.resolveTemporaryUri("Maya.csv"), "rows");

  await launchApp(device);

  expect(await fileSystem.getFileSize(exportUri)).toBeNull();
});
