import { act, screen } from "@testing-library/react-native";

import { SHEET_ENTRY_DURATION_MS } from "@/hooks/useSheetMotion";

import { createFakeDevice } from "../fakes/device";
import { insertIndividual } from "../fixtures";
import { advanceTime, launchApp } from "../support/app";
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

it("moves the screen reader's focus to the title of a sheet", async () => {
  const device = await openMenuSheet();

  await advanceTime(SHEET_ENTRY_DURATION_MS);

  const [element] = device.adapters.screenReader.moveFocus.mock.lastCall;
  expect(element.props).toMatchObject({ role: "heading", children: "Maya" });
});

describe("after a sheet closes", () => {
  async function listFocusedLabels({ adapters: { screenReader } }) {
    screenReader.moveFocus.mockClear();
    await advanceTime(1000);
    return screenReader.moveFocus.mock.calls.map(([{ props }]) => props.accessibilityLabel);
  }

  it("returns the screen reader's focus to its opener", async () => {
    const device = await openMenuSheet();

    act(() => device.adapters.backButton.emitPress());

    expect(await listFocusedLabels(device)).toEqual(["More options"]);
  });

  it("leaves the focus on a screen that the sheet opened", async () => {
    const device = await openMenuSheet();

    await pressButton("Edit person");

    expect(await listFocusedLabels(device)).toEqual([]);
  });
});

it("closes a sheet on Android Back", async () => {
  const device = await openMenuSheet();

  act(() => device.adapters.backButton.emitPress());

  expect(screen.queryByRole("button", { name: "Edit person" })).toBeNull();
});

it("replaces an open menu with the app icon shortcut's sheet", async () => {
  const device = await openMenuSheet();
  act(() => device.adapters.quickActions.emitLogAction());

  await pressButton(/^Severity 2/);

  expect(screen.queryByText("Edit person")).toBeNull();
});
