import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip, ChipGroup } from "@/components/Chip";
import { ExpandableList } from "@/components/ExpandableList";
import { FormContent } from "@/components/FormContent";
import { Sheet } from "@/components/Sheet";
import { CATEGORY_KINDS } from "@/constants/categoryKinds";
import { assignField } from "@/lib/csv/import/detectFields";
import type { ColumnField } from "@/lib/csv/import/types";

import { ContinueButton } from "./ContinueButton";
import { MappingRow } from "./MappingRow";
import { StepHeader } from "./StepHeader";
import type { StepProps } from "./useImportFlow";

const FIELDS: ColumnField[] = [
  "individual",
  "date",
  "time",
  "endTime",
  "duration",
  "severity",
  ...CATEGORY_KINDS,
  "gluten",
  "casein",
  "medications",
  "note",
  "ignored",
];

export function ColumnsStep({ step, flow }: StepProps<"columns">): ReactElement {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { headers, fields, records } = step.table;

  const getTitle = (columnIndex: number): string =>
    headers[columnIndex] || t("csvImport.columns.untitled", { columnNumber: columnIndex + 1 });
  const getExample = (columnIndex: number): string =>
    records.find(({ cells }) => cells[columnIndex])?.cells[columnIndex] ??
    t("csvImport.columns.noValues");

  function selectField(columnIndex: number, field: ColumnField): void {
    setEditedIndex(null);
    flow.setStep({
      ...step,
      table: { ...step.table, fields: assignField(fields, columnIndex, field) },
      // Earlier answers were about the previous columns.
      parseOptions: { region: step.parseOptions.region },
    });
  }

  return (
    <FormContent
      footer={
        <ContinueButton
          flow={flow}
          error={
            fields.includes("date") ? undefined : t("csvImport.fileErrors.noDateColumn.message")
          }
          onContinue={() => flow.advanceMutation.mutateIfIdle(step)}
        />
      }
    >
      <StepHeader
        stepName={step.name}
        title={t("csvImport.columns.title")}
        description={t("csvImport.columns.description")}
      />
      <ExpandableList
        items={fields}
        renderItem={(field, columnIndex) => (
          <MappingRow
            key={columnIndex}
            source={getTitle(columnIndex)}
            detail={getExample(columnIndex)}
            target={t(`csvImport.columns.fields.${field}`)}
            onPress={() => setEditedIndex(columnIndex)}
          />
        )}
      />
      {editedIndex !== null && (
        <Sheet
          title={getTitle(editedIndex)}
          description={t("csvImport.columns.sheetDescription")}
          onClose={() => setEditedIndex(null)}
        >
          <ChipGroup>
            {FIELDS.map((field) => (
              <Chip
                key={field}
                role="radio"
                label={t(`csvImport.columns.fields.${field}`)}
                isSelected={field === fields[editedIndex]}
                onPress={() => selectField(editedIndex, field)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </FormContent>
  );
}
