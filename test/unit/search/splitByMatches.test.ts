import { splitByMatches } from "@/lib/search/splitByMatches";

const listMatches = (text, searchTerms) =>
  splitByMatches(text, searchTerms)
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);

it("keeps the original case of matching and other segments", () => {
  expect(splitByMatches("Émile And ÉMILE", ["émile"])).toEqual([
    { text: "Émile", isMatch: true },
    { text: " And ", isMatch: false },
    { text: "ÉMILE", isMatch: true },
  ]);
});

it("matches regular expression syntax literally", () => {
  expect(listMatches("abc (a.c)", ["(a.c"])).toEqual(["(a.c"]);
});

it("stays aligned after a character whose lower case is longer", () => {
  expect(listMatches("İstanbul 😀 trip", ["trip"])).toEqual(["trip"]);
});

it("matches nothing for an empty term", () => {
  expect(listMatches("Dentist", [""])).toEqual([]);
});
