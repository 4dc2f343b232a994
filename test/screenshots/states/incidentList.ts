import { openIndividual } from "../../e2e/support";
import type { ScreenState } from "../screenState";

export const screenStates: ScreenState[] = [
  {
    name: "populated",
    scenario: "large",
    incidentCount: 20_000,
    async reach(page) {
      await openIndividual(page, "Maya");
      await page.getByRole("button", { name: "Previous month" }).click();
      await page
        .getByRole("radio", { name: /1[1-9] incidents/ })
        .first()
        .click();
      await page.getByRole("button", { name: "See all incidents this day" }).click();
      await page.getByText(/incidents · /).waitFor();
    },
  },
];
