import { useTranslation } from "react-i18next";

import { useServiceMutation } from "@/hooks/useServiceMutation";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";
import type { Category } from "@/types/entities";

interface CategoryActions {
  hideCategory: (category: Category) => void;
  restoreCategory: (category: Category) => void;
  /** Asks first, saying whether the category will be archived or deleted. */
  removeCategory: (category: Category) => void;
}

export function useCategoryActions(): CategoryActions {
  const { t } = useTranslation();

  const hideMutation = useServiceMutation(async ({ repositories }, { id, label }: Category) => {
    await repositories.categories.setArchived(id, true);
    showToast({ message: t("categories.hidden", { label }) });
  });

  const restoreMutation = useServiceMutation(async ({ repositories }, { id, label }: Category) => {
    await repositories.categories.setArchived(id, false);
    showToast({ message: t("categories.restored", { label }) });
  });

  const removeMutation = useServiceMutation(async ({ repositories }, { id, label }: Category) => {
    const incidentCount = await repositories.categories.countIncidents(id);
    const isConfirmed = await requestConfirmation({
      title: t("categories.removeTitle", { label }),
      message:
        incidentCount === 0
          ? t("categories.removeUnusedMessage")
          : t("categories.removeUsedMessage", { count: incidentCount }),
      confirmLabel: t("categories.remove"),
      isDestructive: true,
    });
    if (isConfirmed) {
      const outcome = await repositories.categories.removeCategory(id);
      showToast({ message: t(`categories.removed.${outcome}`, { label }) });
    }
  });

  return {
    hideCategory: hideMutation.mutate,
    restoreCategory: restoreMutation.mutate,
    removeCategory: removeMutation.mutate,
  };
}
