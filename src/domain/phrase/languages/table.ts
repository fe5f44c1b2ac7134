export type PartOfDay = 'morning' | 'noon' | 'afternoon' | 'evening' | 'night';
export type Unit = 'minute' | 'hour' | 'day' | 'week' | 'fortnight' | 'month' | 'year';

/** Classes of words that carry a value. */
export interface ValuedWords {
  /** 0 to 20 and the tens, with any other number that is written as one word. */
  cardinal: number;
  ordinal: number;
  /** In minutes: "quarter". */
  fraction: number;
  /** "am" and "pm". */
  meridiem: PartOfDay;
  part: PartOfDay;
  /** "tonight". */
  partOfToday: PartOfDay;
  /** "noon" and "midnight". */
  twelve: PartOfDay;
  unit: Unit;
  /** 0 is Monday. */
  weekday: number;
  /** 1 is January. */
  monthName: number;
  daysAhead: number;
  /** The days added by "Friday week" and "de hoy en quince". */
  daysOn: number;
  weeksAhead: number;
  monthsAhead: number;
  /** The month times 100, plus the day. */
  holiday: number;
}

/** Classes of words that only play a part. The English table shows each one in use. */
export type PlainWord =
  // Times
  | 'at'
  | 'oclock'
  | 'zero'
  | 'plus'
  | 'minus'
  | 'past'
  | 'to'
  | 'during'
  | 'now'
  | 'between'
  | 'until'
  | 'or'
  // Dates
  | 'ordinalMark'
  | 'the'
  | 'of'
  | 'day'
  | 'this'
  | 'next'
  | 'last'
  | 'twoThousand'
  | 'article'
  | 'couple'
  | 'in'
  | 'later'
  | 'after'
  | 'before'
  // People and services
  | 'title'
  | 'lead'
  | 'greeting'
  | 'newClient'
  | 'particle'
  | 'alsoName'
  | 'alsoSurname'
  | 'with'
  | 'and'
  | 'usual'
  | 'counted'
  // Talk
  | 'correction'
  | 'not'
  | 'idiom'
  | 'filler';

/** Words or phrases between commas. One that starts with "-" is written straight after digits. */
type List = string;

/** All that the parser knows of a language. A word may stand in any number of lists. */
export interface WordTable {
  valued: { [Tag in keyof ValuedWords]: Partial<Record<ValuedWords[Tag], List>> };
  plain: Record<PlainWord, List>;
  /** Words of the trade. Those of one list mean the same in a service's name. */
  trade: List[];
  /** Rewrites, in order, that give names which sound the same one spelling. */
  sounds: [RegExp, string][];
}
