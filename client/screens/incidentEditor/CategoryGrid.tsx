import { type ReactElement, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { Button } from "@/components/Button";
import { CategorySheet } from "@/components/categories/CategorySheet";
import { Section } from "@/components/Section";
import { SPACING } from "@/constants/theme";
import { isSingleSelectKind } from "@/lib/categories/incidentCategoryIds";
import type { Category, CategoryKind } from "@/types/entities";

import { CategoryTile } from "./CategoryTile";
import type { IncidentControl } from "./formTypes";

/** At a font scale of 1. */
const MIN_TILE_WIDTH = 138;
const TILE_GAP = SPACING.sm;

interface CategoryGridProps {
  control: IncidentControl;
  kind: CategoryKind;
  /** Of every kind, archived ones included. */
  categories: Category[];
}

function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * SPACING.lg + TILE_GAP;
  const columnCount = Math.floor(availableWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  return Math.floor(availableWidth / Math.max(1, columnCount)) - TILE_GAP;
}

export function CategoryGrid({ control, kind, categories }: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const tileWidth = useTileWidth();
  const {
    field: { value: selectedIds, onChange },
  } = useController({ control, name: `${kind}Ids` });
  const [initialIds] = useState(selectedIds);
  const [isAdding, setIsAdding] = useState(false);
  const isSingleSelect = isSingleSelectKind(kind);
  const question = t(`categoryKinds.${kind}.question`);
  const kindName = t(`categoryKinds.${kind}.${isSingleSelect ? "singular" : "plural"}`);
  const offeredCategories = categories.filter(
    (category) =>
      category.kind === kind && (!category.archived || initialIds.includes(category.id)),
  );

  // A stable callback limits a tap's render to the tiles that change.
  const setSelected = useLatestCallback((categoryId: string, isSelected: boolean) => {
    const otherIds = isSingleSelect ? [] : selectedIds.filter((id) => id !== categoryId);
    onChange(isSelected ? [...otherIds, categoryId] : otherIds);
  });

  return (
    <Section
      title={question}
      caption={t(`incidentEditor.${isSingleSelect ? "pickOne" : "pickAny"}`, { kind: kindName })}
    >
      <View
        role={isSingleSelect ? "radiogroup" : "group"}
        aria-label={question}
        style={styles.grid}
      >
        {offeredCategories.map((category) => (
          <CategoryTile
            key={category.id}
            category={category}
            width={tileWidth}
            isSelected={selectedIds.includes(category.id)}
            onChange={setSelected}
          />
        ))}
      </View>
      <Button
        isCompact
        variant="text"
        feedback="dim"
        icon="plus"
        label={t("incidentEditor.addCategory")}
        aria-label={t("incidentEditor.addCategoryLabel", { kind: kindName })}
        onPress={() => setIsAdding(true)}
        style={styles.addButton}
      />
      {isAdding && (
        <CategorySheet
          kind={kind}
          onSaved={(categoryId) => setSelected(categoryId, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
  // The negative margins offset the padding that makes the text button a 44-point target.
  addButton: {
    alignSelf: "flex-start",
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
    paddingLeft: 0,
  },
});
