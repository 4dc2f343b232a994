import type { PageRequest } from "../pagination";

export interface DeviceContact {
  id: string;
  /** Empty for a nameless contact. */
  name: string;
}

export interface ContactsAdapter {
  /** Sorted by name. An empty `searchText` matches every contact. */
  listContacts(searchText: string, page: PageRequest): Promise<DeviceContact[]>;
  getPhotoUri(contactId: string): Promise<string | null>;
  /** Lets the user extend limited access. */
  presentAccessPicker(): Promise<void>;
}
