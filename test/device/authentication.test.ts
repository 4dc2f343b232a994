import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import { authenticationAdapter } from "@/device/authentication";

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ["NONE", false],
  ["SECRET", true],
  ["BIOMETRIC_STRONG", true],
] as const)("maps security level %s to isEnrolled %p", async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[level]);

  expect(await authenticationAdapter.isEnrolled()).toBe(expected);
});

it("authenticates with the passcode fallback enabled", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await authenticationAdapter.authenticateUser("Unlock")).toBe("success");
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ promptMessage: "Unlock", disableDeviceFallback: false }),
  );
});

it.each(["user_cancel", "lockout", "not_enrolled"] as const)(
  "maps %s to failure while a passcode is set",
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

    expect(await authenticationAdapter.authenticateUser("Unlock")).toBe("failure");
  },
);

it("returns notEnrolled after the passcode is removed", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: "passcode_not_set" });
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticationAdapter.authenticateUser("Unlock")).toBe("notEnrolled");
});
