import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { usePermissionGate } from "@/hooks/usePermissionGate";
import { useServiceMutation } from "@/hooks/useServiceMutation";
import { deleteQueuedFiles } from "@/lib/files/deleteQueuedFiles";
import { deleteCacheFile } from "@/lib/media/mediaFiles";
import { storeProfilePhoto } from "@/lib/media/storeProfilePhoto";
import type { StackScreenProps } from "@/types/routes";
import type { Services } from "@/types/services";

interface ProfilePhotoActions {
  takePhoto: () => void;
  pickPhoto: () => void;
}

async function importProfilePhoto(services: Services): Promise<string | undefined> {
  const { adapters } = services;
  const [source] = await adapters.mediaLibrary.pickMedia({
    types: ["photo"],
    allowsMultiple: false,
  });
  if (source === undefined) {
    return undefined;
  }
  return storeProfilePhoto(services, source.uri).finally(() =>
    deleteCacheFile(adapters, source.uri),
  );
}

/**
 * For the `IndividualEditor` route, whose parameters receive the camera's result. Unmounting deletes
 * each stored photo that no saved individual references.
 */
export function useProfilePhoto(onStore: (photoUri: string) => void): ProfilePhotoActions {
  const services = useServices();
  const navigation = useNavigation();
  const { params } = useRoute<StackScreenProps<"IndividualEditor">["route"]>();
  const capturedPhotoUri = params?.capturedPhotoUri;
  const libraryGate = usePermissionGate("photos");
  const storedPathsRef = useRef<string[]>([]);

  function acceptPhoto(photoUri: string | undefined): void {
    if (photoUri !== undefined) {
      storedPathsRef.current.push(photoUri);
      onStore(photoUri);
    }
  }

  const importMutation = useServiceMutation(importProfilePhoto, { onSuccess: acceptPhoto });
  const acceptCapturedPhoto = useEffectEvent(acceptPhoto);

  useEffect(() => acceptCapturedPhoto(capturedPhotoUri), [capturedPhotoUri]);

  useEffect(() => {
    const storedPaths = storedPathsRef.current;
    return () => void deleteQueuedFiles(services, storedPaths);
  }, [services]);

  return {
    takePhoto: () => navigation.navigate("ProfilePhotoCapture"),
    pickPhoto: () => libraryGate.runIfGranted(() => importMutation.mutateIfIdle()),
  };
}
