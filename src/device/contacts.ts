import type { Contacts } from '../ports/contacts';

export const contacts: Contacts = {};
