import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FormContent } from "@/components/FormContent";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { useIndividuals } from "@/hooks/useIndividuals";
import type { NameTarget } from "@/lib/csv/import/nameTargets";
import type { Individual } from "@/types/entities";

import { ContinueButton } from "./ContinueButton";
import { NameMappings } from "./NameMappings";
import { StepHeader } from "./StepHeader";
import type { StepProps } from "./useImportFlow";

interface IndividualChoicesProps {
  individuals: Individual[];
  target: NameTarget | undefined;
  onSelect: (target: NameTarget) => void;
}

function IndividualChoices({
  individuals,
  target,
  onSelect,
}: IndividualChoicesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {individuals.map((individual) => (
        <ListRow
          key={individual.id}
          title={individual.name}
          leading={<IndividualAvatar individual={individual} size={40} />}
          isSelected={target?.type === "existing" && target.individualId === individual.id}
          onPress={() => onSelect({ type: "existing", individualId: individual.id })}
        />
      ))}
      <ListRow
        icon="user-plus"
        title={t("csvImport.individuals.addIndividual")}
        hasChevron
        onPress={() => navigation.navigate("IndividualEditor")}
      />
    </>
  );
}

export function IndividualsStep({ step, flow }: StepProps<"individuals">): ReactElement {
  const { t } = useTranslation();
  const individualsQuery = useIndividuals();
  const { names, nameTargets } = step;
  const hasNames = names.some(({ key }) => key !== "");

  function assignNames(nameKeys: string[], target: NameTarget): void {
    const nextTargets = new Map(nameTargets);
    nameKeys.forEach((key) => nextTargets.set(key, target));
    flow.setStep({ ...step, nameTargets: nextTargets });
  }

  function getError(): string | undefined {
    if (names.some(({ key }) => !nameTargets.has(key))) {
      return t("csvImport.individuals.required");
    }
    const isEveryNameSkipped =
      hasNames && [...nameTargets.values()].every(({ type }) => type === "skipped");
    return isEveryNameSkipped ? t("csvImport.individuals.allSkipped") : undefined;
  }

  return (
    <FormContent
      footer={
        <ContinueButton
          flow={flow}
          error={getError()}
          onContinue={() => flow.setStep({ ...step, name: "columns" })}
        />
      }
    >
      <StepHeader
        stepName={step.name}
        title={t("csvImport.individuals.title")}
        description={t(`csvImport.individuals.${hasNames ? "names" : "sole"}Description`)}
      />
      <QueryView query={individualsQuery} isInline>
        {(individuals) =>
          hasNames ? (
            <NameMappings
              names={names}
              nameTargets={nameTargets}
              individuals={individuals}
              onAssign={assignNames}
            />
          ) : (
            <IndividualChoices
              individuals={individuals}
              target={nameTargets.get("")}
              onSelect={(target) => assignNames([""], target)}
            />
          )
        }
      </QueryView>
    </FormContent>
  );
}
