import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CATEGORY_KIND_ICONS } from "@/constants/categoryKinds";
import { describeBreakdown } from "@/lib/statistics/describeFigures";
import type { CategoryKind } from "@/types/entities";
import type { CategoryBreakdown } from "@/types/statistics";

import { QueryCard } from "./QueryCard";

interface BreakdownCardProps<Breakdown> {
  kind: CategoryKind;
  query: UseQueryResult<Breakdown>;
  /** Not called for a breakdown without rows. */
  children: (breakdown: Breakdown) => ReactNode;
}

export function BreakdownCard<Breakdown extends CategoryBreakdown>({
  kind,
  query,
  children,
}: BreakdownCardProps<Breakdown>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryCard
      icon={CATEGORY_KIND_ICONS[kind]}
      title={t(`stats.categories.${kind}.title`)}
      query={query}
      describeData={(breakdown) => describeBreakdown(t, breakdown)}
    >
      {(breakdown) => breakdown.rows.length > 0 && children(breakdown)}
    </QueryCard>
  );
}
