import { lifecycleAdapter } from "@/device/lifecycle";

import { mockAppState } from "./appState";

const emitState = mockAppState();

it.each(["active", "inactive", "background"] as const)("delivers the %s state", (state) => {
  const listener = jest.fn();
  lifecycleAdapter.subscribeToState(listener);

  emitState(state);

  expect(listener).toHaveBeenCalledWith(state);
});

it("ignores the unknown state", () => {
  const listener = jest.fn();
  lifecycleAdapter.subscribeToState(listener);

  emitState("unknown");

  expect(listener).not.toHaveBeenCalled();
});

it("delivers nothing after unsubscribing", () => {
  const listener = jest.fn();
  const unsubscribe = lifecycleAdapter.subscribeToState(listener);

  unsubscribe();
  emitState("active");

  expect(listener).not.toHaveBeenCalled();
});
