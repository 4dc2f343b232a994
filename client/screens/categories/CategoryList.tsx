import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";
import { contentStyles } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import type { Category, CategoryKind } from "@/types/entities";

import { ActiveCategoryRow } from "./ActiveCategoryRow";
import { CategoryLabel, CategoryRow } from "./CategoryRow";
import { useCategoryActions } from "./useCategoryActions";

interface CategoryListProps {
  kind: CategoryKind;
  /** Every category of `kind`, in display order. */
  categories: Category[];
  onEdit: (category: Category) => void;
}

export function CategoryList({ kind, categories, onEdit }: CategoryListProps): ReactElement {
  const { t } = useTranslation();
  const { haptics, screenReader } = useAdapters();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const { hideCategory, restoreCategory, removeCategory } = useCategoryActions();
  const { mutate: saveOrder } = useServiceMutation(({ repositories }, ordered: Category[]) =>
    repositories.categories.reorderCategories(
      kind,
      ordered.map(({ id }) => id),
    ),
  );
  const activeCategories = categories.filter(({ archived }) => !archived);
  const archivedCategories = categories.filter(({ archived }) => archived);

  function moveCategory(category: Category, targetIndex: number): void {
    const ordered = activeCategories.filter(({ id }) => id !== category.id);
    ordered.splice(targetIndex, 0, category);
    saveOrder(ordered);
    screenReader.announceMessage(
      t("categories.moved", {
        label: category.label,
        position: targetIndex + 1,
        total: ordered.length,
      }),
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      contentContainerStyle={[contentStyles.column, styles.content]}
    >
      <Section
        title={t(`categoryKinds.${kind}.question`)}
        caption={activeCategories.length > 0 ? t("categories.listHint") : undefined}
      >
        {activeCategories.length === 0 ? (
          <MessageView
            isInline
            icon="grid"
            title={t("categories.emptyTitle")}
            message={t("categories.emptyMessage")}
          />
        ) : (
          <Sortable.Grid
            data={activeCategories}
            rowGap={SPACING.sm}
            customHandle
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            enableActiveItemSnap={false}
            scrollableRef={scrollViewRef}
            onDragStart={() => haptics.playEffect("selection")}
            onDragEnd={({ data }) => saveOrder(data)}
            renderItem={({ item, index }) => (
              <ActiveCategoryRow
                category={item}
                index={index}
                rowCount={activeCategories.length}
                onEdit={onEdit}
                onMove={moveCategory}
                onHide={hideCategory}
                onRemove={removeCategory}
              />
            )}
          />
        )}
      </Section>
      {archivedCategories.length > 0 && (
        <Section title={t("categories.hiddenTitle")} caption={t("categories.hiddenHint")}>
          {archivedCategories.map((category) => (
            <CategoryRow key={category.id}>
              <CategoryLabel category={category} />
              <Button
                isCompact
                variant="text"
                label={t("categories.restore")}
                aria-label={t("categories.restoreLabel", { label: category.label })}
                onPress={() => restoreCategory(category)}
              />
            </CategoryRow>
          ))}
        </Section>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
});
