import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { CompressionProgress } from "@/components/media/CompressionProgress";
import { MessageView } from "@/components/MessageView";
import { PermissionNotice } from "@/components/PermissionNotice";
import { QueryView } from "@/components/QueryView";
import { SPACING } from "@/constants/theme";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import type { Media } from "@/types/entities";
import type { TabScreenProps } from "@/types/routes";

import { EmptyGallery } from "./EmptyGallery";
import { GalleryToolbar } from "./GalleryToolbar";
import { MediaGrid } from "./MediaGrid";
import { useGalleryActions } from "./useGalleryActions";
import { useGalleryFilter } from "./useGalleryFilter";

export function MediaScreen({ navigation }: TabScreenProps<"Media">): ReactElement {
  const { t } = useTranslation();
  const filter = useGalleryFilter(useCurrentIndividual().id);
  const { mediaFilter } = filter;
  const actions = useGalleryActions(filter.owner);
  const mediaQuery = usePagedQuery(["media", mediaFilter], ({ media }, page) =>
    media.listMedia(mediaFilter, page),
  );
  const isEmpty = filter.selection === "all" && mediaQuery.data?.length === 0;
  useAnnouncement(actions.isLibraryDenied ? t("permissions.photos.title") : undefined);

  // Inside renderContent, this would be a new function that re-renders every thumbnail.
  function openMedia(mediaId: string): void {
    navigation.navigate("MediaViewer", { filter: mediaFilter, mediaId });
  }

  function renderContent(mediaItems: Media[]): ReactElement {
    if (isEmpty) {
      return <EmptyGallery actions={actions} />;
    }
    if (mediaItems.length === 0) {
      return (
        <MessageView
          icon="filter"
          title={t("media.gallery.noResultsTitle")}
          message={t("media.gallery.noResultsMessage")}
        >
          <Button
            variant="tonal"
            label={t("media.gallery.showAll")}
            onPress={() => filter.setSelection("all")}
          />
        </MessageView>
      );
    }
    return (
      <MediaGrid
        // Resets the scroll position.
        key={JSON.stringify(mediaFilter)}
        mediaItems={mediaItems}
        onOpen={openMedia}
        onEndReached={mediaQuery.loadNextPage}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        {!isEmpty && <GalleryToolbar filter={filter} actions={actions} />}
        {actions.isLibraryDenied && <PermissionNotice kind="photos" />}
        <CompressionProgress />
      </View>
      <QueryView query={mediaQuery}>{renderContent}</QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
