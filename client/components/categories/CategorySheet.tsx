import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormTextField } from "@/components/FormTextField";
import { Sheet } from "@/components/Sheet";
import { FALLBACK_CATEGORY_ICON } from "@/constants/categoryKinds";
import { confirmDiscard } from "@/hooks/useDiscardGuard";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { hasErrorCode } from "@/lib/errors";
import { categoryInputSchema } from "@/lib/validation/category";
import { createMessage } from "@/lib/validation/common";
import type { Category, CategoryKind } from "@/types/entities";
import type { CategoryInput } from "@/types/repositories/categories";
import type { Services } from "@/types/services";

import { IconPicker } from "./IconPicker";

interface CategorySheetProps {
  kind: CategoryKind;
  /** Omitted to add a category. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  /** Also called after `onSaved`. */
  onClose: () => void;
}

/** Adds a category, or changes the label and icon of an existing one. */
export function CategorySheet({
  kind,
  category,
  onSaved,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { control, getValues, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(categoryInputSchema),
    defaultValues: category ?? { kind, label: "", icon: FALLBACK_CATEGORY_ICON },
  });
  const { data: incidentCount } = useRepositoryQuery(
    ["categoryIncidentCount", category?.id],
    async ({ categories }) => (category ? categories.countIncidents(category.id) : 0),
  );

  async function saveCategory({ repositories }: Services, input: CategoryInput): Promise<string> {
    if (!category) {
      return (await repositories.categories.addCategory(input)).id;
    }
    await repositories.categories.updateCategory(category.id, input);
    return category.id;
  }

  const saveMutation = useServiceMutation(saveCategory, {
    onSuccess: (categoryId) => {
      onSaved?.(categoryId);
      onClose();
    },
    onError: (error) => {
      if (hasErrorCode(error, "duplicateLabel")) {
        setError("label", createMessage("validation.categoryLabelDuplicate"), {
          shouldFocus: true,
        });
      } else {
        showErrorToast(error);
      }
    },
  });
  const submitForm = handleSubmit((input) => saveMutation.mutateIfIdle(input));

  async function requestClose(): Promise<void> {
    const isLabelUnchanged = getValues("label").trim() === (category?.label ?? "");
    if (isLabelUnchanged || (await confirmDiscard(t))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={category ? t("categories.edit") : t(`categories.add.${kind}`)}
      onClose={requestClose}
      footer={
        <Button
          label={t(category ? "common.save" : "common.add")}
          isBusy={saveMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="label"
        label={t("categories.name")}
        hint={incidentCount ? t("categories.renameHint", { count: incidentCount }) : undefined}
        autoFocus={!category}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="icon"
        render={({ field: { value, onChange } }) => (
          <IconPicker value={value} onChange={onChange} />
        )}
      />
    </Sheet>
  );
}
