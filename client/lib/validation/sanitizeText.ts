const SURROGATE_OR_NUL = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g;

/**
 * Replaces each NUL and lone surrogate with U+FFFD, which preserves the length. SQLite bindings
 * truncate text at a NUL, and UTF-8 cannot encode a lone surrogate.
 */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_OR_NUL, (match) => (match.length === 2 ? match : "\uFFFD"));
}
