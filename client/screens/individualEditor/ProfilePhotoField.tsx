import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconBadge } from "@/components/IconBadge";
import { IndividualAvatar } from "@/components/IndividualAvatar";
import { Touchable } from "@/components/Touchable";
import { SPACING } from "@/constants/theme";
import { useMediaSourceMenu } from "@/hooks/useMediaSourceMenu";
import type { MenuAction } from "@/stores/dialogStore";
import type { Individual } from "@/types/entities";

import { useProfilePhoto } from "./useProfilePhoto";

const PHOTO_SIZE = 104;

interface ProfilePhotoFieldProps {
  individual: Pick<Individual, "id" | "name" | "photoUri">;
  /** Receives a document-relative path, or null when the photo is removed. */
  onChange: (photoUri: string | null) => void;
}

/** Takes, picks or removes the photo in the individual editor. */
export function ProfilePhotoField({ individual, onChange }: ProfilePhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const showSourceMenu = useMediaSourceMenu();
  const { takePhoto, pickPhoto } = useProfilePhoto(onChange);
  const hasPhoto = individual.photoUri !== null;
  const label = t(hasPhoto ? "media.profilePhoto.change" : "media.profilePhoto.add");

  function openMenu(): void {
    const removeAction: MenuAction = {
      icon: "trash-2",
      label: t("media.profilePhoto.remove"),
      isDestructive: true,
      onPress: () => onChange(null),
    };
    showSourceMenu({
      title: label,
      camera: { label: t("media.profilePhoto.camera"), onPress: takePhoto },
      library: { label: t("media.profilePhoto.library"), onPress: pickPhoto },
      otherActions: hasPhoto ? [removeAction] : [],
    });
  }

  return (
    <Touchable aria-label={label} onPress={openMenu} style={styles.field}>
      {hasPhoto ? (
        <IndividualAvatar individual={individual} size={PHOTO_SIZE} />
      ) : (
        <IconBadge name="camera" size={PHOTO_SIZE} />
      )}
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: "center", alignItems: "center", gap: SPACING.sm, padding: SPACING.sm },
});
