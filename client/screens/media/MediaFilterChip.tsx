import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/Chip";
import { useFormatter } from "@/contexts/LocaleContext";

import { MediaFilterSheet } from "./MediaFilterSheet";
import type { GalleryFilter } from "./useGalleryFilter";

export function MediaFilterChip({ filter }: { filter: GalleryFilter }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selection, setSelection, incident } = filter;
  const label = incident
    ? formatter.formatRelativeDate(incident.localDate)
    : t(`media.filter.${typeof selection === "string" ? selection : "incident"}`);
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
            setSelection(nextSelection);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
