import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { screenAdapter } from "@/device/screen";

jest.mock("expo-keep-awake");
jest.mock("expo-screen-capture");

beforeEach(() => jest.clearAllMocks());

it("releases the keep-awake tag that it activated", async () => {
  await screenAdapter.setKeepAwake(true);
  await screenAdapter.setKeepAwake(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("ebbnote");
  expect(deactivateKeepAwake).toHaveBeenCalledWith("ebbnote");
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
