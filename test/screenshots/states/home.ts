import type { ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  {
    name: "first-launch",
    scenario: "empty",
    reach: (page) => page.getByRole("heading").first().waitFor(),
  },
];
