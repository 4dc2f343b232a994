import type { Category, CategoryKind } from "../entities";

export type CategoryInput = Pick<Category, "kind" | "label" | "icon">;

export interface CategoryRepository {
  /** Every category, archived ones included, in display order within each kind. */
  listCategories(): Promise<Category[]>;
  getCategory(id: string): Promise<Category | null>;
  /** Restores an archived category of the same label; throws `duplicateLabel` for an active one. */
  addCategory(input: CategoryInput): Promise<Category>;
  /** Throws `duplicateLabel` when another category of the kind has the label. */
  updateCategory(id: string, changes: Pick<Category, "label" | "icon">): Promise<void>;
  /** Categories absent from `orderedIds` sort last. Appends no revision ID. */
  reorderCategories(kind: CategoryKind, orderedIds: string[]): Promise<void>;
  setArchived(id: string, isArchived: boolean): Promise<void>;
  countIncidents(id: string): Promise<number>;
  /** Archives a category that an incident references and deletes any other. */
  removeCategory(id: string): Promise<"archived" | "deleted">;
}
