import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { SPACING } from "@/constants/theme";
import { describeBreakdown } from "@/lib/statistics/describeFigures";
import type { StatisticsFilter } from "@/types/statistics";

import { CategoryCountList } from "./CategoryCountList";
import { PrecipitatorPicker } from "./PrecipitatorPicker";
import { QueryCard } from "./QueryCard";
import { useDurationBreakdown, useSeverityBreakdown } from "./useBreakdowns";

const FOLLOW_UP_KINDS = ["response", "mitigator"] as const;

interface FollowUpListProps {
  filter: StatisticsFilter;
  kind: (typeof FOLLOW_UP_KINDS)[number];
}

function FollowUpList({ filter, kind }: FollowUpListProps): ReactElement {
  const { t } = useTranslation();
  const breakdownQuery = useDurationBreakdown(filter, kind);
  return (
    <>
      <AppText role="heading" variant="subheading" color="primary" style={styles.heading}>
        {t(`stats.categories.${kind}.title`)}
      </AppText>
      <QueryView query={breakdownQuery} isInline>
        {(breakdown) =>
          breakdown.rows.length > 0 ? (
            <CategoryCountList filter={filter} breakdown={breakdown} collapsedRowCount={3} />
          ) : (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {describeBreakdown(t, breakdown)}
            </AppText>
          )
        }
      </QueryView>
    </>
  );
}

/** The responses and mitigators of the incidents that followed one precipitator. */
export function FollowUpCard({ filter }: { filter: StatisticsFilter }): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const precipitatorsQuery = useSeverityBreakdown(filter, "precipitator");
  const rows = precipitatorsQuery.data?.rows ?? [];
  const selectedRow = rows.find(({ category }) => category.id === selectedId) ?? rows[0];
  return (
    <QueryCard
      icon="corner-down-right"
      title={t("stats.followUp.title")}
      query={precipitatorsQuery}
      describeData={(breakdown) =>
        selectedRow
          ? t("stats.followUp.summary", { count: selectedRow.incidentCount })
          : describeBreakdown(t, breakdown)
      }
    >
      {() =>
        selectedRow && (
          <>
            <PrecipitatorPicker
              rows={rows}
              selected={selectedRow.category}
              onSelect={setSelectedId}
            />
            {FOLLOW_UP_KINDS.map((kind) => (
              <FollowUpList
                key={kind}
                kind={kind}
                filter={{
                  ...filter,
                  requiredCategoryIds: { precipitator: selectedRow.category.id },
                }}
              />
            ))}
            <Notice message={t("stats.durationCaveat")} />
          </>
        )
      }
    </QueryCard>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs },
});
