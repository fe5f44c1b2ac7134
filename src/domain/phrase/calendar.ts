import { dayFrom, partsOf, startOfMonth, weekdayOf, type Day } from '../time';
import type { Values } from './terms';

/** NaN if the month has no such day. */
export function dayInMonth(first: Day, date: number): Day {
  const day = first + date - 1;
  return date >= 1 && day < startOfMonth(first, 1) ? day : NaN;
}

/** The first such weekday on or after a day. */
export const weekdayFrom = (day: Day, weekday: number): Day =>
  day + ((weekday - weekdayOf(day) + 7) % 7);

/** The first such day of a month on or after a day, on the given weekday if there is one. */
export function dayOfMonthFrom(from: Day, date: number, weekday?: number): Day {
  for (let ahead = 0; ahead <= 12; ahead++) {
    const day = dayInMonth(startOfMonth(from, ahead), date);
    if (day >= from && weekdayOf(day) === (weekday ?? weekdayOf(day))) return day;
  }
  return NaN;
}

const YEARS_TO_A_LEAP_DAY = 4;

/** The day that `pick` finds from the first of a month. With no year, the next one to come. */
export function pickInMonth(
  { month, year }: Values['month'],
  today: Day,
  pick: (first: Day) => Day,
): Day {
  if (year !== undefined) return pick(dayFrom(year, month, 1));
  for (let ahead = 0; ahead <= YEARS_TO_A_LEAP_DAY; ahead++) {
    const day = pick(dayFrom(partsOf(today).year + ahead, month, 1));
    if (day >= today) return day;
  }
  return NaN;
}

/** A month on from 31 January is the last day of February. */
export function shifted(day: Day, { days, months }: Values['length'], direction = 1): Day {
  const first = startOfMonth(day, months * direction);
  return Math.min(first + partsOf(day).date, startOfMonth(first, 1)) - 1 + days * direction;
}
