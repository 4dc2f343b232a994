import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { FormContent } from "@/components/FormContent";
import { FormTextField } from "@/components/FormTextField";
import { Notice } from "@/components/Notice";
import { MAX_INTERVENTION_LABEL_LENGTH } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { interventionInputSchema } from "@/lib/validation/intervention";
import { requestConfirmation } from "@/stores/dialogStore";
import { showToast } from "@/stores/toastStore";
import type { InterventionInput } from "@/types/repositories/interventions";

import { DateField } from "./DateField";
import { KindField } from "./KindField";

interface InterventionFormProps {
  defaultValues: InterventionInput | Omit<InterventionInput, "kind">;
  isSaved: boolean;
}

export function InterventionForm({ defaultValues, isSaved }: InterventionFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm<InterventionInput>({
    defaultValues,
    resolver: standardSchemaResolver(interventionInputSchema),
  });
  const { isDirty } = useFormState({ control });
  const { closeScreen } = useDiscardGuard(isDirty);

  function closeWithToast(message: string): void {
    showToast({ message, tone: "success" });
    closeScreen();
  }

  const saveMutation = useServiceMutation(
    ({ repositories }, input: InterventionInput) =>
      repositories.interventions.saveIntervention(input),
    { onSuccess: () => closeWithToast(t("interventions.editor.saved")) },
  );
  const deleteMutation = useServiceMutation(
    ({ repositories }) => repositories.interventions.deleteIntervention(defaultValues.id),
    { onSuccess: () => closeWithToast(t("interventions.editor.deleted")) },
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("interventions.editor.deleteTitle"),
      message: t("interventions.editor.deleteMessage", { label: defaultValues.label }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutateIfIdle();
    }
  }

  return (
    <FormContent
      contentContainerStyle={styles.content}
      footer={
        <Button
          label={t("common.save")}
          isBusy={saveMutation.isPending}
          onPress={handleSubmit((input) => saveMutation.mutateIfIdle(input))}
        />
      }
    >
      <KindField control={control} />
      <FormTextField
        control={control}
        name="label"
        label={t("interventions.editor.label")}
        hint={t("interventions.editor.labelHint")}
        maxLength={MAX_INTERVENTION_LABEL_LENGTH}
        returnKeyType="done"
      />
      <DateField control={control} />
      <Notice message={t("interventions.editor.explanation")} />
      {isSaved && (
        <Button
          variant="destructiveText"
          icon="trash-2"
          label={t("interventions.editor.delete")}
          onPress={confirmDeletion}
        />
      )}
    </FormContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
});
