import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SEVERITIES } from "@/constants/severities";
import { useFormatter } from "@/contexts/LocaleContext";
import { useSeverityDescriptions } from "@/hooks/useSeverityDescriptions";
import { closeQuickLog } from "@/stores/quickLogStore";
import type { Individual, Severity } from "@/types/entities";

import { ListRow } from "../ListRow";
import { SeverityBadge } from "../SeverityBadge";
import { Sheet } from "../Sheet";

interface SeveritySheetProps {
  individual: Individual;
  description: string;
  onSelect: (severity: Severity) => void;
  footer?: ReactNode;
}

export function SeveritySheet({
  individual,
  onSelect,
  ...sheetProps
}: SeveritySheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const descriptions = useSeverityDescriptions(individual);
  return (
    <Sheet
      title={t("quickLog.severityTitle", { name: individual.name })}
      onClose={closeQuickLog}
      {...sheetProps}
    >
      {SEVERITIES.map((severity) => (
        <ListRow
          key={severity}
          aria-label={`${formatter.formatSeverity(severity)}. ${descriptions[severity]}`}
          leading={<SeverityBadge severity={severity} />}
          title={t(`severity.names.level${severity}`)}
          subtitle={descriptions[severity]}
          onPress={() => onSelect(severity)}
        />
      ))}
    </Sheet>
  );
}
