import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { CATEGORY_KIND_ICONS, CATEGORY_KINDS } from "@/constants/categoryKinds";
import { useCategories } from "@/hooks/useCategories";
import type { StackScreenProps } from "@/types/routes";

export function CategoriesScreen({ navigation }: StackScreenProps<"Categories">): ReactElement {
  const { t } = useTranslation();
  const categoriesQuery = useCategories();
  return (
    <Screen title={t("categories.title")}>
      <QueryView query={categoriesQuery}>
        {(categories) => (
          <ScrollContent>
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t("categories.introduction")}
            </AppText>
            {CATEGORY_KINDS.map((kind) => (
              <ListRow
                key={kind}
                icon={CATEGORY_KIND_ICONS[kind]}
                title={t(`categoryKinds.${kind}.plural`)}
                subtitle={t("categories.kindSummary", {
                  question: t(`categoryKinds.${kind}.question`),
                  count: categories.filter(
                    (category) => category.kind === kind && !category.archived,
                  ).length,
                })}
                hasChevron
                onPress={() => navigation.navigate("CategoryList", { kind })}
              />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
