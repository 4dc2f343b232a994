import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { ExpandableList } from "@/components/ExpandableList";
import type { ConflictSide, MergeDecisions, MergeSummary } from "@/types/merge";

import { ConflictChoice } from "./ConflictChoice";

interface ConflictsCardProps {
  summary: MergeSummary;
  sides: MergeDecisions["conflictSides"];
  onChange: (sides: MergeDecisions["conflictSides"]) => void;
}

export function ConflictsCard({
  summary: { conflicts, labels },
  sides,
  onChange,
}: ConflictsCardProps): ReactElement {
  const { t } = useTranslation();
  const selectForAll = (side: ConflictSide): void =>
    onChange(Object.fromEntries(conflicts.map(({ key }) => [key, side])));
  return (
    <Card
      icon="columns"
      title={t("restore.conflicts.title")}
      description={t("restore.conflicts.message")}
    >
      {conflicts.length > 1 && (
        <ChipGroup>
          <Chip label={t("restore.conflicts.keepAllLocal")} onPress={() => selectForAll("local")} />
          <Chip
            label={t("restore.conflicts.keepAllIncoming")}
            onPress={() => selectForAll("incoming")}
          />
        </ChipGroup>
      )}
      <ExpandableList
        items={conflicts}
        pageSize={10}
        renderItem={(conflict) => (
          <ConflictChoice
            key={conflict.key}
            conflict={conflict}
            labels={labels}
            selectedSide={sides[conflict.key]}
            onSelect={(side) => onChange({ ...sides, [conflict.key]: side })}
          />
        )}
      />
    </Card>
  );
}
