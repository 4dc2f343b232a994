import { normalizeLabel } from "@/lib/text";

/** Comparison form that ignores case, character width, spacing, apostrophe style and a final stop. */
export function normalizeCell(text: string): string {
  return normalizeLabel(text)
    .normalize("NFKC")
    .replace(/\s+/g, " ")
    .replace(/([a-z])\.$/, "$1");
}
