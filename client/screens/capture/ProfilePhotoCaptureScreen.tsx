import type { ReactElement } from "react";

import { deleteCacheFile } from "@/lib/media/mediaFiles";
import { storeProfilePhoto } from "@/lib/media/storeProfilePhoto";
import type { MediaSource } from "@/types/adapters/media";
import type { StackScreenProps } from "@/types/routes";
import type { Services } from "@/types/services";

import { CaptureFlow } from "./CaptureFlow";

async function storeCapturedPhoto(services: Services, { uri }: MediaSource): Promise<string> {
  const photoUri = await storeProfilePhoto(services, uri);
  await deleteCacheFile(services.adapters, uri);
  return photoUri;
}

export function ProfilePhotoCaptureScreen({
  navigation,
}: StackScreenProps<"ProfilePhotoCapture">): ReactElement {
  return (
    <CaptureFlow
      hasVideoMode={false}
      storeSource={storeCapturedPhoto}
      onStore={(capturedPhotoUri) =>
        navigation.popTo("IndividualEditor", { capturedPhotoUri }, { merge: true })
      }
    />
  );
}
