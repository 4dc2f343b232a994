import type { Page } from "@playwright/test";

import { clickButtons, openIndividual } from "./app";

export function getNoteInput(page: Page) {
  return page.getByRole("textbox", { name: "Note", exact: true });
}

/** From the home screen, opens an empty note editor. */
export async function openNewNote(page: Page, name = "Maya") {
  await openIndividual(page, name, "Notes");
  await clickButtons(page, "Add a note");
  await getNoteInput(page).waitFor();
}
