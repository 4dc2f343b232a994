import { useTranslation } from "react-i18next";

import type { Individual, Severity } from "@/types/entities";

/** The individual's own severity descriptions, with the default for each blank or absent level. */
export function useSeverityDescriptions(
  individual: Pick<Individual, "severityDescriptions"> | undefined,
): Record<Severity, string> {
  const { t } = useTranslation();
  const getDescription = (severity: Severity): string =>
    individual?.severityDescriptions[severity] || t(`severity.descriptions.level${severity}`);
  return {
    1: getDescription(1),
    2: getDescription(2),
    3: getDescription(3),
    4: getDescription(4),
    5: getDescription(5),
  };
}
