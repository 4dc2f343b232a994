import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { importFromLibrary } from "@/lib/media/librarySelection";
import type { MediaOwner } from "@/types/entities";

import { useMediaImport } from "./useMediaImport";
import { useMediaSourceMenu } from "./useMediaSourceMenu";
import { usePermissionGate } from "./usePermissionGate";
import { useServiceMutation } from "./useServiceMutation";

export interface AddMediaActions {
  /** Offers both of the other actions. */
  openMenu: () => void;
  openCamera: () => void;
  openLibrary: () => void;
}

interface AddMediaOptions {
  /** Replaces the sheet that explains a denied photo permission. */
  onLibraryDenied?: () => void;
}

/** `prepareOwner` runs before the camera or picker opens, and must persist a draft that it names. */
export function useAddMedia(
  prepareOwner: () => MediaOwner | Promise<MediaOwner>,
  { onLibraryDenied }: AddMediaOptions = {},
): AddMediaActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSourceMenu = useMediaSourceMenu();
  const libraryGate = usePermissionGate("photos");
  const startImport = useMediaImport();
  const openCameraMutation = useServiceMutation(async () => prepareOwner(), {
    onSuccess: (owner) => navigation.navigate("Capture", { owner }),
  });

  function openCamera(): void {
    openCameraMutation.mutateIfIdle();
  }

  function openLibrary(): void {
    libraryGate.runIfGranted(
      () =>
        startImport(async (services, options) =>
          importFromLibrary(services, await prepareOwner(), options),
        ),
      onLibraryDenied,
    );
  }

  function openMenu(): void {
    showSourceMenu({
      title: t("media.add.title"),
      camera: { label: t("media.add.camera"), onPress: openCamera },
      library: { label: t("media.add.library"), onPress: openLibrary },
    });
  }

  return { openMenu, openCamera, openLibrary };
}
