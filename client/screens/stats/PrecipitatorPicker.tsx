import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CategoryIcon } from "@/components/CategoryIcon";
import { Chip } from "@/components/Chip";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import type { CategoryCount, CategoryReference } from "@/types/statistics";

interface PrecipitatorPickerProps {
  rows: CategoryCount[];
  selected: CategoryReference;
  onSelect: (categoryId: string) => void;
}

export function PrecipitatorPicker({
  rows,
  selected,
  onSelect,
}: PrecipitatorPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("categoryKinds.precipitator.singular");

  function selectCategory(categoryId: string): void {
    onSelect(categoryId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        isSelected
        label={selected.label}
        aria-label={`${title}, ${selected.label}`}
        leading={<CategoryIcon name={selected.icon} size={20} />}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          {rows.map(({ category, incidentCount }) => (
            <ListRow
              key={category.id}
              title={category.label}
              subtitle={t("common.incidentCount", { count: incidentCount })}
              leading={<CategoryIcon name={category.icon} />}
              isSelected={category.id === selected.id}
              onPress={() => selectCategory(category.id)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: "flex-start" },
});
