import type { NoteListItem } from "@/types/repositories/notes";

// Bounded, so that text without spaces keeps the search match that follows it.
const LEADING_PARTIAL_WORD = /^\S{0,20}\s+/;

/** One paragraph, which starts with an ellipsis and a whole word when earlier text is omitted. */
export function formatExcerpt({
  excerpt,
  excerptOffset,
}: Pick<NoteListItem, "excerpt" | "excerptOffset">): string {
  const text = excerptOffset > 0 ? `…${excerpt.replace(LEADING_PARTIAL_WORD, "")}` : excerpt;
  return text.replace(/\s+/g, " ").trim();
}
