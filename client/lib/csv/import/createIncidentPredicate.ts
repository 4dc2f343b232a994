import { matchHeader } from "./detectFields";
import type { ColumnField, CsvTable } from "./types";
import { isUnticked } from "../cells/labels";
import { removePlaceholder } from "../cells/placeholder";

const IDENTIFYING_FIELDS: ColumnField[] = ["individual", "date", "ignored"];
const NO_INCIDENT = /^(no (incidents?|behaviou?rs?|issues?)( today)?|none|absent)\.?$/i;

function hasDetail(cell: string = ""): boolean {
  return removePlaceholder(cell) !== "" && !NO_INCIDENT.test(cell) && !isUnticked(cell);
}

/** The predicate is false for a prefilled template row, or one that says that nothing happened. */
export function createIncidentPredicate({
  headers,
  fields,
}: CsvTable): (cells: string[]) => boolean {
  const listIndexes = (isMatch: (field: ColumnField, header: string) => boolean): number[] =>
    fields.flatMap((field, index) => (isMatch(field, headers[index] ?? "") ? index : []));
  const severityIndex = fields.indexOf("severity");
  const behaviourIndexes = listIndexes((field) => field === "behaviour");
  // Beside a behaviour column, an unrecognized one such as "Staff" is also filled in on calm days.
  const detailIndexes = listIndexes((field, header) =>
    field === "note" && behaviourIndexes.length > 0
      ? matchHeader(header) !== null
      : !IDENTIFYING_FIELDS.includes(field),
  );

  return (cells) => {
    const hasDetailAt = (index: number): boolean => hasDetail(cells[index]);
    if (hasDetailAt(severityIndex) || behaviourIndexes.some(hasDetailAt)) {
      return true;
    }
    if (behaviourIndexes.some((index) => NO_INCIDENT.test(cells[index] ?? ""))) {
      return false;
    }
    return detailIndexes.length === 0 || detailIndexes.some(hasDetailAt);
  };
}
