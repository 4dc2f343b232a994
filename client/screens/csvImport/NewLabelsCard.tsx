import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { ExpandableList } from "@/components/ExpandableList";
import type { NewLabel } from "@/lib/csv/import/planImport";

interface NewLabelsCardProps {
  labels: NewLabel[];
  excludedKeys: string[];
  onChange: (excludedKeys: string[]) => void;
}

export function NewLabelsCard({
  labels,
  excludedKeys,
  onChange,
}: NewLabelsCardProps): ReactElement {
  const { t } = useTranslation();
  const kinds = [...new Set(labels.map(({ kind }) => kind))];

  function renderLabel({ key, label }: NewLabel): ReactElement {
    const isIncluded = !excludedKeys.includes(key);
    return (
      <Chip
        key={key}
        role="checkbox"
        icon={isIncluded ? "check" : "file-text"}
        label={label}
        isSelected={isIncluded}
        onPress={() =>
          onChange(
            isIncluded
              ? [...excludedKeys, key]
              : excludedKeys.filter((otherKey) => otherKey !== key),
          )
        }
      />
    );
  }

  return (
    <Card
      icon="tag"
      title={t("csvImport.preview.labelsTitle")}
      description={t("csvImport.preview.labelsDescription")}
    >
      {kinds.map((kind) => (
        <Fragment key={kind}>
          <AppText variant="label">{t(`categoryKinds.${kind}.plural`)}</AppText>
          <ChipGroup>
            <ExpandableList
              items={labels.filter((label) => label.kind === kind)}
              renderItem={renderLabel}
            />
          </ChipGroup>
        </Fragment>
      ))}
    </Card>
  );
}
