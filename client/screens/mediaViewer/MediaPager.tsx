import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryRefType, type Size } from "react-native-zoom-toolkit";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { createStartFromInstant } from "@/lib/dates/incidentStart";
import { formatByteCount } from "@/lib/files/formatByteCount";
import { describeMedia } from "@/lib/media/describeMedia";

import { MediaPage } from "./MediaPage";
import { useViewerItem, type ViewerItem } from "./useViewerItem";
import { VideoOverlay } from "./VideoOverlay";

const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

interface MediaPagerProps {
  mediaIds: string[];
  currentId: string;
  onSelect: (index: number) => void;
}

/** Also describes the current page to screen readers, from which the gallery is hidden. */
function MediaCaption({ item: { media, isFileMissing } }: { item: ViewerItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const description = describeMedia(t, formatter, media);
  const capturedAt = formatter.formatStart(createStartFromInstant(media.capturedAt));
  return (
    <AppText
      role="img"
      aria-label={isFileMissing ? `${description}. ${t("media.viewer.missingTitle")}` : description}
      variant="bodySmall"
      color="onSurfaceVariant"
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
    >
      {`${capturedAt} · ${formatByteCount(media.sizeBytes)}`}
    </AppText>
  );
}

/** Pages through `mediaIds` by swipe or button. Only the mounted pages load their rows. */
export function MediaPager({ mediaIds, currentId, onSelect }: MediaPagerProps): ReactElement {
  const { t } = useTranslation();
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageSize, setPageSize] = useState<Size<number>>({ width: 0, height: 0 });
  const item = useViewerItem(currentId);
  const index = mediaIds.indexOf(currentId);

  function moveSelection(offset: number): void {
    const nextIndex = index + offset;
    if (nextIndex >= 0 && nextIndex < mediaIds.length) {
      galleryRef.current?.setIndex(nextIndex);
      onSelect(nextIndex);
    }
  }

  return (
    <>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        style={styles.fill}
      >
        <View aria-hidden collapsable={false} style={styles.fill}>
          <Gallery
            ref={galleryRef}
            data={mediaIds}
            keyExtractor={(id) => id}
            renderItem={(id) => <MediaPage mediaId={id} pageSize={pageSize} />}
            initialIndex={index}
            windowSize={MOUNTED_PAGE_COUNT}
            gap={SPACING.lg}
            maxScale={MAX_ZOOM_SCALE}
            tapOnEdgeToItem={false}
            zoomEnabled={item?.media.type === "photo" && !item.isFileMissing}
            onIndexChange={onSelect}
          />
        </View>
        {item?.media.type === "video" && !item.isFileMissing && (
          <VideoOverlay key={item.media.id} item={item} onSwipe={moveSelection} />
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-left"
          label={t("media.viewer.previous")}
          disabled={index === 0}
          onPress={() => moveSelection(-1)}
        />
        {item && <MediaCaption item={item} />}
        <IconButton
          icon="chevron-right"
          label={t("media.viewer.next")}
          disabled={index === mediaIds.length - 1}
          onPress={() => moveSelection(1)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
});
