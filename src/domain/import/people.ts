import type { Client, Rating } from '../model';
import { phoneKey } from '../phone-key';
import { isMobile, readPhone } from '../phones';
import { MAX_LENGTH } from '../schemas';
import { asLines, clipped, fold } from '../text';
import { isGarbledName, tidy } from './tidy';

export interface LabelledPhone {
  label: string;
  number: string;
}

/** Someone as a file or the address book has them. */
export interface Person {
  name: string;
  phones: LabelledPhone[];
  notes?: string;
  rating?: Rating;
  contactRef?: string;
}

/** The client that a person would become. */
export interface Candidate {
  client: Pick<Client, 'name' | 'phone' | 'notes' | 'rating' | 'contactRef'>;
  folded: string;
  phoneKey: string | null;
  /** The number as it was written, when it could not be read. */
  unread?: string;
  /** Why the person cannot be imported. */
  fault?: 'noName' | 'garbled' | 'exponent';
  /** What is imported differently from how it was written. */
  remark?: 'unreadPhone' | 'clipped';
}

const MAX_PHONES = 10;
const NO_CHAT = /fax|pager|assistant/i;
const MOBILE = /mob|cel|m[oó]v|iphone|whats/i;
const EXPONENT = /^\d(?:[.,]\d+)?E\+?\d+$/i;
const DATE = /^(?:\d{4}([-/.])\d\d?\1\d\d?|\d\d?([-/.])\d\d?\2(?:\d\d){1,2})(?: |$)/;
const NUMBER_IN_TEXT = /[+(]{0,2}\d[\d ().-]{4,22}\d/g;

export const looksLikePhone = (text: string): boolean =>
  EXPONENT.test(text) ||
  (/^['="+( ]{0,4}(?:\d[\s()./"-]{0,3}){7,15}$/.test(text) && !DATE.test(text));

/** The numbers that a person can be messaged on, mobiles first. */
export function reachable(phones: readonly LabelledPhone[]): LabelledPhone[] {
  const rank = ({ label }: LabelledPhone): number =>
    (MOBILE.test(label) ? 0 : 2) + (/pref/i.test(label) ? 0 : 1);
  return phones
    .filter(({ label, number }) => !NO_CHAT.test(label) && /\d/.test(number))
    .sort((a, b) => rank(a) - rank(b));
}

function readExported(text: string, country: string): string | null {
  // Exports drop the + before a country code. With fewer digits it is more likely a mistyped local number.
  const lacksPlus = /^[1-9](?: ?\d){10,}$/.test(text);
  return readPhone(text, country) ?? (lacksPlus ? readPhone(`+${text}`, country) : null);
}

/** A cell can hold several numbers, words around one, or the decimals that a spreadsheet gave it. */
function phonesIn(cell: string, country: string): string[] {
  if (EXPONENT.test(cell)) return [];
  const text = cell.replace(/^(\+?\d{7,})[.,]00?$/, '$1').replace(/,(?=\d{3}(?:,|$))/g, '');
  const whole = readExported(text, country);
  if (whole) return [whole];
  const parts = text.slice(0, 200).match(NUMBER_IN_TEXT) ?? [];
  return parts.flatMap((part) => readExported(part, country) ?? []);
}

function bestPhone(phones: readonly LabelledPhone[], country: string): string | null {
  const found: string[] = [];
  for (const { label, number } of phones) {
    found.push(...phonesIn(number, country));
    if (found.length > 0 && MOBILE.test(label)) break;
  }
  return (found.length > 1 ? found.find(isMobile) : undefined) ?? found[0] ?? null;
}

export function candidateOf(person: Person, country: string): Candidate {
  const fullName = tidy(person.name);
  const name = clipped(fullName, MAX_LENGTH.clientName);
  const phones = reachable(person.phones).slice(0, MAX_PHONES);
  const phone = bestPhone(phones, country);
  // A landline must not quietly stand in for a mobile that Excel has ruined.
  const ruined = (phone ? phones.slice(0, 1) : phones).find(({ number }) => EXPONENT.test(number));
  const unread = (ruined ?? (phone ? undefined : phones[0]))?.number;
  const notes = asLines([name !== fullName && fullName, person.notes?.trim(), unread]);

  const candidate: Candidate = {
    client: {
      name,
      phone,
      notes: clipped(notes.replace(/\u00a0/g, ' ').normalize(), MAX_LENGTH.notes),
      rating: person.rating ?? 'none',
      contactRef: person.contactRef ?? null,
    },
    folded: fold(name),
    phoneKey: phone && phoneKey(phone),
    unread,
  };
  // An address book shows the number in place of a missing name.
  if (name === '' || looksLikePhone(name)) candidate.fault = 'noName';
  else if (isGarbledName(name)) candidate.fault = 'garbled';
  else if (ruined) candidate.fault = 'exponent';
  else if (name !== fullName || notes.length > MAX_LENGTH.notes) candidate.remark = 'clipped';
  else if (unread) candidate.remark = 'unreadPhone';
  return candidate;
}
