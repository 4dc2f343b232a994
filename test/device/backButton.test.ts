import { BackHandler } from "react-native";

import { backButtonAdapter } from "@/device/backButton";

const remove = jest.fn();
const addEventListener = jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove });

it("consumes the press that it delivers", () => {
  const listener = jest.fn();
  backButtonAdapter.subscribeToPresses(listener);

  const isConsumed = addEventListener.mock.lastCall?.[1]({
    type: "hardwareBackPress",
    timeStamp: 0,
  });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

it("removes its handler on unsubscribe", () => {
  const unsubscribe = backButtonAdapter.subscribeToPresses(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
