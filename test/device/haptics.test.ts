import { impactAsync, notificationAsync, selectionAsync } from "expo-haptics";

import { hapticsAdapter } from "@/device/haptics";

jest.mock("expo-haptics");

it.each([
  ["selection", selectionAsync, []],
  ["impact", impactAsync, ["light"]],
  ["success", notificationAsync, ["success"]],
  ["error", notificationAsync, ["error"]],
] as const)("plays the %s effect", (effect, nativeFunction, expectedArguments) => {
  jest.mocked(nativeFunction).mockResolvedValue();

  hapticsAdapter.playEffect(effect);

  expect(jest.mocked(nativeFunction).mock.lastCall).toEqual(expectedArguments);
});

it("handles the rejection of a device without haptics", () => {
  const rejection = Promise.reject(new Error("Unavailable"));
  const catchRejection = jest.spyOn(rejection, "catch");
  jest.mocked(selectionAsync).mockReturnValue(rejection);

  hapticsAdapter.playEffect("selection");

  expect(catchRejection).toHaveBeenCalledTimes(1);
});
