import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { useFormatter } from "@/contexts/LocaleContext";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";

import type { GallerySelection } from "./gallerySelection";
import { MediaFilterSheet } from "./MediaFilterSheet";

interface MediaFilterChipProps {
  selection: GallerySelection;
  onSelect: (selection: GallerySelection) => void;
}

function useSelectionLabel(selection: GallerySelection): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: incident } = useRepositoryQuery(
    ["galleryIncident", selection],
    async ({ incidents }) =>
      typeof selection === "string" ? null : incidents.getIncident(selection.incidentId),
  );
  if (typeof selection === "string") {
    return t(`media.filter.${selection}`);
  }
  return incident ? formatter.formatRelativeDate(incident.localDate) : t("media.filter.incident");
}

export function MediaFilterChip({ selection, onSelect }: MediaFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const label = useSelectionLabel(selection);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Chip
        icon="filter"
        label={label}
        aria-label={t("media.filter.button", { selection: label })}
        isSelected={selection !== "all"}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MediaFilterSheet
          selection={selection}
          onSelect={(nextSelection) => {
            setIsSheetOpen(false);
            onSelect(nextSelection);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
