import { searchIconNames } from "@/lib/categories/searchIconNames";

const ICON_NAMES = ["abacus", "bus-school", "bus", "car", "dog-side", "swim"];

it.each([
  ["the start of a word", "scho", ["bus-school"]],
  ["words in any order and case", " School BUS ", ["bus-school"]],
  ["a plural", "dogs", ["dog-side"]],
  ["an inflected verb", "swimming", ["swim"]],
])("matches %s", (_, searchText, expectedNames) => {
  expect(searchIconNames(ICON_NAMES, searchText)).toEqual(expectedNames);
});

it.each([
  ["the middle of a word", "cus"],
  ["a longer, unrelated word", "carpet"],
  ["text without a letter or digit", "(*"],
])("does not match %s", (_, searchText) => {
  expect(searchIconNames(ICON_NAMES, searchText)).toEqual([]);
});

it("lists the shortest name first", () => {
  expect(searchIconNames(ICON_NAMES, "bus")).toEqual(["bus", "bus-school"]);
});

it("limits the number of results", () => {
  const iconNames = Array.from({ length: 500 }, (_, index) => `numeric-${index}`);

  expect(searchIconNames(iconNames, "numeric")).toHaveLength(48);
});
