import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as ScreenCapture from "expo-screen-capture";
import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";

import { screenAdapter } from "@/device/screen";

jest.mock("expo-keep-awake");
jest.mock("expo-screen-capture");
jest.mock("expo-system-ui");

beforeEach(() => jest.clearAllMocks());

it("releases the keep-awake tag that it activated", async () => {
  await screenAdapter.setKeepAwake(true, "backup");
  await screenAdapter.setKeepAwake(false, "backup");

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("backup");
  expect(deactivateKeepAwake).toHaveBeenCalledWith("backup");
});

it.each([
  ["dark", "dark"],
  ["system", "unspecified"],
] as const)("maps the %s theme to the %s colour scheme", (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

  screenAdapter.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

it("colours the native window", async () => {
  await screenAdapter.setBackgroundColor("#081719");

  expect(setBackgroundColorAsync).toHaveBeenCalledWith("#081719");
});

it.each([
  ["ios", true, "enableAppSwitcherProtectionAsync", [1]],
  ["ios", false, "disableAppSwitcherProtectionAsync", []],
  ["android", true, "preventScreenCaptureAsync", []],
  ["android", false, "allowScreenCaptureAsync", []],
] as const)(
  "on %s, content protection %p calls %s",
  async (platform, isEnabled, functionName, expectedArguments) => {
    jest.replaceProperty(Platform, "OS", platform);

    await screenAdapter.setContentProtection(isEnabled);

    expect(jest.mocked(ScreenCapture)[functionName].mock.calls).toEqual([expectedArguments]);
  },
);
