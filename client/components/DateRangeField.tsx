import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "@/contexts/LocaleContext";
import type { DateRangeSelection } from "@/types/dates";

import { DateRangeSheet } from "./DateRangeSheet";
import { PickerField } from "./PickerField";

interface DateRangeFieldProps {
  selection: DateRangeSelection;
  onChange: (selection: DateRangeSelection) => void;
}

export function DateRangeField({ selection, onChange }: DateRangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerField
        icon="calendar"
        label={t("dateRange.title")}
        value={formatter.formatRangeSelection(selection)}
        onPress={() => setIsSheetOpen(true)}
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
