import { expect, test } from "./support";
import { setTheme, setViewportWidth } from "../screenshots/appearance";
import {
  listScreenStates,
  openScreenState,
  THEMES,
  VIEWPORT_WIDTHS,
} from "../screenshots/screenState";
import { listAxeViolations, listSmallTargets } from "./support/accessibilityAudit";

const EXEMPT_TARGETS = ["chart-mark"];
const NARROW_EXEMPT_TARGETS = [...EXEMPT_TARGETS, "calendar-day"];

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const state of listScreenStates()) {
  test(`${state.name} is accessible`, async ({ page, expectedErrors }) => {
    test.slow(state.scenario === "large");
    expectedErrors.push(...(state.expectedErrors ?? []));
    await openScreenState(page, state);

    for (const theme of THEMES) {
      await setTheme(page, theme);
      expect.soft(await listAxeViolations(page), `violations in the ${theme} theme`).toEqual([]);
    }
    expect.soft(await listSmallTargets(page, EXEMPT_TARGETS), "small targets").toEqual([]);

    await setViewportWidth(page, VIEWPORT_WIDTHS.narrow);
    expect(
      await listSmallTargets(page, NARROW_EXEMPT_TARGETS),
      "small targets when narrow",
    ).toEqual([]);
  });
}
