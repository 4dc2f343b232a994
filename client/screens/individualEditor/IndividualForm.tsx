import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement } from "react";
import { useController, useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormContent } from "@/components/FormContent";
import { FormTextField } from "@/components/FormTextField";
import { PickerField } from "@/components/PickerField";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { saveIndividual } from "@/lib/individuals/saveIndividual";
import { individualInputSchema } from "@/lib/validation/individual";
import { pickDate } from "@/stores/dialogStore";
import type { IndividualInput } from "@/types/repositories/individuals";

import { ProfilePhotoField } from "./ProfilePhotoField";

export function IndividualForm({
  initialValues,
}: {
  initialValues: IndividualInput;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(individualInputSchema),
    defaultValues: initialValues,
  });
  const { isDirty } = useFormState({ control });
  const name = useWatch({ control, name: "name" });
  const { field: photoField } = useController({ control, name: "photoUri" });
  const { field: birthDateField, fieldState: birthDateState } = useController({
    control,
    name: "birthDate",
  });
  const { closeScreen } = useDiscardGuard(isDirty);
  const saveMutation = useServiceMutation(saveIndividual, { onSuccess: closeScreen });
  const birthDate = birthDateField.value;

  async function editBirthDate(): Promise<void> {
    const title = t("individualEditor.birthDate");
    const date = await pickDate({ title, value: birthDate ?? today, maximumDate: today });
    if (date !== null) {
      birthDateField.onChange(date);
    }
  }

  return (
    <FormContent
      footer={
        <Button
          label={t("common.save")}
          onPress={handleSubmit((values) => saveMutation.mutateIfIdle(values))}
        />
      }
    >
      <ProfilePhotoField
        individual={{ id: initialValues.id, name, photoUri: photoField.value }}
        onChange={photoField.onChange}
      />
      <FormTextField
        control={control}
        name="name"
        label={t("individualEditor.name")}
        hint={t("individualEditor.nameHint")}
        autoFocus={initialValues.name === ""}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PickerField
        icon="gift"
        label={t("individualEditor.birthDate")}
        value={
          birthDate === null
            ? t("individualEditor.birthDateEmpty")
            : formatter.formatDate(birthDate)
        }
        error={birthDateState.error?.message}
        onPress={editBirthDate}
        onClear={birthDate === null ? undefined : () => birthDateField.onChange(null)}
      />
    </FormContent>
  );
}
