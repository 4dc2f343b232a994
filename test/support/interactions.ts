import { act, fireEvent, screen } from "@testing-library/react-native";

import { REFERENCE_SUNDAY, toDeviceDate } from "@/lib/dates/localDate";
import type { LifecycleState } from "@/types/adapters/system";

import { flushUpdates } from "./app";
import type { FakeDevice } from "../fakes/device";

type AccessibleName = string | RegExp;

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export async function pressByRole(role: string, name: AccessibleName) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName) {
  return pressByRole("button", name);
}

export async function enterText(label: AccessibleName, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function confirmDatePicker(date: string) {
  fireEvent(await screen.findByTestId("date-picker"), "confirm", toDeviceDate(date));
  await flushUpdates();
}

export async function confirmTimePicker(time: string) {
  fireEvent(
    await screen.findByTestId("time-picker"),
    "confirm",
    toDeviceDate(REFERENCE_SUNDAY, time),
  );
  await flushUpdates();
}

/** From the home screen, opens an individual and optionally one of their tabs. */
export async function openIndividual(name: string, tabName?: string) {
  await pressButton(new RegExp(`^Open ${name}`));
  if (tabName) {
    await pressByRole("tab", tabName);
  }
}

export function selectSeverity(severity: number) {
  return pressByRole("radio", new RegExp(`^Severity ${severity}`));
}

/** Selects an action in the header menu of the current screen. */
export async function selectMenuAction(name: AccessibleName) {
  await pressButton("More options");
  await pressButton(name);
}

export async function setLifecycleState(device: FakeDevice, state: LifecycleState) {
  act(() => device.adapters.lifecycle.emitState(state));
  await flushUpdates();
}

/** Keeps the app in the background until the ISO 8601 `instant`. */
export async function suspendAppUntil(device: FakeDevice, instant: string) {
  await setLifecycleState(device, "background");
  jest.setSystemTime(Date.parse(instant));
  await setLifecycleState(device, "active");
}
