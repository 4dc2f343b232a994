import type { Individual } from "@/types/entities";

const MIN_FIRST_NAME_LENGTH = 2;

/** Lower-case words without accents, each between single spaces, so `includes` matches whole words. */
function normalizeWords(text: string): string {
  return ` ${text} `
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .toLowerCase();
}

function listNameForms(name: string): string[] {
  const firstName = normalizeWords(name.trim().split(/\s/)[0] ?? "");
  const isInitial = firstName.trim().length < MIN_FIRST_NAME_LENGTH;
  return [normalizeWords(name), ...(isInitial ? [] : [firstName])].filter((form) => form !== " ");
}

/**
 * Returns the names of the individuals, other than `individualId`, whose full or first name occurs
 * in `texts`. A form that is also the full or first name of `individualId` does not count.
 */
export function findOtherNames(
  texts: readonly string[],
  individuals: readonly Pick<Individual, "id" | "name">[],
  individualId: string,
): string[] {
  const otherNames = individuals.filter(({ id }) => id !== individualId).map(({ name }) => name);
  if (otherNames.length === 0) {
    return [];
  }
  const ownForms = listNameForms(individuals.find(({ id }) => id === individualId)?.name ?? "");
  const searchText = [...new Set(texts)].map(normalizeWords).join("\n");
  return otherNames.filter((name) =>
    listNameForms(name).some((form) => !ownForms.includes(form) && searchText.includes(form)),
  );
}
