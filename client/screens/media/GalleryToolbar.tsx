import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChipGroup } from "@/components/Chip";
import { ToolbarButton } from "@/components/ToolbarButton";
import { SPACING } from "@/constants/theme";

import { MediaFilterChip } from "./MediaFilterChip";
import type { GalleryActions } from "./useGalleryActions";
import type { GalleryFilter } from "./useGalleryFilter";

interface GalleryToolbarProps {
  filter: GalleryFilter;
  actions: GalleryActions;
}

export function GalleryToolbar({ filter, actions }: GalleryToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <MediaFilterChip filter={filter} />
      <ChipGroup>
        <ToolbarButton
          icon="camera"
          label={t("media.gallery.camera")}
          onPress={actions.openCamera}
        />
        <ToolbarButton
          icon="image"
          label={t("media.gallery.import")}
          disabled={actions.isLibraryDenied}
          onPress={actions.openLibrary}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
});
