import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { fitContainer, type Size } from "react-native-zoom-toolkit";

import { Icon } from "@/components/Icon";
import { MessageView } from "@/components/MessageView";
import { RADII, SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/ServicesContext";
import { useTheme } from "@/contexts/ThemeContext";

import { useViewerItem } from "./useViewerItem";

export const PLAY_BUTTON_SIZE = 80;

interface PageProps {
  pageSize: Size<number>;
}

/** The gallery clamps panning to this view, so it takes the photo's own aspect ratio. */
function Photo({ uri, pageSize }: PageProps & { uri: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      contentFit="contain"
      // Decoding at the view's size would blur the zoomed photo.
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={aspectRatio ? fitContainer(aspectRatio, pageSize) : pageSize}
    />
  );
}

function VideoPoster({
  thumbUri,
  pageSize,
}: PageProps & { thumbUri: string | null }): ReactElement {
  const { colors } = useTheme();
  const { fileSystem } = useAdapters();
  return (
    <View style={[styles.centered, pageSize]}>
      {thumbUri !== null && (
        <Image
          source={fileSystem.resolveDocumentUri(thumbUri)}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[styles.centered, styles.playIcon, { backgroundColor: colors.scrim }]}>
        <Icon name="play" size={32} />
      </View>
    </View>
  );
}

export function MediaPage({ mediaId, pageSize }: PageProps & { mediaId: string }): ReactElement {
  const { t } = useTranslation();
  const item = useViewerItem(mediaId);
  if (item === undefined) {
    return <View style={pageSize} />;
  }
  if (item.isFileMissing) {
    return (
      <MessageView
        isInline
        icon="eye-off"
        title={t("media.viewer.missingTitle")}
        message={t("media.viewer.missingMessage")}
      />
    );
  }
  return item.media.type === "photo" ? (
    <Photo uri={item.uri} pageSize={pageSize} />
  ) : (
    <VideoPoster thumbUri={item.media.thumbUri} pageSize={pageSize} />
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  playIcon: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    paddingLeft: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
