import { addIndividual, clickButtons, triggerLogAction } from "../../e2e/support";
import { LONG_NAME, type ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  {
    name: "first-launch",
    scenario: "empty",
    navigateToState: (page) => page.getByText("Add the first person").waitFor(),
  },
  {
    name: "long-name",
    scenario: "empty",
    navigateToState: (page) => addIndividual(page, LONG_NAME),
  },
  {
    name: "timer-running",
    scenario: "sample",
    viewportHeight: 1100,
    async navigateToState(page) {
      await clickButtons(page, "Start timer for Theo");
      await page.getByRole("timer").waitFor();
    },
  },
  {
    name: "log-now",
    scenario: "sample",
    navigateToState: (page) => clickButtons(page, "Log now for Maya"),
  },
  {
    name: "log-now-saved",
    scenario: "sample",
    async navigateToState(page) {
      await clickButtons(page, "Log now for Maya", /^Severity 4/);
      await page.getByRole("alert").waitFor();
    },
  },
  {
    name: "timer-stop",
    scenario: "sample",
    navigateToState: (page) =>
      clickButtons(page, "Start timer for Maya", "Open Maya", "Stop timer for Maya"),
  },
  {
    name: "timer-overrun",
    scenario: "sample",
    async navigateToState(page) {
      await clickButtons(page, "Start timer for Maya");
      await page.clock.setSystemTime(Date.now() + 11 * 3_600_000);
      await clickButtons(page, "Stop timer for Maya");
      await page.getByLabel("Duration in minutes").waitFor();
    },
  },
  {
    name: "shortcut",
    scenario: "sample",
    async navigateToState(page) {
      await page.getByRole("button", { name: "Open Maya" }).waitFor();
      await triggerLogAction(page);
      await page.getByRole("dialog").waitFor();
    },
  },
  {
    name: "menu",
    scenario: "sample",
    navigateToState: (page) => clickButtons(page, "Options for Maya"),
  },
];
