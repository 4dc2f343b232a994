import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormContent } from "@/components/FormContent";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { ListRow } from "@/components/ListRow";
import { useFormatter } from "@/contexts/LocaleContext";
import { hasUndecidedIndividuals } from "@/lib/backup/merge/decisions";
import type { MergeRequest } from "@/lib/backup/mergeBackup";
import type { Individual } from "@/types/entities";
import type { IndividualMatch, MergeDecisions } from "@/types/merge";

import { RestoreError } from "./RestoreError";
import { SourceCard } from "./SourceCard";

interface MatchCardProps {
  match: IndividualMatch;
  decisions: MergeDecisions;
  onChange: (decisions: MergeDecisions) => void;
}

function MatchCard({
  match: { incoming, candidates },
  decisions,
  onChange,
}: MatchCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { individualIds } = decisions;
  const selectedId = individualIds[incoming.id];
  const selectIndividual = (localId: string | null): void =>
    onChange({ ...decisions, individualIds: { ...individualIds, [incoming.id]: localId } });
  const describeBirthDate = ({ birthDate }: Individual): string | undefined =>
    birthDate === null ? undefined : t("restore.match.born", { date: formatDate(birthDate) });

  return (
    <Card
      icon="users"
      title={t("restore.match.title", { name: incoming.name })}
      description={describeBirthDate(incoming)}
    >
      {candidates.map((candidate) => (
        <ListRow
          key={candidate.id}
          title={t("restore.match.sameIndividual", { name: candidate.name })}
          subtitle={describeBirthDate(candidate)}
          leading={<IndividualAvatar individual={candidate} size={40} />}
          isSelected={selectedId === candidate.id}
          disabled={
            selectedId !== candidate.id && Object.values(individualIds).includes(candidate.id)
          }
          onPress={() => selectIndividual(candidate.id)}
        />
      ))}
      <ListRow
        icon="user-plus"
        title={t("restore.match.newIndividual")}
        isSelected={selectedId === null}
        onPress={() => selectIndividual(null)}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t("restore.match.message")}
      </AppText>
    </Card>
  );
}

interface MatchStepProps {
  request: MergeRequest;
  error: Error | null;
  onChange: (decisions: MergeDecisions) => void;
  onSubmit: () => void;
}

/** No answer is preselected, because joining two individuals' records cannot be undone. */
export function MatchStep({ request, error, onChange, onSubmit }: MatchStepProps): ReactElement {
  const { t } = useTranslation();
  const { backup, preview, decisions } = request;
  const matches = preview.individualMatches.filter(({ candidates }) => candidates.length > 0);
  return (
    <FormContent
      footer={
        <Button
          label={t("common.continue")}
          disabled={hasUndecidedIndividuals(preview, decisions)}
          onPress={onSubmit}
        />
      }
    >
      <RestoreError error={error} />
      <SourceCard manifest={backup.manifest} />
      {matches.map((match) => (
        <MatchCard
          key={match.incoming.id}
          match={match}
          decisions={decisions}
          onChange={onChange}
        />
      ))}
    </FormContent>
  );
}
