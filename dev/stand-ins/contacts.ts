import type { Contacts } from '../../src/ports/contacts';

export const contacts: Contacts = {};
