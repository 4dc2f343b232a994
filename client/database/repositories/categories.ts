import { createId } from "@/lib/createId";
import { AppError } from "@/lib/errors";
import { normalizeLabel } from "@/lib/text";
import { categoryInputSchema } from "@/lib/validation/category";
import type { Category, CategoryKind } from "@/types/entities";
import type { CategoryInput, CategoryRepository } from "@/types/repositories/categories";

import type { Connection, SqlExecutor } from "../connection";
import { requireRecord } from "../requireRecord";
import { appendRevisionId } from "../revisions";
import { selectRow } from "../statements";
import {
  CATEGORY_DISPLAY_ORDER,
  selectCategories,
  selectCategoryById,
  upsertCategories,
} from "../tables/categories";

async function requireCategory(executor: SqlExecutor, id: string): Promise<Category> {
  return requireRecord(await selectCategoryById(executor, id), "categories", id);
}

function selectCategoriesOfKind(executor: SqlExecutor, kind: CategoryKind): Promise<Category[]> {
  return selectCategories(executor, `WHERE kind = ? ORDER BY ${CATEGORY_DISPLAY_ORDER}`, [kind]);
}

async function selectCategoryByLabel(
  executor: SqlExecutor,
  { kind, label }: CategoryInput,
): Promise<Category | null> {
  const [category] = await selectCategories(executor, "WHERE kind = ? AND normalized_label = ?", [
    kind,
    normalizeLabel(label),
  ]);
  return category ?? null;
}

function createDuplicateError({ id, kind }: Category): AppError {
  return new AppError("duplicateLabel", `label is already used by ${kind} category ${id}`);
}

async function reviseCategory(
  transaction: SqlExecutor,
  storedCategory: Category,
  changes: Partial<Category>,
): Promise<Category> {
  const category = { ...storedCategory, ...changes, revisionIds: appendRevisionId(storedCategory) };
  await upsertCategories(transaction, [category]);
  return category;
}

async function appendCategory(transaction: SqlExecutor, input: CategoryInput): Promise<Category> {
  const { order } = await selectRow<{ order: number }>(
    transaction,
    `SELECT coalesce(max(sort_order) + 1, 0) AS "order" FROM categories WHERE kind = ?`,
    [input.kind],
  );
  const category = {
    ...input,
    id: createId(),
    order,
    archived: false,
    revisionIds: appendRevisionId(null),
  };
  await upsertCategories(transaction, [category]);
  return category;
}

async function countIncidents(executor: SqlExecutor, id: string): Promise<number> {
  const { incidentCount } = await selectRow<{ incidentCount: number }>(
    executor,
    `SELECT (SELECT count(*) FROM incident_categories WHERE category_id = ?1)
       + (SELECT count(*) FROM incidents WHERE location_id = ?1)
       + (SELECT count(*) FROM incidents WHERE resolution_id = ?1) AS incidentCount`,
    [id],
  );
  return incidentCount;
}

export function createCategoryRepository(connection: Connection): CategoryRepository {
  return {
    listCategories: () => selectCategories(connection, `ORDER BY kind, ${CATEGORY_DISPLAY_ORDER}`),

    getCategory: (id) => selectCategoryById(connection, id),

    addCategory: (input) =>
      connection.runTransaction(async (transaction) => {
        const values = categoryInputSchema.parse(input);
        const duplicate = await selectCategoryByLabel(transaction, values);
        if (!duplicate) {
          return appendCategory(transaction, values);
        }
        if (!duplicate.archived) {
          throw createDuplicateError(duplicate);
        }
        return reviseCategory(transaction, duplicate, { archived: false });
      }),

    updateCategory: (id, changes) =>
      connection.runTransaction(async (transaction) => {
        const category = await requireCategory(transaction, id);
        const values = categoryInputSchema.parse({ ...changes, kind: category.kind });
        const duplicate = await selectCategoryByLabel(transaction, values);
        if (duplicate && duplicate.id !== id) {
          throw createDuplicateError(duplicate);
        }
        await reviseCategory(transaction, category, values);
      }),

    // Order is a per-device preference, so it appends no revision ID and causes no merge conflict.
    reorderCategories: (kind, orderedIds) =>
      connection.runTransaction(async (transaction) => {
        const categories = await selectCategoriesOfKind(transaction, kind);
        const getRank = ({ id }: Category): number =>
          orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
        categories.sort(
          (first, second) => getRank(first) - getRank(second) || first.order - second.order,
        );
        await upsertCategories(
          transaction,
          categories.map((category, order) => ({ ...category, order })),
        );
      }),

    setArchived: (id, isArchived) =>
      connection.runTransaction(async (transaction) => {
        await reviseCategory(transaction, await requireCategory(transaction, id), {
          archived: isArchived,
        });
      }),

    countIncidents: (id) => countIncidents(connection, id),

    removeCategory: (id) =>
      connection.runTransaction(async (transaction) => {
        if ((await countIncidents(transaction, id)) === 0) {
          await transaction.executeStatement("DELETE FROM categories WHERE id = ?", [id]);
          return "deleted";
        }
        const category = await requireCategory(transaction, id);
        await reviseCategory(transaction, category, { archived: true });
        return "archived";
      }),
  };
}
