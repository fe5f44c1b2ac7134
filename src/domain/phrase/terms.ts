import type { Day } from '../time';
import type { PartOfDay, PlainWord, ValuedWords } from './languages/table';

export interface Named {
  id: string;
  name: string;
}

/** Words that may well mean something else, such as a bare "3" or "April". */
interface Guess {
  unsure?: boolean;
}

export interface Numeral {
  value: number;
  /** How many digits it was written with: 0 when spelt out. */
  digits: number;
  pause?: boolean;
}

export interface TimeSaid extends Guess {
  hour: number;
  /** Negative in "ten to five". */
  minute: number;
  /** On the 24-hour clock, whatever the hour. */
  exact?: boolean;
  part?: PartOfDay;
  /** The part was said as "am" or "pm". */
  meridiem?: boolean;
  /** "In an hour" gives the day too. */
  day?: Day;
}

export interface DateSaid extends Guess {
  /** NaN for a date that no calendar has, such as 30 February. */
  day: Day;
  /** What fixed the day. A weekday or a day of the month comes round again. */
  by?: 'weekday' | 'dayOfMonth' | 'month';
  part?: PartOfDay;
  /** The weekday and the date disagree, so the barber should check. */
  odd?: boolean;
}

export interface NameSaid extends Guess {
  heard: string;
  /** Clients whose name sounds the same. */
  same: Named[];
  /** Clients who may be meant, and must be asked about. */
  near: Named[];
  /** Said in a way that suggests someone other than the client: "hi Sam", "with Sam". */
  aside?: 'greeted' | 'with';
}

export interface ServicesSaid extends Guess {
  ids: string[];
}

/** What a term of each tag carries. */
export interface Values extends ValuedWords, Record<PlainWord | 'sign', string> {
  /** Which of the table's lists of trade words. */
  trade: number;
  number: Numeral;
  /** An ordinal, in words or digits. */
  nth: Numeral;
  length: { minutes: number; days: number; months: number };
  hour: TimeSaid;
  minutes: Numeral;
  time: TimeSaid;
  dayPart: PartOfDay;
  dayOfMonth: Numeral & { form: 'cardinal' | 'ordinal' | 'labelled' };
  month: { month: number; year?: number };
  year: number;
  date: DateSaid;
  name: NameSaid;
  /** The barber's id. */
  barberName: string;
  barber: string;
  services: ServicesSaid;
}

export type Tag = keyof Values;

/** One way to read the words from index `from` up to, and not including, `to`. */
export type Term<Of extends Tag = Tag> = {
  [T in Of]: { tag: T; value: Values[T]; from: number; to: number; weight: number };
}[Of];

/** For each word, the terms that start at it. */
export type Chart = Term[][];

export const tagged = <T extends Tag>(terms: readonly Term[] | undefined, tag: T): Term<T>[] =>
  (terms ?? []).filter((term) => term.tag === tag) as Term<T>[];
