import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useCategories } from "@/hooks/useCategories";
import { toggleValue } from "@/lib/toggleValue";
import type { Category } from "@/types/entities";
import type { IncidentFilter } from "@/types/incidentQuery";

import { AppText } from "./AppText";
import { Chip, ChipGroup } from "./Chip";
import { FilterSheet } from "./FilterSheet";
import { QueryView } from "./QueryView";

const FILTER_KINDS = ["behaviour", "precipitator", "location"] as const;

type FilterKind = (typeof FILTER_KINDS)[number];

/** Can be spread into an `IncidentFilter`. */
export type CategoryFilter = Pick<IncidentFilter, `${FilterKind}Ids`>;

export function countSelectedCategories(filter: CategoryFilter): number {
  return FILTER_KINDS.flatMap((kind) => filter[`${kind}Ids`] ?? []).length;
}

interface KindSectionProps {
  kind: FilterKind;
  categories: Category[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function KindSection({ kind, categories, selectedIds, onChange }: KindSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="subheading">
        {t(`categoryKinds.${kind}.plural`)}
      </AppText>
      <ChipGroup>
        {categories.map(({ id, label }) => (
          <Chip
            key={id}
            role="checkbox"
            label={label}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleValue(selectedIds, id))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

interface CategoryFilterSheetProps {
  filter: CategoryFilter;
  /** Called on each tap. "Clear" passes an empty object. */
  onChange: (filter: CategoryFilter) => void;
  onClose: () => void;
  /** Number of incidents that `filter` matches, shown on the closing button. */
  matchCount?: number;
}

/** Lists archived categories too, because past incidents still reference them. */
export function CategoryFilterSheet({
  filter,
  onChange,
  onClose,
  matchCount,
}: CategoryFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const categoriesQuery = useCategories();
  return (
    <FilterSheet
      title={t("table.filters.title")}
      matchCount={matchCount}
      onClear={() => onChange({})}
      onClose={onClose}
    >
      <QueryView query={categoriesQuery} isInline>
        {(categories) =>
          FILTER_KINDS.map((kind) => (
            <KindSection
              key={kind}
              kind={kind}
              categories={categories.filter((category) => category.kind === kind)}
              selectedIds={filter[`${kind}Ids`] ?? []}
              onChange={(selectedIds) => onChange({ ...filter, [`${kind}Ids`]: selectedIds })}
            />
          ))
        }
      </QueryView>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
});
