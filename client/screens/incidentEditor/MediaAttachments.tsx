import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { CompressionProgress } from "@/components/media/CompressionProgress";
import { MediaThumbnail } from "@/components/media/MediaThumbnail";
import { QueryView } from "@/components/QueryView";
import { Touchable } from "@/components/Touchable";
import { RADII, SPACING } from "@/constants/theme";
import { useTheme } from "@/contexts/ThemeContext";
import { useAttachedMedia } from "@/hooks/useAttachedMedia";

const TILE_SIZE = 83;

interface MediaAttachmentsProps {
  /** Null for an incident that is not saved yet. */
  incidentId: string | null;
  draftId: string;
  onAdd: () => void;
}

/** The photos and videos of an incident under edit, and a button that adds more. */
export function MediaAttachments({
  incidentId,
  draftId,
  onAdd,
}: MediaAttachmentsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const filter = { incidentId, draftId };
  const mediaQuery = useAttachedMedia(filter);
  return (
    <QueryView query={mediaQuery} isInline>
      {(mediaItems) =>
        mediaItems.length === 0 ? (
          <ListRow icon="camera" title={t("media.add.title")} hasChevron onPress={onAdd} />
        ) : (
          <View style={styles.column}>
            <View style={styles.grid}>
              {mediaItems.map((media) => (
                <MediaThumbnail
                  key={media.id}
                  media={media}
                  style={styles.thumbnail}
                  onPress={() => navigation.navigate("MediaViewer", { filter, mediaId: media.id })}
                />
              ))}
              <Touchable
                aria-label={t("media.add.title")}
                onPress={onAdd}
                style={[styles.addTile, { backgroundColor: colors.primaryContainer }]}
              >
                <Icon name="plus" size={24} color="primary" />
              </Touchable>
            </View>
            {mediaItems.some((media) => media.isCompressionPending) && <CompressionProgress />}
          </View>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  thumbnail: { width: TILE_SIZE },
  addTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.tile,
  },
});
