import type { ContactsAdapter, DeviceContact } from "@/types/adapters/contacts";

export function createFakeContacts() {
  const deviceContacts: (DeviceContact & { photoUri?: string })[] = [];
  const adapter = {
    listContacts: async (searchText, { offset, limit }) =>
      deviceContacts
        .filter(({ name }) => name.toLowerCase().includes(searchText.toLowerCase()))
        .slice(offset, offset + limit),
    getPhotoUri: async (contactId) =>
      deviceContacts.find(({ id }) => id === contactId)?.photoUri ?? null,
    presentAccessPicker: jest.fn(async () => undefined),
  } satisfies ContactsAdapter;
  return { ...adapter, deviceContacts };
}
