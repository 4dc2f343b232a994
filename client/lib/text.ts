const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Returns at most `maxLength` UTF-16 code units and never ends inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "");
}

/**
 * Comparison key that ignores case, surrounding whitespace, Unicode composition and apostrophe style.
 * iOS keyboards type U+2019 where Android keyboards type U+0027.
 */
export function normalizeLabel(label: string): string {
  return label.trim().normalize("NFC").toLowerCase().replace(/’/g, "'");
}
