import type { Individual } from "@/types/entities";

import { type ColumnValue, listColumnValues } from "./columnValues";
import type { CsvTable } from "./types";
import { normalizeCell } from "../cells/normalizeCell";

/** Where the rows of one name in the file go. */
export type NameTarget =
  { type: "existing"; individualId: string } | { type: "new" } | { type: "skipped" };

/** Targets by `normalizeCell`. Rows without a name have the empty key. */
export type NameTargets = ReadonlyMap<string, NameTarget>;

export function listFileNames(table: CsvTable): ColumnValue[] {
  return listColumnValues(table, table.fields.indexOf("individual"), normalizeCell);
}

/**
 * Matches a name only to the one individual who has exactly that name: a class may hold two Mayas.
 * An unknown name becomes a new individual when it is in Ebbnote's own export, or when it is the
 * only name and `individuals` is empty.
 */
export function suggestNameTargets(
  names: ColumnValue[],
  individuals: Pick<Individual, "id" | "name">[],
  isOwnExport: boolean,
): NameTargets {
  const targets = new Map<string, NameTarget>();
  const candidates = individuals.map(({ id, name }) => ({ id, key: normalizeCell(name) }));
  const shouldAddUnknownNames = isOwnExport || (names.length === 1 && individuals.length === 0);
  for (const { key } of names) {
    const isOnlyCandidate = key === "" && names.length === 1 && individuals.length === 1;
    const [match, ...otherMatches] = candidates.filter(
      (candidate) => isOnlyCandidate || candidate.key === key,
    );
    if (match && otherMatches.length === 0) {
      targets.set(key, { type: "existing", individualId: match.id });
    } else if (!match && shouldAddUnknownNames && key !== "") {
      targets.set(key, { type: "new" });
    }
  }
  return targets;
}
