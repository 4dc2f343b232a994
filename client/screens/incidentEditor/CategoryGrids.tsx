import { type ReactNode, useDeferredValue } from "react";

import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import type { Category } from "@/types/entities";

import { CategoryGrid } from "./CategoryGrid";
import type { IncidentControl } from "./formTypes";

/** Enough to fill a phone screen. The other grids mount after the first paint. */
const INITIAL_GRID_COUNT = 2;

interface CategoryGridsProps {
  control: IncidentControl;
  categories: Category[];
}

export function CategoryGrids({ control, categories }: CategoryGridsProps): ReactNode {
  const gridCount = useDeferredValue<number>(CATEGORY_KINDS.length, INITIAL_GRID_COUNT);
  return CATEGORY_KINDS.slice(0, gridCount).map((kind) => (
    <CategoryGrid key={kind} control={control} kind={kind} categories={categories} />
  ));
}
