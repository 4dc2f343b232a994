import type { ContactsAdapter, DeviceContact } from "@/types/adapters/contacts";
import type { PageRequest } from "@/types/pagination";

import { renderScene } from "../media/scene";
import { getDeviceState, updateDeviceState } from "../simulator/deviceState";
import { writeCacheFile } from "../storage/blobStore";

const LIMITED_ACCESS_INTERVAL = 1000;
const PHOTO_INTERVAL = 3;
const PHOTO_WIDTH_PX = 480;

export const contacts: ContactsAdapter = {
  async listContacts(searchText: string, { offset, limit }: PageRequest): Promise<DeviceContact[]> {
    const { SAMPLE_CONTACTS } = await import("../scenarios/sampleContacts");
    const { hasLimitedContacts } = getDeviceState();
    return SAMPLE_CONTACTS.filter(
      ({ name }, index) =>
        (!hasLimitedContacts || (index + 1) % LIMITED_ACCESS_INTERVAL === 0) &&
        name.toLowerCase().includes(searchText.trim().toLowerCase()),
    ).slice(offset, offset + limit);
  },
  async getPhotoUri(contactId: string): Promise<string | null> {
    const contactIndex = Number(contactId);
    return contactIndex % PHOTO_INTERVAL === 0
      ? writeCacheFile("contact.jpg", await renderScene(contactIndex, PHOTO_WIDTH_PX))
      : null;
  },
  presentAccessPicker: async () => updateDeviceState({ hasLimitedContacts: false }),
};
