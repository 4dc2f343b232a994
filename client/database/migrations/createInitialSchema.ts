import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { DEFAULT_CATEGORIES } from "@/constants/defaultCategories";
import { createId } from "@/lib/createId";
import type { Category } from "@/types/entities";

import type { SqlExecutor } from "../connection";
import { INITIAL_INDEXES } from "./initialIndexes";
import { INITIAL_TABLES } from "./initialTables";
import { INITIAL_TRIGGERS } from "./initialTriggers";
import { upsertCategories } from "../tables/categories";

function buildDefaultCategories(): Category[] {
  return CATEGORY_KINDS.flatMap((kind) =>
    DEFAULT_CATEGORIES[kind].map(([label, icon], order) => ({
      id: createId(),
      kind,
      label,
      icon,
      order,
      archived: false,
      revisionIds: [],
    })),
  );
}

export async function createInitialSchema(transaction: SqlExecutor): Promise<void> {
  await transaction.executeScript(INITIAL_TABLES + INITIAL_INDEXES + INITIAL_TRIGGERS);
  await upsertCategories(transaction, buildDefaultCategories());
}
