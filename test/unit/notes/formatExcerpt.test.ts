import { formatExcerpt } from "@/lib/notes/formatExcerpt";

it("joins lines into one paragraph", () => {
  expect(formatExcerpt({ excerpt: "\nFirst\n\nSecond", excerptOffset: 0 })).toBe("First Second");
});

it("replaces a leading partial word with an ellipsis", () => {
  expect(formatExcerpt({ excerpt: "ore the dentist", excerptOffset: 12 })).toBe("…the dentist");
});
