import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Button } from "../Button";

interface CollapsibleListProps {
  collapsedRowCount?: number;
  gap?: number;
  children: ReactElement[];
}

export function CollapsibleList({
  collapsedRowCount = 5,
  gap = SPACING.md,
  children,
}: CollapsibleListProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as a row, so hiding a single row would save nothing.
  const isCollapsible = children.length > collapsedRowCount + 1;
  return (
    <View style={{ gap }}>
      {isCollapsible && !isExpanded ? children.slice(0, collapsedRowCount) : children}
      {isCollapsible && (
        <Button
          variant="text"
          isCompact
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={isExpanded ? t("stats.showFewer") : t("stats.showAll", { count: children.length })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={{ marginVertical: -gap / 2 }}
        />
      )}
    </View>
  );
}
