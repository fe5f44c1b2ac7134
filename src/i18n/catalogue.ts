import type { Language } from '../domain/model';

/** A sentence in every language, or its singular and plural. A missing one fails the type check. */
export type Entry =
  Record<Language, string> | Record<Language, readonly [one: string, other: string]>;

export type Entries = Record<string, Entry>;

export interface Catalogue<Own extends Entries = Entries> {
  name: string;
  entries: Own;
}

export const catalogue = <const Own extends Entries>(
  name: string,
  entries: Own,
): Catalogue<Own> => ({ name, entries });
