import { normalizeLabel } from "@/lib/text";
import { sanitizeText } from "@/lib/validation/sanitizeText";
import type { Category } from "@/types/entities";
import type { SqlValue } from "@/types/sql";

import type { SqlExecutor } from "../connection";
import { upsertRows } from "../statements";
import type { StoredRow } from "./storedRow";

/** ORDER BY terms. The label breaks ties, because merged categories can share a `sort_order`. */
export const CATEGORY_DISPLAY_ORDER = "categories.sort_order, categories.normalized_label";

/** `clauses` is the SQL that follows `FROM categories`. */
export async function selectCategories(
  executor: SqlExecutor,
  clauses: string,
  parameters?: readonly SqlValue[],
): Promise<Category[]> {
  const rows = await executor.executeStatement<StoredRow<Category>>(
    `SELECT id, kind, label, icon, sort_order AS "order", is_archived AS archived,
       revision_ids AS revisionIds
     FROM categories ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({
    ...row,
    archived: row.archived === 1,
    revisionIds: JSON.parse(row.revisionIds),
  }));
}

export async function selectCategoryById(
  executor: SqlExecutor,
  id: string,
): Promise<Category | null> {
  const [category] = await selectCategories(executor, "WHERE id = ?", [id]);
  return category ?? null;
}

export function upsertCategories(executor: SqlExecutor, categories: Category[]): Promise<void> {
  const rows = categories.map((category) => {
    const label = sanitizeText(category.label);
    return {
      id: category.id,
      kind: category.kind,
      label,
      normalized_label: normalizeLabel(label),
      icon: category.icon,
      sort_order: category.order,
      is_archived: category.archived,
      revision_ids: category.revisionIds,
    };
  });
  return upsertRows(executor, "categories", rows);
}
