import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useFormatter, useToday } from "@/contexts/LocaleContext";
import { resolveDateRange } from "@/lib/dates/resolveDateRange";
import { pickDate } from "@/stores/dialogStore";
import type { DateRange, DateRangePreset, DateRangeSelection } from "@/types/dates";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Chip, ChipGroup } from "./Chip";
import { PickerField } from "./PickerField";
import { Sheet } from "./Sheet";

const PRESETS: DateRangePreset[] = ["7days", "30days", "8weeks", "6months", "year", "all"];
const BOUNDS = [
  { field: "startDate", labelKey: "dateRange.from" },
  { field: "endDate", labelKey: "dateRange.to" },
] as const;

interface DateRangeSheetProps {
  selection: DateRangeSelection;
  onChange: (selection: DateRangeSelection) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

export function DateRangeSheet({
  selection,
  onChange,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [customRange, setCustomRange] = useState(() =>
    resolveDateRange(selection === "all" ? "30days" : selection, today, null),
  );

  function applySelection(nextSelection: DateRangeSelection): void {
    onChange(nextSelection);
    onClose();
  }

  async function editBound(field: keyof DateRange, title: string): Promise<void> {
    const date = await pickDate({ title, value: customRange[field], maximumDate: today });
    if (date !== null) {
      const range = { ...customRange, [field]: date };
      setCustomRange(range.startDate <= range.endDate ? range : { startDate: date, endDate: date });
    }
  }

  return (
    <Sheet
      title={t("dateRange.title")}
      onClose={onClose}
      footer={<Button label={t("dateRange.apply")} onPress={() => applySelection(customRange)} />}
    >
      <ChipGroup>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatter.formatRangeSelection(preset)}
            isSelected={preset === selection}
            onPress={() => applySelection(preset)}
          />
        ))}
      </ChipGroup>
      <AppText variant="label" style={styles.customLabel}>
        {t("dateRange.custom")}
      </AppText>
      <View style={styles.bounds}>
        {BOUNDS.map(({ field, labelKey }) => (
          <PickerField
            key={field}
            icon="calendar"
            label={t(labelKey)}
            value={formatter.formatDate(customRange[field])}
            onPress={() => editBound(field, t(labelKey))}
            style={styles.bound}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  customLabel: { marginTop: SPACING.sm },
  bounds: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  bound: { flexGrow: 1, flexBasis: 165 },
});
