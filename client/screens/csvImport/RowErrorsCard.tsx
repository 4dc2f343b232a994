import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ExpandableList } from "@/components/ExpandableList";
import { Notice } from "@/components/Notice";
import type { RowError } from "@/lib/csv/import/types";
import { truncateText } from "@/lib/text";

const INITIAL_ERROR_COUNT = 3;
const MAX_VALUE_LENGTH = 60;

export function RowErrorsCard({ errors }: { errors: RowError[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      icon="alert-triangle"
      title={t("csvImport.preview.errorsTitle", { count: errors.length })}
      description={t("csvImport.preview.errorsDescription")}
    >
      <ExpandableList
        items={errors}
        initialCount={INITIAL_ERROR_COUNT}
        renderItem={({ lineNumber, reason, value }) => (
          <Notice
            key={lineNumber}
            icon="x-circle"
            title={t("csvImport.preview.line", { lineNumber })}
            message={t(`csvImport.rowErrors.${reason}`, {
              value: truncateText(value, MAX_VALUE_LENGTH),
            })}
          />
        )}
      />
    </Card>
  );
}
