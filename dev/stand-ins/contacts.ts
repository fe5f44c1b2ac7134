import { create } from 'zustand';
import { fold } from '../../src/domain/text';
import type { Contact, Contacts, ContactsAccess } from '../../src/ports/contacts';
import { sampleName, samplePhone } from '../sample/people';

export const useAddressBook = create<{ access: ContactsAccess; size: number }>(() => ({
  access: 'granted',
  size: 60,
}));

const SHARED_AT_A_TIME = 5;
let shared = SHARED_AT_A_TIME;

const SPELLINGS = ['+1 ($1) $2-$3', '+1$1$2$3', '001 $1 $2 $3', '\u202a+1 $1-$2-$3\u202c'];

const written = (index: number, style: number): string =>
  samplePhone(index).replace(
    /^\+1(\d{3})(\d{3})(\d{4})$/,
    SPELLINGS[style % SPELLINGS.length] ?? '',
  );

/** As untidy as a real one: a person saved twice, one with no number, one with no name, and a fax. */
function sampleContact(index: number): Contact {
  const contact = {
    contactRef: `contact-${index}`,
    name: sampleName(index),
    phones: [{ label: 'mobile', number: written(index, index) }],
  };
  if (index === 1)
    return {
      ...contact,
      name: `${sampleName(0)} (work)`,
      phones: [{ label: 'work', number: written(0, 2) }],
    };
  if (index === 2) return { ...contact, phones: [] };
  if (index === 3) return { ...contact, name: '' };
  if (index === 4) contact.phones.unshift({ label: 'faxWork', number: '+1 415 555 0199' });
  return contact;
}

export const contacts: Contacts = {
  request: async () => useAddressBook.getState().access,

  async list() {
    const { access, size } = useAddressBook.getState();
    return Array.from(
      { length: access === 'limited' ? Math.min(shared, size) : size },
      (_, index) => sampleContact(index),
    )
      .map((contact) => ({ contact, key: fold(contact.name) || '~' }))
      .sort((a, b) => (a.key < b.key ? -1 : 1))
      .map(({ contact }) => contact);
  },

  shareMore: async () => void (shared += SHARED_AT_A_TIME),
};
