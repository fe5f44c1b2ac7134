import {
  Contact as PhoneContact,
  ContactField,
  ContactsSortOrder,
  requestPermissionsAsync,
} from 'expo-contacts';
import type { Contact, Contacts } from '../ports/contacts';

// Notes are left out: iOS refuses the whole request without a special entitlement.
const FIELDS = [ContactField.FULL_NAME, ContactField.COMPANY, ContactField.PHONES] as const;
const PAGE = 500;

export const contacts: Contacts = {
  async request() {
    const { granted, canAskAgain, accessPrivileges } = await requestPermissionsAsync();
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  async list(onProgress) {
    const total = await PhoneContact.getCount();
    // A sync between two pages can repeat a contact.
    const found = new Map<string, Contact>();
    for (let offset = 0; offset < total; offset += PAGE) {
      await onProgress(offset / total);
      // Android's default is no order at all, in which pages could overlap.
      const page = await PhoneContact.getAllDetails(FIELDS, {
        limit: PAGE,
        offset,
        sortOrder: ContactsSortOrder.GivenName,
      });
      for (const { id, fullName, company, phones } of page) {
        found.set(id, {
          contactRef: id,
          name: fullName || company || '',
          phones: (phones ?? []).flatMap(({ label, number }) =>
            number ? { label: label ?? '', number } : [],
          ),
        });
      }
    }
    return [...found.values()];
  },

  shareMore: async () => void (await PhoneContact.presentAccessPicker()),
};
