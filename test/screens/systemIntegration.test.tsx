import { screen } from "@testing-library/react-native";
import { NavigationBar } from "expo-navigation-bar";
import { Platform } from "react-native";

import { DARK_THEME } from "@/constants/theme";

import { createFakeDevice } from "../fakes/device";
import { insertIncident, insertIndividual, insertMedia } from "../fixtures";
import { launchApp } from "../support/app";
import { openIndividual, pressButton } from "../support/interactions";

let device;
let individualId;

beforeEach(async () => {
  device = await createFakeDevice();
  individualId = (await insertIndividual(device.repositories, { name: "Maya" })).id;
});

describe("the chosen theme", () => {
  beforeEach(() => launchApp(device, { theme: "dark" }));

  it("applies to system dialogs", () => {
    expect(device.adapters.screen.setColorScheme).toHaveBeenLastCalledWith("dark");
  });

  it("applies to Android's navigation buttons", () => {
    expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe("light");
  });

  it("colours the native window", () => {
    expect(device.adapters.screen.setBackgroundColor).toHaveBeenLastCalledWith(
      DARK_THEME.colors.background,
    );
  });
});

describe("screen readers", () => {
  beforeEach(async () => {
    await insertIncident(device.repositories, { individualId, date: "2024-01-15" });
    await launchApp(device);
    await openIndividual("Maya", "Table");
  });

  it("receive a tab's position as its value on iOS only", () => {
    expect(screen.getByRole("tab", { name: "Table" }).props.accessibilityValue.text).toBe(
      Platform.OS === "ios" ? "Tab, 2 of 6" : undefined,
    );
  });

  it("receive no announcement of the table's first match count", () => {
    expect(device.adapters.screenReader.announceMessage).not.toHaveBeenCalled();
  });

  it("receive an announcement when a filter changes the match count", async () => {
    await pressButton("Show all incidents");

    expect(device.adapters.screenReader.announceMessage.mock.calls).toEqual([["1 incident"]]);
  });
});

it("keeps the screen awake while a video is compressed", async () => {
  device.adapters.mediaProcessing.compressVideo.mockReturnValue(new Promise(() => {}));
  await insertMedia(device.repositories, {
    individualId,
    type: "video",
    durationSec: 20,
    isCompressionPending: true,
  });

  await launchApp(device);

  expect(device.adapters.screen.setKeepAwake.mock.calls).toEqual([[true, expect.any(String)]]);
});
