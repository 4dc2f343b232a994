import { foldText } from "./foldText";

interface TextSegment {
  text: string;
  isMatch: boolean;
}

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
}

/** Splits `text` at each occurrence of a folded term. The segments concatenate to `text`. */
export function splitByMatches(text: string, searchTerms: readonly string[]): TextSegment[] {
  const pattern = searchTerms.filter(Boolean).map(escapeRegExp).join("|");
  if (pattern === "") {
    return [{ text, isMatch: false }];
  }
  let endIndex = 0;
  // The capturing group places the matches at the odd indexes of the result.
  return foldText(text)
    .split(new RegExp(`(${pattern})`))
    .map((part, index) => {
      endIndex += part.length;
      return { text: text.slice(endIndex - part.length, endIndex), isMatch: index % 2 === 1 };
    })
    .filter((segment) => segment.text !== "");
}
