import { screen } from "@testing-library/react-native";

import { type FakeDevice } from "../../fakes/device";
import { launchApp } from "../../support/app";
import { openIndividual, pressButton } from "../../support/interactions";

export async function openNewIncident(device: FakeDevice) {
  await launchApp(device);
  await openIndividual("Maya");
  await pressButton("Add incident");
}

/** Opens the only incident of the current date. */
export async function openSavedIncident(device: FakeDevice) {
  await launchApp(device);
  await openIndividual("Maya");
  await pressButton(/^Severity \d/);
}

export async function attachPhoto({ adapters: { fileSystem, mediaLibrary } }: FakeDevice) {
  const uri = fileSystem.writeFile("file:///cache/picked.jpg", "photo");
  mediaLibrary.pickMedia.mockResolvedValueOnce([{ uri, type: "photo", durationMs: null }]);
  await pressButton("Attach a photo or video");
  await pressButton("Import from library");
}

export function isEditorOpen() {
  return screen.queryByTestId("severity-field") !== null;
}
