import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
import { CompressionProgress } from "@/components/media/CompressionProgress";
import { MessageView } from "@/components/MessageView";
import { QueryView } from "@/components/QueryView";
import { SPACING } from "@/constants/theme";
import { useCurrentIndividual } from "@/contexts/IndividualContext";
import { type AddMediaActions, useAddMedia } from "@/hooks/useAddMedia";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import type { TabScreenProps } from "@/types/routes";

import { type GallerySelection, toMediaFilter } from "./gallerySelection";
import { MediaFilterChip } from "./MediaFilterChip";
import { MediaGrid } from "./MediaGrid";

function EmptyGallery({ actions }: { actions: AddMediaActions }): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView
      icon="image"
      title={t("media.gallery.emptyTitle")}
      message={t("media.gallery.emptyMessage")}
    >
      <Button icon="camera" label={t("media.add.camera")} onPress={actions.openCamera} />
      <Button
        variant="tonal"
        icon="image"
        label={t("media.add.library")}
        onPress={actions.openLibrary}
      />
    </MessageView>
  );
}

function AddButtons({ actions }: { actions: AddMediaActions }): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup>
      <Button
        variant="tonal"
        isCompact
        icon="camera"
        label={t("media.gallery.camera")}
        onPress={actions.openCamera}
        style={styles.addButton}
      />
      <Button
        variant="tonal"
        isCompact
        icon="image"
        label={t("media.gallery.import")}
        onPress={actions.openLibrary}
        style={styles.addButton}
      />
    </ChipGroup>
  );
}

export function MediaScreen({ navigation }: TabScreenProps<"Media">): ReactElement {
  const { t } = useTranslation();
  const individualId = useCurrentIndividual().id;
  const actions = useAddMedia(() => ({ individualId, incidentId: null, draftId: null }));
  const [selection, setSelection] = useState<GallerySelection>("all");
  const filter = toMediaFilter(selection, individualId);
  const mediaQuery = usePagedQuery(["media", filter], ({ media }, page) =>
    media.listMedia(filter, page),
  );

  if (selection === "all" && mediaQuery.data?.length === 0) {
    return <EmptyGallery actions={actions} />;
  }
  return (
    <>
      <View style={styles.header}>
        <View style={styles.toolbar}>
          <MediaFilterChip selection={selection} onSelect={setSelection} />
          <AddButtons actions={actions} />
        </View>
        <CompressionProgress />
      </View>
      <QueryView query={mediaQuery}>
        {(mediaItems) =>
          mediaItems.length === 0 ? (
            <MessageView
              icon="filter"
              title={t("media.gallery.noResultsTitle")}
              message={t("media.gallery.noResultsMessage")}
            >
              <Button label={t("media.gallery.showAll")} onPress={() => setSelection("all")} />
            </MessageView>
          ) : (
            <MediaGrid
              // Resets the scroll position.
              key={JSON.stringify(selection)}
              mediaItems={mediaItems}
              onOpen={(mediaId) => navigation.navigate("MediaViewer", { filter, mediaId })}
              onEndReached={mediaQuery.loadNextPage}
            />
          )
        }
      </QueryView>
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
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.sm,
  },
  addButton: { paddingHorizontal: SPACING.md },
});
