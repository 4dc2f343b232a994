import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { MessageView } from "@/components/MessageView";

import type { GalleryActions } from "./useGalleryActions";

export function EmptyGallery({ actions }: { actions: GalleryActions }): ReactElement {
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
        disabled={actions.isLibraryDenied}
        onPress={actions.openLibrary}
      />
    </MessageView>
  );
}
