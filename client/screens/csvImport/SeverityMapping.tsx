import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Sheet } from "@/components/Sheet";
import { SEVERITIES } from "@/constants/severities";
import type { Severity } from "@/types/entities";

import { MappingRow } from "./MappingRow";

interface SeverityMappingProps {
  source: string;
  sheetTitle: string;
  rowCount: number;
  severity: Severity | undefined;
  isRequired: boolean;
  onChange: (severity: Severity | undefined) => void;
}

export function SeverityMapping({
  source,
  sheetTitle,
  rowCount,
  severity,
  isRequired,
  onChange,
}: SeverityMappingProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emptyTarget = isRequired ? undefined : t("csvImport.columns.fields.ignored");

  function selectSeverity(level: Severity | undefined): void {
    onChange(level);
    setIsSheetOpen(false);
  }

  return (
    <>
      <MappingRow
        source={source}
        detail={t("csvImport.rowCount", { count: rowCount })}
        target={severity ? t(`severity.names.level${severity}`) : emptyTarget}
        targetImage={severity && <SeverityBadge severity={severity} size={24} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={sheetTitle} onClose={() => setIsSheetOpen(false)}>
          {SEVERITIES.map((level) => (
            <ListRow
              key={level}
              leading={<SeverityBadge severity={level} />}
              title={t(`severity.names.level${level}`)}
              subtitle={t(`severity.descriptions.level${level}`)}
              isSelected={level === severity}
              onPress={() => selectSeverity(level)}
            />
          ))}
          {!isRequired && (
            <ListRow
              icon="slash"
              title={t("csvImport.questions.leaveOut")}
              isSelected={severity === undefined}
              onPress={() => selectSeverity(undefined)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
