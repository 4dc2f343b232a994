import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { FormContent } from "@/components/FormContent";
import { Notice } from "@/components/Notice";
import { countUndecidedConflicts } from "@/lib/backup/merge/decisions";
import type { MergeRequest } from "@/lib/backup/mergeBackup";
import type { MergeDecisions } from "@/types/merge";

import { ConflictsCard } from "./ConflictsCard";
import { DeletedRecordsCard } from "./DeletedRecordsCard";
import { IndividualMatchRow } from "./IndividualMatchRow";
import { MissingMediaCard } from "./MissingMediaCard";
import { OutcomesCard } from "./OutcomesCard";
import { RestoreError } from "./RestoreError";
import { SourceCard } from "./SourceCard";

interface PreviewStepProps {
  request: MergeRequest;
  error: Error | null;
  notice: ReactNode;
  onChange: (decisions: MergeDecisions) => void;
  onChangeMatches: () => void;
  onSubmit: () => void;
}

export function PreviewStep({
  request: { backup, preview, decisions },
  error,
  notice,
  onChange,
  onChangeMatches,
  onSubmit,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { individualMatches, conflicts, deletedRecords, missingMedia, splitNoteCount } = preview;
  const undecidedCount = countUndecidedConflicts(preview, decisions);
  const submitLabel =
    undecidedCount > 0
      ? t("restore.preview.undecided", { count: undecidedCount })
      : t("restore.preview.submit");

  return (
    <FormContent
      footer={<Button label={submitLabel} disabled={undecidedCount > 0} onPress={onSubmit} />}
    >
      <RestoreError error={error} />
      {notice}
      <SourceCard manifest={backup.manifest}>
        {individualMatches.map((match) => (
          <IndividualMatchRow key={match.incoming.id} match={match} />
        ))}
        {individualMatches.some(({ candidates }) => candidates.length > 0) && (
          <Button
            isCompact
            variant="tonal"
            label={t("restore.preview.changeMatch")}
            onPress={onChangeMatches}
          />
        )}
      </SourceCard>
      <OutcomesCard summary={preview} />
      {conflicts.length > 0 && (
        <ConflictsCard
          summary={preview}
          sides={decisions.conflictSides}
          onChange={(conflictSides) => onChange({ ...decisions, conflictSides })}
        />
      )}
      {splitNoteCount > 0 && (
        <Notice
          icon="file-text"
          message={t("restore.preview.splitNotes", { count: splitNoteCount })}
        />
      )}
      {deletedRecords.length > 0 && (
        <DeletedRecordsCard
          summary={preview}
          restoredIds={decisions.restoredIds}
          onChange={(restoredIds) => onChange({ ...decisions, restoredIds })}
        />
      )}
      {missingMedia.length > 0 && <MissingMediaCard missingMedia={missingMedia} />}
      {!backup.manifest.hasMedia && (
        <Notice icon="image" message={t("restore.preview.withoutMedia")} />
      )}
    </FormContent>
  );
}
