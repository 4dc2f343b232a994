import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import type { CategoryKind } from "@/types/entities";
import type { StatisticsFilter } from "@/types/statistics";

import { BreakdownCard } from "./BreakdownCard";
import { CategoryCountList } from "./CategoryCountList";
import { useDurationBreakdown } from "./useBreakdowns";

interface CategoryCountCardProps {
  filter: StatisticsFilter;
  kind: CategoryKind;
}

export function CategoryCountCard({ filter, kind }: CategoryCountCardProps): ReactElement {
  const { t } = useTranslation();
  const breakdownQuery = useDurationBreakdown(filter, kind);
  return (
    <BreakdownCard kind={kind} query={breakdownQuery}>
      {(breakdown) => (
        <>
          <CategoryCountList filter={filter} breakdown={breakdown} />
          {kind === "response" && <Notice message={t("stats.durationCaveat")} />}
        </>
      )}
    </BreakdownCard>
  );
}
