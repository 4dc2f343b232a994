import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FilterSheet } from "@/components/FilterSheet";
import { ListRow } from "@/components/ListRow";
import { SeverityBadge } from "@/components/SeverityBadge";
import { SEVERITIES } from "@/constants/severities";
import { useFormatter } from "@/contexts/LocaleContext";
import { toggleValue } from "@/lib/toggleValue";
import type { Severity } from "@/types/entities";

interface SeverityFilterSheetProps {
  severities: Severity[];
  matchCount: number | undefined;
  /** Receives the severities in ascending order. */
  onChange: (severities: Severity[]) => void;
  onClose: () => void;
}

export function SeverityFilterSheet({
  severities,
  matchCount,
  onChange,
  onClose,
}: SeverityFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <FilterSheet
      title={t("table.filters.severityTitle")}
      matchCount={matchCount}
      onClear={() => onChange([])}
      onClose={onClose}
    >
      {SEVERITIES.map((severity) => (
        <ListRow
          key={severity}
          role="checkbox"
          aria-label={formatter.formatSeverity(severity)}
          title={t(`severity.names.level${severity}`)}
          leading={<SeverityBadge severity={severity} size={32} />}
          isSelected={severities.includes(severity)}
          onPress={() => onChange(toggleValue(severities, severity).sort())}
        />
      ))}
    </FilterSheet>
  );
}
