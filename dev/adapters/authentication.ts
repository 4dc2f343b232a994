import type { AuthenticationAdapter } from "@/types/adapters/system";

import { getDeviceState } from "../simulator/deviceState";
import { requestConfirmation } from "../views/requestConfirmation";

export const authentication: AuthenticationAdapter = {
  isEnrolled: async () => getDeviceState().hasPasscode,
  async authenticateUser(promptMessage: string): Promise<"success" | "failure" | "notEnrolled"> {
    if (!getDeviceState().hasPasscode) {
      return "notEnrolled";
    }
    const isApproved = await requestConfirmation({
      title: promptMessage,
      message: "A phone asks for your face, fingerprint or passcode here.",
      confirmLabel: "Approve",
    });
    return isApproved ? "success" : "failure";
  },
};
