import type { TFunction } from "i18next";
import type { ReactElement } from "react";

import type { Overview } from "@/types/statistics";

import { CategoryCountCard } from "./CategoryCountCard";
import { CategorySeverityCard } from "./CategorySeverityCard";
import { FactorsCard } from "./FactorsCard";
import { FollowUpCard } from "./FollowUpCard";
import { HeatMapCard } from "./HeatMapCard";
import { IntakeCard } from "./IntakeCard";
import { InterventionsSummary } from "./InterventionsSummary";
import { SectionStart } from "./SectionStart";
import { SequencesCard } from "./SequencesCard";
import { SeverityCard } from "./SeverityCard";

export const SECTIONS = ["overview", "responses", "factors", "patterns", "interventions"] as const;

export type StatsSection = (typeof SECTIONS)[number];

/** The cards below the trend, from `firstSection` on. A card runs its query when it mounts. */
export function listCards(
  t: TFunction,
  overview: Overview,
  firstSection: StatsSection,
): ReactElement[] {
  const { filter } = overview;
  const cardsBySection = {
    overview: [
      <CategorySeverityCard key="precipitators" filter={filter} kind="precipitator" />,
      <CategorySeverityCard key="locations" filter={filter} kind="location" />,
      <SeverityCard key="severity" filter={filter} />,
    ],
    responses: [
      <SectionStart key="responses" title={t("stats.sections.responses")}>
        <CategoryCountCard filter={filter} kind="response" />
      </SectionStart>,
      <CategoryCountCard key="mitigators" filter={filter} kind="mitigator" />,
      <CategoryCountCard key="resolutions" filter={filter} kind="resolution" />,
    ],
    factors: [
      <SectionStart key="intake" title={t("stats.sections.factors")}>
        <IntakeCard overview={overview} />
      </SectionStart>,
      <FactorsCard key="factors" individualId={filter.individualId} />,
    ],
    patterns: [
      <SectionStart key="heatMap" title={t("stats.sections.patterns")}>
        <HeatMapCard filter={filter} />
      </SectionStart>,
      <CategorySeverityCard key="behaviours" filter={filter} kind="behaviour" />,
      <SequencesCard key="sequences" overview={overview} />,
      <FollowUpCard key="followUp" filter={filter} />,
    ],
    interventions: [
      <SectionStart key="interventions" title={t("stats.sections.interventions")}>
        <InterventionsSummary
          individualId={filter.individualId}
          rangeSelection={filter.dateRange}
        />
      </SectionStart>,
    ],
  };
  return SECTIONS.slice(SECTIONS.indexOf(firstSection)).flatMap(
    (section) => cardsBySection[section],
  );
}
