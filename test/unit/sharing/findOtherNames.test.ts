import { findOtherNames } from "@/lib/sharing/findOtherNames";

function findNames(text, otherName, ownName = "Maya Patel") {
  const individuals = [
    { id: "own", name: ownName },
    { id: "other", name: otherName },
  ];
  return findOtherNames([text], individuals, "own");
}

describe("findOtherNames", () => {
  it.each([
    ["a full name", "Pushed Theo Grant over", "Theo Grant"],
    ["a first name", "Pushed Theo over", "Theo Grant"],
    ["another case", "pushed theo", "Theo Grant"],
    ["a possessive", "Took Theo’s toy", "Theo"],
    ["a name typed without its accent", "Sat with Zoe.", "Zoë"],
    ["a hyphenated first name", "Mary-Jane cried", "Mary-Jane Cole"],
    ["a name with pattern characters", "With Jo (2B)", "Jo (2B)"],
  ])("finds %s", (_, text, name) => {
    expect(findNames(text, name)).toEqual([name]);
  });

  it.each([
    ["part of a word", "A theory about noise", "Theo"],
    ["a shared surname", "Mrs Patel came", "Dev Patel"],
    ["an initial", "Had a snack", "A. Jones"],
    ["the individual's own first name", "Maya cried", "Maya Stone"],
    ["a name without letters", "Calm day", "🦊"],
  ])("ignores %s", (_, text, name) => {
    expect(findNames(text, name)).toEqual([]);
  });

  it("finds the full name of an individual with the same first name", () => {
    expect(findNames("Maya Stone cried", "Maya Stone")).toEqual(["Maya Stone"]);
  });
});
