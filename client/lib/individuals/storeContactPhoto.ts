import { hasErrorCode } from "@/lib/errors";
import { storeProfilePhoto } from "@/lib/media/storeProfilePhoto";
import type { DeviceContact } from "@/types/adapters/contacts";
import type { Services } from "@/types/services";

/** Copies the contact's photo into app storage. Null when it has none or it cannot be decoded. */
export async function storeContactPhoto(
  services: Services,
  contact: DeviceContact,
): Promise<string | null> {
  try {
    const sourceUri = await services.adapters.contacts.getPhotoUri(contact.id);
    return sourceUri === null ? null : await storeProfilePhoto(services, sourceUri);
  } catch (error) {
    if (hasErrorCode(error, "storageFull")) {
      throw error;
    }
    return null;
  }
}
