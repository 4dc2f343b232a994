import type { Page } from "@playwright/test";

import {
  addIndividual,
  clickButtons,
  openIndividual,
  reloadApp,
  suspendDatabase,
} from "../../e2e/support";
import { getNoteInput, openNewNote } from "../../e2e/support/notes";
import { LONG_NAME, type ScreenState } from "../screenState";

const SENTENCE = "She settled once the room was quiet and her headphones were on. ";

async function openNotes(page: Page, name = "Maya") {
  await openIndividual(page, name, "Notes");
  await page.getByRole("button", { name: "Add a note" }).waitFor();
}

async function openNote(page: Page, name: RegExp) {
  await openNotes(page);
  await page.getByRole("button", { name }).first().click();
  await page.getByRole("button", { name: "Share note" }).waitFor();
}

async function searchNotes(page: Page, searchText: string) {
  await openNotes(page);
  await page.getByLabel("Search notes").fill(searchText);
}

export const screenStates: ScreenState[] = [
  {
    name: "empty-long-name",
    scenario: "empty",
    async navigateToState(page) {
      await addIndividual(page, LONG_NAME);
      await openNotes(page, LONG_NAME);
    },
  },
  { name: "list", scenario: "sample", navigateToState: (page) => openNotes(page) },
  {
    name: "search",
    scenario: "sample",
    async navigateToState(page) {
      await searchNotes(page, "school");
      await page.getByTestId("search-match").first().waitFor();
    },
  },
  {
    name: "slow-search",
    scenario: "sample",
    async navigateToState(page) {
      await openNotes(page);
      await suspendDatabase(page);
      await page.getByLabel("Search notes").fill("school");
      await page.getByRole("progressbar").waitFor();
    },
  },
  {
    name: "no-results",
    scenario: "sample",
    async navigateToState(page) {
      await searchNotes(page, "xylophone");
      await page.getByText("No notes match").waitFor();
    },
  },
  { name: "editor-new", scenario: "sample", navigateToState: (page) => openNewNote(page) },
  {
    name: "editor-blank",
    scenario: "sample",
    async navigateToState(page) {
      await openNewNote(page);
      await clickButtons(page, "Save");
      await page.getByText("Write something before saving.").waitFor();
    },
  },
  {
    name: "editor-limit",
    scenario: "sample",
    async navigateToState(page) {
      await openNewNote(page);
      await getNoteInput(page).fill(SENTENCE.repeat(800));
    },
  },
  {
    name: "editor-incident",
    scenario: "sample",
    navigateToState: (page) => openNote(page, /^Incident note/),
  },
  {
    name: "share-menu",
    scenario: "sample",
    async navigateToState(page) {
      await openNote(page, /^Incident note/);
      await clickButtons(page, "Share note");
    },
  },
  {
    name: "editor-recovered",
    scenario: "sample",
    async navigateToState(page) {
      await openNewNote(page);
      await getNoteInput(page).pressSequentially(SENTENCE, { delay: 30 });
      await reloadApp(page);
      await clickButtons(page, "Resume");
      await page.getByText("Your unsaved text is back").waitFor();
    },
  },
  {
    name: "deleted",
    scenario: "sample",
    async navigateToState(page) {
      await openNote(page, /^General note/);
      await clickButtons(page, "Delete note");
      await page.getByText("Note deleted").waitFor();
    },
  },
];
