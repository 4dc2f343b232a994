import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DateRangeSheet } from "@/components/DateRangeSheet";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import type { DateRangeSelection } from "@/types/dates";

const PRESETS = ["4weeks", "8weeks", "6months", "all"] as const;

interface RangeControlProps {
  selection: DateRangeSelection;
  onChange: (selection: DateRangeSelection) => void;
}

export function RangeControl({ selection, onChange }: RangeControlProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SegmentedPicker
        label={t("dateRange.title")}
        segments={[
          ...PRESETS.map((preset) => ({ value: preset, label: t(`stats.ranges.${preset}`) })),
          { value: "custom", label: t("stats.ranges.custom"), icon: "calendar" },
        ]}
        value={PRESETS.find((preset) => preset === selection) ?? "custom"}
        onSelect={(value) => (value === "custom" ? setIsSheetOpen(true) : onChange(value))}
      />
      {isSheetOpen && (
        <DateRangeSheet
          selection={selection}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
