// The iOS keyboard types U+2019 where Android and most files have an ASCII apostrophe.
const TYPOGRAPHIC_APOSTROPHE = "’";

function foldCharacter(character: string): string {
  const folded = character === TYPOGRAPHIC_APOSTROPHE ? "'" : character.toLowerCase();
  return folded.length === character.length ? folded : character;
}

/** Removes differences of case and apostrophe style. Every index into `text` stays valid. */
export function foldText(text: string): string {
  return Array.from(text, foldCharacter).join("");
}

/** The folded substring to look for when the user has typed `searchText`. */
export function toSearchTerm(searchText: string): string {
  return foldText(searchText.trim().normalize("NFC"));
}

/** Each non-ASCII character that folds to a character of `searchTerm`, paired with that character. */
export function listNonAsciiFolds(searchTerm: string): [source: string, folded: string][] {
  return [...new Set(searchTerm)].flatMap((folded) => {
    const source = folded === "'" ? TYPOGRAPHIC_APOSTROPHE : folded.toUpperCase();
    const isFold = source > "\x7F" && source !== folded && foldCharacter(source) === folded;
    return isFold ? [[source, folded]] : [];
  });
}
