import { normalizeLabel } from "@/lib/text";

it.each([
  ["case", "CAFÉ", "café"],
  ["surrounding whitespace", " Home ", "Home"],
  ["Unicode composition", "Cafe\u0301", "Caf\u00e9"],
  ["apostrophe style", "Gran’s house", "Gran's house"],
])("ignores %s", (_, label, equivalentLabel) => {
  expect(normalizeLabel(label)).toBe(normalizeLabel(equivalentLabel));
});
