import { AccessibilityInfo, type HostInstance } from "react-native";

import { screenReaderAdapter } from "@/device/screenReader";

it("reports whether a screen reader is running", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

  expect(await screenReaderAdapter.isEnabled()).toBe(true);
});

it("announces with a priority that a focus change does not interrupt", () => {
  screenReaderAdapter.announceMessage("Saved");

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Saved", {
    priority: "high",
  });
});

it("sends the focus event to an element", () => {
  const element = {} as HostInstance;

  screenReaderAdapter.moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, "focus");
});
