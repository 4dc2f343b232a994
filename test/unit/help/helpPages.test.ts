import { HELP_PAGE_IDS } from "@/constants/helpPages";
import { splitByLabels } from "@/lib/help/splitByLabels";
import { translation } from "@/locales/en";

const { help, ...screenStrings } = translation;

const listStrings = (value) =>
  typeof value === "string" ? [value] : Object.values(value).flatMap(listStrings);

it("lists every page in the index once", () => {
  expect([...HELP_PAGE_IDS].sort()).toEqual(Object.keys(help.pages).sort());
});

it("names only labels that a screen shows", () => {
  const screenLabels = new Set(listStrings(screenStrings));

  const unknownLabels = listStrings(help.pages)
    .flatMap(splitByLabels)
    .filter(({ text, isLabel }) => isLabel && !screenLabels.has(text));

  expect(unknownLabels).toEqual([]);
});
