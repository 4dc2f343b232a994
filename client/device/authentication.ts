import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";

import type { AuthenticationAdapter } from "@/types/adapters/system";

// isEnrolledAsync ignores the device passcode.
async function isEnrolled(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const authenticationAdapter: AuthenticationAdapter = {
  isEnrolled,

  async authenticateUser(promptMessage) {
    const result = await authenticateAsync({
      promptMessage,
      disableDeviceFallback: false,
      requireConfirmation: false,
    });
    if (result.success) {
      return "success";
    }
    // On iOS the not_enrolled error refers to biometrics alone, so it must not bypass the lock.
    return (await isEnrolled()) ? "failure" : "notEnrolled";
  },
};
