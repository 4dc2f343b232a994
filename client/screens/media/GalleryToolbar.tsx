import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { ChipGroup } from "@/components/Chip";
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
        <Button
          variant="tonal"
          isCompact
          icon="camera"
          label={t("media.gallery.camera")}
          onPress={actions.openCamera}
          style={styles.button}
        />
        <Button
          variant="tonal"
          isCompact
          icon="image"
          label={t("media.gallery.import")}
          disabled={actions.isLibraryDenied}
          onPress={actions.openLibrary}
          style={styles.button}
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
  button: { paddingHorizontal: SPACING.md },
});
