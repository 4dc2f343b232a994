import { act, screen } from "@testing-library/react-native";

import { createFakeDevice } from "../fakes/device";
import { insertIndividual } from "../fixtures";
import { launchApp } from "../support/app";
import { openIndividual, pressButton } from "../support/interactions";

async function openMenuSheet() {
  const device = await createFakeDevice();
  await insertIndividual(device.repositories, { name: "Maya" });
  await launchApp(device);
  await openIndividual("Maya");
  await pressButton("More options");
  return device;
}

it("hides the screen behind a sheet from screen readers", async () => {
  await openMenuSheet();

  expect(screen.queryByRole("button", { name: "Add incident" })).toBeNull();
});

it("closes a sheet on Android Back", async () => {
  const device = await openMenuSheet();

  act(() => device.adapters.backButton.emitPress());

  expect(screen.queryByRole("button", { name: "Edit person" })).toBeNull();
});
