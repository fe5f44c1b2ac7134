import type { Client, ClientSummary } from './model';
import { phoneKey } from './phone-key';
import { asLines, fold } from './text';

/** Which of the two records' names and phones the merged client goes by. */
export type Identity = Pick<Client, 'name' | 'phone'>;

const wordsOf = (name: string): string[] => fold(name).split(' ');

const isWithin = (part: readonly string[], whole: readonly string[]): boolean =>
  part.every((word) => whole.some((own) => own === word || (word.length === 1 && own[0] === word)));

/** An accent counts as a letter. */
const letterCount = (name: string): number => name.normalize('NFD').replace(/[ ,.]/g, '').length;

/** The fuller name, and the first record's phone if it has one. */
export const likelyIdentity = (a: ClientSummary, b: ClientSummary): Identity => ({
  name: letterCount(b.name) > letterCount(a.name) ? b.name : a.name,
  phone: a.phone ?? b.phone,
});

const later = <Value extends string | number>(a: Value | null, b: Value | null): Value | null =>
  a === null || (b !== null && b > a) ? b : a;

/** Both records as one. A name or phone that is not kept goes in the notes. */
export function merged(a: Client, b: Client, { name, phone }: Identity): Client {
  const otherNames = [a.name, b.name].filter((own) => !isWithin(wordsOf(own), wordsOf(name)));
  const otherPhones = [a.phone, b.phone].filter(
    (own) => own && phoneKey(own) !== phoneKey(phone ?? ''),
  );

  return {
    ...a,
    name,
    phone,
    notes: asLines([a.notes.trim(), b.notes.trim(), ...otherNames, ...otherPhones]),
    rating: a.rating === 'none' ? b.rating : a.rating,
    contactRef: a.contactRef ?? b.contactRef,
    createdAt: a.createdAt < b.createdAt ? a.createdAt : b.createdAt,
    lastMessagedAt: later(a.lastMessagedAt, b.lastMessagedAt),
    snoozedUntil: later(a.snoozedUntil, b.snoozedUntil),
  };
}

export interface Keyed extends Pick<Client, 'id' | 'name' | 'phone'> {
  folded: string;
  phoneKey: string | null;
}

export interface Twins {
  pair: [Keyed, Keyed];
  shared: 'samePhone' | 'sameName';
}

// A family shares a phone, and tells its members apart with words such as these.
const RELATIVE =
  /\b(?:jr|junior|sr|senior|son|daughter|dad|mum|mom|wife|husband|kid|brother|hij[oa]|padre|madre|papa|mama|espos[oa]|herman[oa]|filh[oa]|neto|pai|mae|irmao?)\b/;

function isOnePerson({ folded: a }: Keyed, { folded: b }: Keyed): boolean {
  if (RELATIVE.exec(a)?.[0] !== RELATIVE.exec(b)?.[0]) return false;
  const [first, second] = [a.split(' '), b.split(' ')];
  return first[0] === second[0] || isWithin(first, second) || isWithin(second, first);
}

// A placeholder number can be on hundreds of records, and comparing them all would not be linear.
const COMPARED = 8;

/** Records that are probably one person: those with one phone and a like name first, then those with one name. */
export function likelyTwins(clients: readonly Keyed[]): Twins[] {
  const byPhone = new Map<string | null, Keyed[]>();
  const byName = new Map<string, Keyed>();
  const samePhone: Twins[] = [];
  const sameName: Twins[] = [];
  for (const client of clients) {
    const sharers = byPhone.get(client.phoneKey) ?? [];
    const nameKey = client.folded.split(' ').sort().join(' ');
    const twin = sharers.find((other) => isOnePerson(other, client));
    const namesake = byName.get(nameKey);
    if (twin) samePhone.push({ pair: [twin, client], shared: 'samePhone' });
    else if (namesake) sameName.push({ pair: [namesake, client], shared: 'sameName' });
    if (client.phoneKey) byPhone.set(client.phoneKey, [client, ...sharers.slice(0, COMPARED)]);
    byName.set(nameKey, client);
  }
  return [...samePhone, ...sameName];
}
