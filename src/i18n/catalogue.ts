import type { Language } from '../domain/model';

/** A sentence in every language, or its singular and plural. A missing one fails the type check. */
export type Entry =
  Record<Language, string> | Record<Language, readonly [one: string, other: string]>;

export type Catalogue = Record<string, Entry>;

/** Keeps each sentence's exact type, from which its blanks are known. */
export const catalogue = <const Own extends Catalogue>(entries: Own): Own => entries;
