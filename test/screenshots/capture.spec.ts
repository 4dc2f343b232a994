import path from "node:path";

import { setTheme, setViewportWidth } from "./appearance";
import { listScreenStates, openScreenState, THEMES, VIEWPORT_WIDTHS } from "./screenState";
import { test } from "../e2e/support";

const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  "../../dist",
  FONT_SCALE === 1 ? "screenshots" : `screenshots-font-scale-${FONT_SCALE}`,
);

test.use({ contextOptions: { reducedMotion: "reduce" } });

for (const state of listScreenStates()) {
  test(state.name, async ({ page, expectedErrors }) => {
    test.slow(state.scenario === "large");
    expectedErrors.push(...(state.expectedErrors ?? []));
    await openScreenState(page, { ...state, fontScale: FONT_SCALE });

    for (const width of Object.values(VIEWPORT_WIDTHS)) {
      await setViewportWidth(page, width);
      for (const theme of THEMES) {
        await setTheme(page, theme);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, `${state.name}-${theme}-${width}.png`),
        });
      }
    }
  });
}
