import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { COMPACT_MAX_FONT_SCALE, DARK_THEME, RADII, SPACING } from "@/constants/theme";
import { useFormatter } from "@/contexts/LocaleContext";
import { useAdapters } from "@/contexts/ServicesContext";
import { ThemeContext, useInsetColor } from "@/contexts/ThemeContext";
import { formatElapsedTime } from "@/lib/dates/formatElapsedTime";
import { describeMedia } from "@/lib/media/describeMedia";
import type { Media } from "@/types/entities";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";

interface MediaThumbnailProps {
  media: Media;
  /** Sets the width; the thumbnail is square. */
  style: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Dark in both themes, because it is drawn over a video frame. */
function DurationBadge({ durationSec }: Pick<Media, "durationSec">): ReactElement {
  return (
    <ThemeContext value={DARK_THEME}>
      <View style={styles.badge}>
        <Icon name="play" size={12} />
        {durationSec !== null && (
          <AppText variant="caption" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatElapsedTime(durationSec)}
          </AppText>
        )}
      </View>
    </ThemeContext>
  );
}

/** Shows an icon when there is no thumbnail or its file is missing. */
export function MediaThumbnail({ media, style, onPress }: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { fileSystem } = useAdapters();
  const backgroundColor = useInsetColor();
  const isVideo = media.type === "video";
  // A recycled tile keeps its state, so a failure is stored with its path.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <Touchable
      aria-label={describeMedia(t, formatter, media)}
      feedback="dim"
      onPress={onPress}
      style={[styles.tile, { backgroundColor }, style]}
    >
      {(media.thumbUri === null || media.thumbUri === failedUri) && (
        <Icon name={isVideo ? "video" : "image"} size={24} color="outline" />
      )}
      {media.thumbUri !== null && (
        <Image
          source={fileSystem.resolveDocumentUri(media.thumbUri)}
          recyclingKey={media.id}
          accessibilityLabel=""
          cachePolicy="memory"
          onError={() => setFailedUri(media.thumbUri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isVideo && <DurationBadge durationSec={media.durationSec} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
    overflow: "hidden",
  },
  badge: {
    position: "absolute",
    left: 6,
    bottom: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: DARK_THEME.colors.scrim,
  },
});
