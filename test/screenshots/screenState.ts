import type { Page } from "@playwright/test";
import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

import type { PreviewOptions } from "../../dev/simulator/previewOptions";
import { openApp } from "../e2e/support";

const STATES_DIRECTORY = path.join(__dirname, "states");
const DEFAULT_VIEWPORT_HEIGHT = 844;

/** A name of the maximum length, 80 characters. */
export const LONG_NAME =
  "Maximiliana Alexandra Wilhelmina Featherstonehaugh-Cholmondeley of Aberystwyth I";
export const THEMES = ["light", "dark"] as const;
export const VIEWPORT_WIDTHS = { regular: 390, narrow: 320 };

/** Each file in states/ exports a `screenStates` list, which is captured and audited. */
export interface ScreenState extends PreviewOptions {
  name: string;
  /** Shows a long screen whole. */
  viewportHeight?: number;
  /** Patterns of the console errors that reaching the state logs. */
  expectedErrors?: RegExp[];
  /** Navigates from launch to the state, and waits for its content. */
  navigateToState(page: Page): Promise<unknown>;
}

/** Prefixes each name with the name of its file. */
export function listScreenStates(): ScreenState[] {
  const requireModule = createRequire(__filename);
  return readdirSync(STATES_DIRECTORY).flatMap((fileName) => {
    const { screenStates } = requireModule(path.join(STATES_DIRECTORY, fileName));
    const feature = path.parse(fileName).name;
    return screenStates.map((state: ScreenState) => ({
      ...state,
      name: `${feature}-${state.name}`,
    }));
  });
}

export async function openScreenState(page: Page, state: ScreenState) {
  const {
    name,
    expectedErrors,
    navigateToState,
    viewportHeight = DEFAULT_VIEWPORT_HEIGHT,
    ...options
  } = state;
  await page.setViewportSize({ width: VIEWPORT_WIDTHS.regular, height: viewportHeight });
  await openApp(page, options);
  await navigateToState(page);
}
