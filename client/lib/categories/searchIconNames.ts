const MAX_RESULT_COUNT = 48;
const MIN_STEM_LENGTH = 3;
const INFLECTION_SUFFIX = /^(s|es|.?ing|.?ed)$/;

/** "swi" and "swimming" both match the name word "swim". */
function isWordMatch(nameWord: string, searchWord: string): boolean {
  return (
    nameWord.startsWith(searchWord) ||
    (nameWord.length >= MIN_STEM_LENGTH &&
      searchWord.startsWith(nameWord) &&
      INFLECTION_SUFFIX.test(searchWord.slice(nameWord.length)))
  );
}

/** The hyphenated `iconNames` that match every word of `searchText`, shortest first. */
export function searchIconNames(iconNames: string[], searchText: string): string[] {
  const searchWords = searchText.toLowerCase().match(/[a-z0-9]+/g);
  if (searchWords === null) {
    return [];
  }
  return iconNames
    .filter((name) =>
      searchWords.every(
        (searchWord) =>
          // The substring test spares most of the 7,000 names a split on each keystroke.
          name.includes(searchWord.slice(0, MIN_STEM_LENGTH)) &&
          name.split("-").some((nameWord) => isWordMatch(nameWord, searchWord)),
      ),
    )
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_RESULT_COUNT);
}
