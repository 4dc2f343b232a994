import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { ExpandableList } from "@/components/ExpandableList";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { IndividualPickerSheet } from "@/components/IndividualPickerSheet";
import { ListRow } from "@/components/ListRow";
import type { ColumnValue } from "@/lib/csv/import/columnValues";
import type { NameTarget, NameTargets } from "@/lib/csv/import/nameTargets";
import type { Individual } from "@/types/entities";

import { MappingRow } from "./MappingRow";

interface NameMappingsProps {
  names: ColumnValue[];
  nameTargets: NameTargets;
  individuals: Individual[];
  onAssign: (nameKeys: string[], target: NameTarget) => void;
}

export function NameMappings({
  names,
  nameTargets,
  individuals,
  onAssign,
}: NameMappingsProps): ReactElement {
  const { t } = useTranslation();
  const [editedName, setEditedName] = useState<ColumnValue | null>(null);
  const unassignedKeys = names
    .map(({ key }) => key)
    .filter((key) => key !== "" && !nameTargets.has(key));

  function selectTarget(nameKey: string, target: NameTarget): void {
    onAssign([nameKey], target);
    setEditedName(null);
  }

  function renderName(name: ColumnValue): ReactElement {
    const target = nameTargets.get(name.key);
    const individual = individuals.find(
      ({ id }) => target?.type === "existing" && target.individualId === id,
    );
    return (
      <MappingRow
        key={name.key}
        source={name.text || t("csvImport.individuals.unnamed")}
        detail={t("csvImport.rowCount", { count: name.rowCount })}
        target={
          target && target.type !== "existing"
            ? t(`csvImport.individuals.${target.type}`)
            : individual?.name
        }
        targetImage={individual && <IndividualAvatar individual={individual} size={24} />}
        onPress={() => setEditedName(name)}
      />
    );
  }

  return (
    <>
      <ExpandableList items={names} renderItem={renderName} />
      {unassignedKeys.length > 1 && (
        <ChipGroup>
          <Button
            isCompact
            variant="tonal"
            icon="user-plus"
            label={t("csvImport.individuals.addRemaining")}
            onPress={() => onAssign(unassignedKeys, { type: "new" })}
          />
          <Button
            isCompact
            variant="tonal"
            icon="slash"
            label={t("csvImport.individuals.skipRemaining")}
            onPress={() => onAssign(unassignedKeys, { type: "skipped" })}
          />
        </ChipGroup>
      )}
      {editedName && (
        <IndividualPickerSheet
          title={editedName.text || t("csvImport.individuals.unnamed")}
          description={t("csvImport.individuals.title")}
          individuals={individuals}
          onSelect={({ id }) =>
            selectTarget(editedName.key, { type: "existing", individualId: id })
          }
          onClose={() => setEditedName(null)}
        >
          {editedName.key !== "" && (
            <ListRow
              icon="user-plus"
              title={t("csvImport.individuals.new")}
              onPress={() => selectTarget(editedName.key, { type: "new" })}
            />
          )}
          <ListRow
            icon="slash"
            title={t("csvImport.individuals.skipped")}
            onPress={() => selectTarget(editedName.key, { type: "skipped" })}
          />
        </IndividualPickerSheet>
      )}
    </>
  );
}
