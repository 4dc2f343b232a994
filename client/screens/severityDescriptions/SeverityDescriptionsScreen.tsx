import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import type { ReactElement } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { FormContent } from "@/components/FormContent";
import { FormTextField } from "@/components/FormTextField";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SEVERITIES } from "@/constants/severities";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { useSnapshotQuery } from "@/hooks/useSnapshotQuery";
import { saveIndividual } from "@/lib/individuals/saveIndividual";
import { severityDescriptionSchema } from "@/lib/validation/individual";
import { showToast } from "@/stores/toastStore";
import type { Individual } from "@/types/entities";
import type { StackScreenProps } from "@/types/routes";

/** `descriptions` is parallel to `SEVERITIES`. */
const formSchema = z.object({ descriptions: z.array(severityDescriptionSchema) });

function DescriptionsForm({ individual }: { individual: Individual }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: {
      descriptions: SEVERITIES.map((severity) => individual.severityDescriptions[severity] ?? ""),
    },
  });
  const { isDirty } = useFormState({ control });
  const { closeScreen } = useDiscardGuard(isDirty);
  const saveMutation = useServiceMutation(saveIndividual, {
    onSuccess: () => {
      closeScreen();
      showToast({ message: t("individualEditor.severityDescriptions.saved") });
    },
  });

  function saveDescriptions({ descriptions }: z.output<typeof formSchema>): void {
    const entries = SEVERITIES.map((severity, index) => [severity, descriptions[index]]);
    const severityDescriptions = Object.fromEntries(entries.filter(([, text]) => text !== ""));
    saveMutation.mutateIfIdle({ ...individual, severityDescriptions });
  }

  return (
    <FormContent
      footer={<Button label={t("common.save")} onPress={handleSubmit(saveDescriptions)} />}
    >
      <Notice
        icon="users"
        message={t("individualEditor.severityDescriptions.introduction", { name: individual.name })}
      />
      {SEVERITIES.map((severity, index) => (
        <View key={severity} style={styles.level}>
          <View style={styles.levelName}>
            <SeverityBadge severity={severity} size={28} />
            <AppText variant="subheading">{t(`severity.names.level${severity}`)}</AppText>
          </View>
          <FormTextField
            control={control}
            name={`descriptions.${index}`}
            label={formatter.formatSeverity(severity)}
            isLabelHidden
            placeholder={t(`severity.descriptions.level${severity}`)}
            multiline
            style={styles.input}
          />
        </View>
      ))}
    </FormContent>
  );
}

export function SeverityDescriptionsScreen({
  route,
}: StackScreenProps<"SeverityDescriptions">): ReactElement {
  const { t } = useTranslation();
  const individualQuery = useSnapshotQuery(({ individuals }) =>
    individuals.getIndividual(route.params.individualId),
  );
  return (
    <Screen title={t("individualEditor.severityDescriptions.title")} isEditor>
      <QueryView query={individualQuery}>
        {(individual) => individual && <DescriptionsForm individual={individual} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  level: { gap: SPACING.sm, marginTop: SPACING.xs },
  levelName: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  input: { minHeight: 76 },
});
