import type { Person } from '../domain/import/people';

/** `limited` shows only the contacts that the owner chose to share. `blocked` can be lifted only in the phone's settings. */
export type ContactsAccess = 'granted' | 'limited' | 'denied' | 'blocked';

export interface Contact extends Person {
  contactRef: string;
}

export interface Contacts {
  /** Prompts only if the owner has yet to answer, or may be asked again. */
  request(): Promise<ContactsAccess>;
  /** The address book in the order of names. Progress runs from 0 to 1. */
  list(onProgress: (fraction: number) => unknown): Promise<Contact[]>;
  /** Under limited access, lets the owner share more contacts. */
  shareMore(): Promise<void>;
}
