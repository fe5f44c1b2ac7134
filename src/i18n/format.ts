import type { Region } from '../domain/model';
import type { Money } from '../domain/money';
import type { Span } from '../domain/spans';
import {
  DAY,
  DAY_MS,
  isoTime,
  timeOf,
  twoDigits,
  type Day,
  type TimeOfDay,
  type WallTime,
  type Weekday,
} from '../domain/time';

const DAY_STYLES = {
  /** Thu 14 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

export interface Format {
  locale: string;
  day(day: Day, style?: DayStyle): string;
  weekday(weekday: Weekday, style?: 'weekday' | 'weekdayShort'): string;
  /** The digits, and "am" or "pm" apart from them; that is empty on a 24-hour clock. */
  clock(time: WallTime | TimeOfDay): { digits: string; half: string };
  time(time: WallTime | TimeOfDay): string;
  /** 10:00–10:50 */
  span(span: Span): string;
  duration(minutes: number): string;
  money(amount: Money): string;
  /** A bare amount, as it is typed into a field. */
  amount(amount: Money): string;
  number(value: number): string;
}

/** Spanish and Portuguese write days and months in lower case, except to open a line. */
export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

const A_MONDAY: Day = 4;

/** Intl formatters are slow to build on a phone, so each is built on first use and kept. */
export function createFormat({
  language,
  country,
  currency,
  hour12,
}: Omit<Region, 'weekStart'>): Format {
  const locale = `${language}-${country}`;
  const dates: Partial<Record<DayStyle, Intl.DateTimeFormat>> = {};
  const numbers: Record<string, Intl.NumberFormat> = {};

  const figure = (name: string, options: Intl.NumberFormatOptions, value: number): string =>
    (numbers[name] ??= new Intl.NumberFormat(locale, options)).format(value);

  const day: Format['day'] = (value, style = 'short') =>
    (dates[style] ??= new Intl.DateTimeFormat(locale, {
      ...DAY_STYLES[style],
      timeZone: 'UTC',
    })).format(value * DAY_MS);

  const clock: Format['clock'] = (value) => {
    const minutes = timeOf(value);
    if (!hour12) return { digits: isoTime(minutes), half: '' };
    return {
      digits: `${Math.floor(minutes / 60) % 12 || 12}:${twoDigits(minutes % 60)}`,
      half: minutes < DAY / 2 ? 'am' : 'pm',
    };
  };

  const time: Format['time'] = (value) => {
    const { digits, half } = clock(value);
    if (half) return `${digits} ${half}`;
    return value === DAY ? isoTime(DAY) : digits;
  };

  return {
    locale,
    day,
    clock,
    time,
    weekday: (weekday, style = 'weekday') => day(A_MONDAY + weekday, style),
    span({ start, end }) {
      const sameHalf = clock(start).half === clock(end).half && end - start < DAY / 2;
      return `${sameHalf ? clock(start).digits : time(start)}–${time(timeOf(end) || DAY)}`;
    },
    duration(minutes) {
      if (minutes < 60) return `${minutes} min`;
      return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60} min` : ''}`;
    },
    // A currency with no decimals still shows them when an amount has some, rather than round it.
    money: (amount) =>
      amount % 100 === 0
        ? figure('money', { style: 'currency', currency }, amount / 100)
        : figure('cents', { style: 'currency', currency, minimumFractionDigits: 2 }, amount / 100),
    amount: (amount) =>
      amount % 100 === 0
        ? String(amount / 100)
        : figure('amount', { useGrouping: false, minimumFractionDigits: 2 }, amount / 100),
    number: (value) => figure('number', { maximumFractionDigits: 2 }, value),
  };
}
