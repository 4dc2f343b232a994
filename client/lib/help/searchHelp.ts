import { HELP_PAGE_IDS } from "@/constants/helpPages";
import { foldText, toSearchTerm } from "@/lib/search/foldText";
import type { HelpPage, HelpPageId, HelpSection } from "@/types/help";

import { splitByLabels } from "./splitByLabels";

const WORD = /[\p{L}\p{N}'-]+/gu;
// Keeps "ss", as in "access", and words too short to have a stem.
const PLURAL_SUFFIX = /(...[^s])s$/;
const SENTENCE = /[^.?]+[.?”]*/g;
const STOP_WORDS = new Set(
  "a an and are can do does for how i in is it mean my of the to what when where why".split(" "),
);

interface HelpSearchResult {
  pageId: HelpPageId;
  sectionIndex: number;
  pageTitle: string;
  heading: string;
  /** The first sentence that contains a term, or the section's first sentence. */
  excerpt: string;
}

/** Reduces a typed question to folded, singular terms. Keeps stop words when it has no others. */
export function parseHelpQuery(searchText: string): string[] {
  const words = toSearchTerm(searchText).match(WORD) ?? [];
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return (contentWords.length > 0 ? contentWords : words).map((word) =>
    word.replace(PLURAL_SUFFIX, "$1"),
  );
}

function countMatchingTerms(text: string, searchTerms: readonly string[]): number {
  const foldedText = foldText(text);
  return searchTerms.filter((term) => foldedText.includes(term)).length;
}

function getPlainText({ steps = [], paragraphs = [] }: HelpSection): string {
  return splitByLabels([...steps, ...paragraphs].join(" "))
    .map(({ text }) => text)
    .join("");
}

function findExcerpt(plainText: string, searchTerms: readonly string[]): string {
  const sentences = plainText.match(SENTENCE) ?? [plainText];
  const matchingSentence = sentences.find((text) => countMatchingTerms(text, searchTerms) > 0);
  return (matchingSentence ?? sentences[0]).trim();
}

/** Sections that contain every term. Matches in a heading, page title or keyword rank first. */
export function searchHelp(
  pages: Record<HelpPageId, HelpPage>,
  searchTerms: readonly string[],
): HelpSearchResult[] {
  const rankedResults = HELP_PAGE_IDS.flatMap((pageId) =>
    pages[pageId].sections.flatMap((section, sectionIndex) => {
      const pageTitle = pages[pageId].title;
      const { heading, keywords = "" } = section;
      const topicText = `${pageTitle} ${heading} ${keywords}`;
      const plainText = getPlainText(section);
      if (countMatchingTerms(`${topicText} ${plainText}`, searchTerms) < searchTerms.length) {
        return [];
      }
      const rank =
        countMatchingTerms(topicText, searchTerms) + countMatchingTerms(heading, searchTerms);
      const excerpt = findExcerpt(plainText, searchTerms);
      return [{ rank, result: { pageId, sectionIndex, pageTitle, heading, excerpt } }];
    }),
  );
  return rankedResults.sort((left, right) => right.rank - left.rank).map(({ result }) => result);
}
