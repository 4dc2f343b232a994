import { parseHelpQuery, searchHelp } from "@/lib/help/searchHelp";
import { help } from "@/locales/en/help";

const listResults = (searchText) => searchHelp(help.pages, parseHelpQuery(searchText));

it.each([
  ["TIMER", "Use the timer"],
  ["How do I delete a note?", "Share or delete a note"],
  ["reminders", "Set a daily reminder"],
  ["meltdown", "In the moment"],
  ["forgot password", "Keep the password safe"],
  ["new phone", "Restore, or move to a new phone"],
])("ranks the answer to %p first", (searchText, expectedHeading) => {
  expect(listResults(searchText)[0].heading).toBe(expectedHeading);
});

it("excerpts the matching sentence without label delimiters", () => {
  expect(listResults("resume")[0].excerpt).toBe(
    "If Ebbnote closes before you save, tap Resume on the person’s card.",
  );
});

it("requires every term", () => {
  expect(listResults("timer xylophone")).toEqual([]);
});

it("parses punctuation alone as no terms", () => {
  expect(parseHelpQuery(" ?* ")).toEqual([]);
});
