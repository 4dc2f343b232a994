import type { ContactsAdapter } from "@/types/adapters/contacts";

import { loadContacts } from "./lazyModules";

export const contactsAdapter: ContactsAdapter = {
  async listContacts(searchText, { offset, limit }) {
    const { Contact, ContactField, ContactsSortOrder } = loadContacts();
    // Requesting the image field would write each contact's photo to the iOS cache.
    const contacts = await Contact.getAllDetails([ContactField.FULL_NAME], {
      offset,
      limit,
      sortOrder: ContactsSortOrder.GivenName,
      ...(searchText.trim() && { name: searchText.trim() }),
    });
    return contacts.map(({ id, fullName }) => ({ id, name: fullName?.trim() ?? "" }));
  },

  async getPhotoUri(contactId) {
    const { Contact } = loadContacts();
    return new Contact(contactId).getImage();
  },

  async presentAccessPicker() {
    await loadContacts().Contact.presentAccessPicker();
  },
};
