const PLACEHOLDER = /^([-–—?.]+|#?n\/?a|#[a-z/0]+[!?]|nan|null|unknown|not recorded)$/i;

/** Returns an empty string for a spreadsheet error, or text typed in place of a missing value. */
export function removePlaceholder(text: string): string {
  return PLACEHOLDER.test(text) ? "" : text;
}
