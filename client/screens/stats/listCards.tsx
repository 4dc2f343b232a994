import type { TFunction } from "i18next";
import type { ReactElement } from "react";

import type { DateRangeSelection } from "@/types/dates";
import type { Overview } from "@/types/statistics";

import { CategoryCountCard } from "./CategoryCountCard";
import { CategorySeverityCard } from "./CategorySeverityCard";
import { FactorsCard } from "./FactorsCard";
import { FollowUpCard } from "./FollowUpCard";
import { HeadlineFigures } from "./HeadlineFigures";
import { HeatMapCard } from "./HeatMapCard";
import { IntakeCard } from "./IntakeCard";
import { InterventionsSummary } from "./InterventionsSummary";
import { SectionStart } from "./SectionStart";
import { SequencesCard } from "./SequencesCard";
import { SeverityCard } from "./SeverityCard";
import { TrendCard } from "./TrendCard";

/** In display order. A card runs its query when it mounts. */
export function listCards(
  t: TFunction,
  overview: Overview,
  rangeSelection: DateRangeSelection,
): ReactElement[] {
  const { filter } = overview;
  return [
    <HeadlineFigures key="headline" overview={overview} />,
    <TrendCard key="trend" overview={overview} />,
    <CategorySeverityCard key="precipitators" filter={filter} kind="precipitator" icon="zap" />,
    <CategorySeverityCard key="locations" filter={filter} kind="location" icon="map-pin" />,
    <SeverityCard key="severity" filter={filter} />,
    <SectionStart key="responses" title={t("stats.sections.responses")}>
      <CategoryCountCard filter={filter} kind="response" icon="message-circle" />
    </SectionStart>,
    <CategoryCountCard key="mitigators" filter={filter} kind="mitigator" icon="heart" />,
    <CategoryCountCard key="resolutions" filter={filter} kind="resolution" icon="check-circle" />,
    <SectionStart key="intake" title={t("stats.sections.factors")}>
      <IntakeCard overview={overview} />
    </SectionStart>,
    <FactorsCard key="factors" individualId={filter.individualId} />,
    <SectionStart key="heatMap" title={t("stats.sections.patterns")}>
      <HeatMapCard filter={filter} />
    </SectionStart>,
    <CategorySeverityCard key="behaviours" filter={filter} kind="behaviour" icon="eye" />,
    <SequencesCard key="sequences" overview={overview} />,
    <FollowUpCard key="followUp" filter={filter} />,
    <SectionStart key="interventions" title={t("stats.sections.interventions")}>
      <InterventionsSummary individualId={filter.individualId} rangeSelection={rangeSelection} />
    </SectionStart>,
  ];
}
