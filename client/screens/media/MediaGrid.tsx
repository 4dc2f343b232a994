import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MediaThumbnail } from "@/components/media/MediaThumbnail";
import { PagedList } from "@/components/PagedList";
import { SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { buildGalleryRows, type GalleryRow } from "@/lib/media/buildGalleryRows";
import type { Media } from "@/types/entities";

const COLUMN_COUNT = 3;
const TILE_GAP = 6;

interface MediaGridProps {
  mediaItems: Media[];
  onOpen: (mediaId: string) => void;
  onEndReached: () => void;
}

interface GridRowProps extends Pick<MediaGridProps, "onOpen"> {
  row: GalleryRow;
  tileWidth: number;
}

interface GridTileProps extends Omit<GridRowProps, "row"> {
  media: Media;
}

/** Keeps the thumbnail's props stable when a further page rebuilds the rows. */
function GridTile({ media, tileWidth, onOpen }: GridTileProps): ReactElement {
  return (
    <MediaThumbnail media={media} style={{ width: tileWidth }} onPress={() => onOpen(media.id)} />
  );
}

function GridRow({ row, tileWidth, onOpen }: GridRowProps): ReactElement {
  const formatter = useFormatter();
  return (
    <View>
      {row.monthDate !== null && (
        <AppText role="heading" variant="subheading" style={styles.month}>
          {formatter.formatMonth(row.monthDate)}
        </AppText>
      )}
      <View style={styles.tiles}>
        {row.mediaItems.map((media, columnIndex) => (
          // An ID key would remount the tiles of a recycled row.
          <GridTile key={columnIndex} media={media} tileWidth={tileWidth} onOpen={onOpen} />
        ))}
      </View>
    </View>
  );
}

export function MediaGrid({ mediaItems, onOpen, onEndReached }: MediaGridProps): ReactElement {
  const { width } = useWindowDimensions();
  const tileWidth = (width - 2 * SPACING.lg - (COLUMN_COUNT - 1) * TILE_GAP) / COLUMN_COUNT;
  return (
    <PagedList
      data={buildGalleryRows(mediaItems, COLUMN_COUNT)}
      renderItem={({ item }) => <GridRow row={item} tileWidth={tileWidth} onOpen={onOpen} />}
      onEndReached={onEndReached}
      hasFloatingButton
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  month: { paddingVertical: SPACING.sm },
  tiles: { flexDirection: "row", gap: TILE_GAP, paddingBottom: TILE_GAP },
});
