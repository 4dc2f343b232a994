const SINGLE_QUOTES = /[‘’]/g;
const DOUBLE_QUOTES = /[“”]/g;

/** Keyboards differ in how they compose accents and in whether they substitute curly quotes. */
export function normalizePassword(password: string | undefined): string | undefined {
  return password?.normalize("NFC").replace(SINGLE_QUOTES, "'").replace(DOUBLE_QUOTES, '"');
}
