import { screen } from "@testing-library/react-native";

import { createFakeDevice, type FakeDevice } from "../../fakes/device";
import { insertIndividual } from "../../fixtures";
import { launchApp } from "../../support/app";
import { openIndividual, pressButton, pressByRole } from "../../support/interactions";
import { FIRST_PAGE, OLDEST_FIRST } from "../../unit/database/support";

export async function createDeviceWithIndividual(overrides = {}) {
  const device = await createFakeDevice();
  const { id } = await insertIndividual(device.repositories, { name: "Maya", ...overrides });
  return { ...device, individualId: id };
}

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

export function selectSeverity(severity: number) {
  return pressByRole("radio", new RegExp(`^Severity ${severity}`));
}

export async function selectMenuAction(name: string | RegExp) {
  await pressButton("More options");
  await pressButton(name);
}

export async function attachPhoto({ adapters: { fileSystem, mediaLibrary } }: FakeDevice) {
  const uri = fileSystem.writeFile("file:///cache/picked.jpg", "photo");
  mediaLibrary.pickMedia.mockResolvedValueOnce([{ uri, type: "photo", durationMs: null }]);
  await pressButton("Attach a photo or video");
  await pressButton("Import from library");
}

export function listIncidents({ repositories }: FakeDevice) {
  return repositories.incidents.listIncidents({}, OLDEST_FIRST, FIRST_PAGE);
}

export function isEditorOpen() {
  return screen.queryByTestId("severity-field") !== null;
}
