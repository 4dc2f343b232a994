import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/Notice";
import { describeBreakdown } from "@/lib/statistics/describeFigures";
import type { CategoryKind } from "@/types/entities";
import type { IconName } from "@/types/icons";
import type { StatisticsFilter } from "@/types/statistics";

import { CategoryCountList } from "./CategoryCountList";
import { QueryCard } from "./QueryCard";
import { useDurationBreakdown } from "./useBreakdowns";

interface CategoryCountCardProps {
  filter: StatisticsFilter;
  kind: CategoryKind;
  icon: IconName;
}

export function CategoryCountCard({ filter, kind, icon }: CategoryCountCardProps): ReactElement {
  const { t } = useTranslation();
  const breakdownQuery = useDurationBreakdown(filter, kind);
  return (
    <QueryCard
      icon={icon}
      title={t(`stats.categories.${kind}.title`)}
      query={breakdownQuery}
      describeData={(breakdown) => describeBreakdown(t, breakdown)}
    >
      {(breakdown) =>
        breakdown.rows.length > 0 && (
          <>
            <CategoryCountList filter={filter} breakdown={breakdown} />
            {kind === "response" && <Notice message={t("stats.durationCaveat")} />}
          </>
        )
      }
    </QueryCard>
  );
}
