import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { QueryView } from "@/components/QueryView";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Sheet } from "@/components/Sheet";
import { SPACING } from "@/constants/theme";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useFormatter } from "@/contexts/LocaleContext";
import { useCategoryLabels } from "@/hooks/useCategories";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import type { IncidentListItem } from "@/types/incidentQuery";

import type { GallerySelection } from "./useGalleryFilter";

const PAGE_SIZE = 20;

interface MediaFilterSheetProps {
  selection: GallerySelection;
  onSelect: (selection: GallerySelection) => void;
  onClose: () => void;
}

export function MediaFilterSheet({
  selection,
  onSelect,
  onClose,
}: MediaFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const categoryLabels = useCategoryLabels();
  const individualId = useCurrentIndividual().id;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  // The extra row shows whether older incidents exist.
  const incidentsQuery = useRepositoryQuery(
    ["incidentsWithMedia", individualId, visibleCount],
    ({ media }) =>
      media.listIncidentsWithMedia(individualId, { offset: 0, limit: visibleCount + 1 }),
    { shouldKeepPreviousData: true },
  );

  function describeIncident({ photoCount, videoCount, behaviourIds }: IncidentListItem): string {
    return [
      photoCount > 0 && t("common.photoCount", { count: photoCount }),
      videoCount > 0 && t("common.videoCount", { count: videoCount }),
      behaviourIds.map((id) => categoryLabels.get(id)).join(", "),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Sheet title={t("media.filter.title")} onClose={onClose}>
      {(["all", "general"] as const).map((scope) => (
        <ListRow
          key={scope}
          icon={scope === "all" ? "grid" : "user"}
          title={t(`media.filter.${scope}`)}
          subtitle={t(`media.filter.${scope}Description`)}
          isSelected={selection === scope}
          onPress={() => onSelect(scope)}
        />
      ))}
      <QueryView query={incidentsQuery} isInline>
        {(incidents) => (
          <>
            {incidents.length > 0 && (
              <AppText role="heading" variant="label" style={{ marginTop: SPACING.sm }}>
                {t("media.filter.incident")}
              </AppText>
            )}
            {incidents.slice(0, visibleCount).map((incident) => (
              <ListRow
                key={incident.id}
                leading={<SeverityBadge severity={incident.severity} />}
                title={formatter.formatStart(incident)}
                subtitle={describeIncident(incident)}
                accessibilityHint={formatter.formatSeverity(incident.severity)}
                isSelected={typeof selection !== "string" && selection.incidentId === incident.id}
                onPress={() => onSelect({ incidentId: incident.id })}
              />
            ))}
            {incidents.length > visibleCount && (
              <Button
                variant="text"
                label={t("media.filter.showOlder")}
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
