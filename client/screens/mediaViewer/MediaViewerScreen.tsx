import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { DarkThemeScope } from "@/components/media/DarkThemeScope";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useRepositoryQuery } from "@/hooks/useRepositoryQuery";
import { useToastOffset } from "@/hooks/useToastOffset";
import type { StackScreenProps } from "@/types/routes";

import { MediaPager } from "./MediaPager";
import { ViewerFooter } from "./ViewerFooter";

/** The pager buttons, the incident link and the action bar. */
const CONTROLS_HEIGHT = 180;

export function MediaViewerScreen({
  navigation,
  route,
}: StackScreenProps<"MediaViewer">): ReactElement {
  const { t } = useTranslation();
  const { filter, mediaId } = route.params;
  // A list cached by an earlier visit could lack mediaId, so the key is unique to this visit.
  const idsQuery = useRepositoryQuery(["mediaIds", filter, route.key], ({ media }) =>
    media.listMediaIds(filter),
  );
  const mediaIds = idsQuery.data ?? [];
  const [selection, setSelection] = useState<{ id?: string; index: number }>({
    id: mediaId,
    index: 0,
  });

  // When the selected item is deleted, the item that takes its index is shown.
  const selectedIndex = mediaIds.findIndex((id) => id === selection.id);
  const index = selectedIndex >= 0 ? selectedIndex : Math.min(selection.index, mediaIds.length - 1);
  const currentId = mediaIds[index];
  if (currentId !== undefined && (currentId !== selection.id || index !== selection.index)) {
    setSelection({ id: currentId, index });
  }

  const isEmpty = idsQuery.data?.length === 0;
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  const title =
    currentId === undefined
      ? t("individual.tabs.Media")
      : t("media.viewer.position", { position: index + 1, totalCount: mediaIds.length });
  useAnnouncement(currentId && title);
  useToastOffset(CONTROLS_HEIGHT);

  return (
    <DarkThemeScope>
      <Screen title={title} isEditor>
        <QueryView query={idsQuery}>
          {() =>
            currentId !== undefined && (
              <>
                <MediaPager
                  // The gallery keeps its own index, which a changed list invalidates.
                  key={mediaIds.length}
                  mediaIds={mediaIds}
                  currentId={currentId}
                  onSelect={(nextIndex) =>
                    setSelection({ id: mediaIds[nextIndex], index: nextIndex })
                  }
                />
                <ViewerFooter mediaId={currentId} hasIncidentLink={!("draftId" in filter)} />
              </>
            )
          }
        </QueryView>
      </Screen>
    </DarkThemeScope>
  );
}
