import { MAX_CATEGORY_LABEL_LENGTH } from "@/constants/limits";
import { isSingleSelectKind } from "@/lib/categories/incidentCategoryIds";
import type { CategoryKind } from "@/types/entities";

import { normalizeCell } from "./normalizeCell";
import { removePlaceholder } from "./placeholder";

const MAX_LIST_LENGTH = 500;
const MAX_LIST_ITEM_WORD_COUNT = 4;
const MAX_LABEL_PART_COUNT = 5;
const TICKED = /^(x|y|yes|true|[✓✔☑✅]\uFE0F?)$/i;
const UNTICKED = /^(n|no|false|☐)$/i;

export interface LabelCell {
  labels: string[];
  /** Text that cannot be a label. */
  overflowTexts: string[];
}

/** Identifies a category by kind and label. */
export function createLabelKey(kind: CategoryKind, label: string): string {
  return `${kind} ${normalizeCell(label).replace(/ ?, ?/g, ",")}`;
}

function splitText(text: string, separator: RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Splits a list at the commas that are not part of a known label. A sentence stays whole. */
function splitAtCommas(text: string, isKnownLabel: (label: string) => boolean): string[] {
  if (text.length > MAX_LIST_LENGTH) {
    return [text];
  }
  const parts = splitText(text, /,(?![^()]*\))/);
  const items: string[] = [];
  while (parts.length > 0) {
    let partCount = Math.min(parts.length, MAX_LABEL_PART_COUNT);
    while (partCount > 1 && !isKnownLabel(parts.slice(0, partCount).join(", "))) {
      partCount -= 1;
    }
    items.push(
      parts
        .splice(0, partCount)
        .join(", ")
        .replace(/^(and|then) /i, ""),
    );
  }
  const isList = items.every(
    (item) => isKnownLabel(item) || item.split(" ").length <= MAX_LIST_ITEM_WORD_COUNT,
  );
  return isList ? items : [text];
}

function partitionItems(items: string[], kind: CategoryKind): LabelCell {
  const cell: LabelCell = { labels: [], overflowTexts: [] };
  for (const item of items) {
    const isFull = isSingleSelectKind(kind) && cell.labels.length > 0;
    (isFull || item.length > MAX_CATEGORY_LABEL_LENGTH ? cell.overflowTexts : cell.labels).push(
      item,
    );
  }
  return cell;
}

/** In Ebbnote's export, only a semicolon separates labels. */
export function parseExportedLabels(cell: string, kind: CategoryKind): LabelCell {
  return partitionItems(splitText(cell, /;/), kind);
}

export function isUnticked(cell: string): boolean {
  return UNTICKED.test(cell);
}

/** In a checklist, a tick under "Hitting" or "Behaviour: Hitting" stands for that label. */
export function resolveTick(cell: string, header: string): string {
  if (TICKED.test(cell)) {
    return header.replace(/^.*?(: | - | \[)|\]$|\?$/g, "");
  }
  return isUnticked(cell) ? "" : cell;
}

/** `knownKeys` holds results of `createLabelKey`. */
export function parseTypedLabels(
  cell: string,
  kind: CategoryKind,
  knownKeys: ReadonlySet<string>,
): LabelCell {
  const isKnownLabel = (label: string): boolean => knownKeys.has(createLabelKey(kind, label));
  const items = splitText(cell, /[;|\n]/)
    .map((part) => part.replace(/\s+/g, " ").replace(/^[-•*] /, ""))
    .flatMap((part) =>
      isSingleSelectKind(kind) || !part.includes(",") ? part : splitAtCommas(part, isKnownLabel),
    )
    .filter((item) => removePlaceholder(item) !== "" || isKnownLabel(item));
  return partitionItems(items, kind);
}
