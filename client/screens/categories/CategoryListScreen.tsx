import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { CategorySheet } from "@/components/categories/CategorySheet";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useCategories } from "@/hooks/useCategories";
import { showToast } from "@/stores/toastStore";
import type { Category } from "@/types/entities";
import type { StackScreenProps } from "@/types/routes";

import { CategoryList } from "./CategoryList";

export function CategoryListScreen({ route }: StackScreenProps<"CategoryList">): ReactElement {
  const { kind } = route.params;
  const { t } = useTranslation();
  const categoriesQuery = useCategories();
  const [isAdding, setIsAdding] = useState(false);
  const [editedCategory, setEditedCategory] = useState<Category | null>(null);
  return (
    <Screen title={t(`categoryKinds.${kind}.plural`)}>
      <QueryView query={categoriesQuery}>
        {(categories) => (
          <CategoryList
            kind={kind}
            categories={categories.filter((category) => category.kind === kind)}
            onEdit={setEditedCategory}
          />
        )}
      </QueryView>
      <BottomBar>
        <Button icon="plus" label={t(`categories.add.${kind}`)} onPress={() => setIsAdding(true)} />
      </BottomBar>
      {isAdding && (
        <CategorySheet
          kind={kind}
          onSaved={() => showToast({ message: t("categories.added") })}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedCategory && (
        <CategorySheet
          kind={kind}
          category={editedCategory}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </Screen>
  );
}
