import type { ReactElement } from "react";

import { useTheme } from "@/contexts/ThemeContext";
import type { Severity } from "@/types/entities";

import { CharacterBadge } from "./CharacterBadge";

interface SeverityBadgeProps {
  severity: Severity;
  size?: number;
}

/** The enclosing control names the severity for screen readers. */
export function SeverityBadge({ severity, size = 40 }: SeverityBadgeProps): ReactElement {
  const { severityColors } = useTheme();
  return (
    <CharacterBadge
      testID="severity-badge"
      character={String(severity)}
      size={size}
      colors={severityColors[severity]}
    />
  );
}
