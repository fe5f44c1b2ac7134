import type { Week } from '../hours';
import {
  at,
  DAY,
  dayOf,
  partsOf,
  startOfMonth,
  startOfWeek,
  weekdayOf,
  type Day,
  type TimeOfDay,
  type WallTime,
} from '../time';
import { dayInMonth, dayOfMonthFrom } from './calendar';
import type { Said } from './corrections';
import type { PartOfDay } from './languages/table';
import { tagged, type DateSaid, type Term, type TimeSaid } from './terms';

export interface When {
  /** Today, when only a time was said. */
  day: Day | null;
  time: TimeOfDay | null;
  /** Says roughly when, if there is no time: "Friday afternoon". */
  part: PartOfDay | null;
}

/** Each part of the day claims the twelve hours from this one, so "2 at night" is 02:00. */
const FIRST_HOUR: Record<PartOfDay, number> = {
  morning: 0,
  noon: 6,
  afternoon: 12,
  evening: 13,
  night: 17,
};

const DEFAULT_OPENING = 9 * 60;

/** A closed day goes by the hour at which the shop most often opens. */
function openingHour(week: Week, day: Day): number {
  const openings = week.flatMap((hours) => (hours ? [hours.open] : []));
  const count = (open: number): number => openings.filter((other) => other === open).length;
  const open = week[weekdayOf(day)]?.open ?? [...openings].sort((a, b) => count(b) - count(a))[0];
  return Math.floor((open ?? DEFAULT_OPENING) / 60);
}

function hourOf({ hour, minute, exact, part, meridiem }: TimeSaid, opening: number): number {
  if (hour > 12 || hour === 0 || (exact && !part)) return hour;
  if (!part) return hour < Math.min(opening, 12) ? hour + 12 : hour;
  // 12 am is midnight, but "las doce de la mañana" and "ten to twelve am" are about noon.
  if (part === 'morning' && (!meridiem || minute < 0)) return hour;
  return FIRST_HOUR[part] + ((hour - FIRST_HOUR[part] + 24) % 12);
}

const WAKING_HOURS = { from: 6, until: 22 };

/** In "I work in the morning, can I come at 4?", the morning says nothing of the time. */
function partFor(
  parts: readonly Term<'dayPart'>[],
  date?: Term,
  time?: TimeSaid,
): PartOfDay | undefined {
  const fitting = parts.filter(({ value, from, to }) => {
    if (!time || from === date?.to || to === date?.from) return true;
    const hour = hourOf({ ...time, part: value }, 0);
    return hour >= WAKING_HOURS.from && hour < WAKING_HOURS.until;
  });
  return fitting.pop()?.value;
}

/** The last date said, unless it only repeats the weekday of an earlier one. */
function chooseDate(dates: readonly Term<'date'>[]): Term<'date'> | undefined {
  const last = dates[dates.length - 1];
  if (last?.value.by !== 'weekday') return last;
  return dates.find(({ value }) => weekdayOf(value.day) === weekdayOf(last.value.day));
}

/** Fills a date in from the rest of the phrase: "next week … Tuesday", "June 5th, no, the 6th". */
function completed(
  date: DateSaid,
  earlier: Term | undefined,
  weeksAhead: number | undefined,
  today: Day,
): DateSaid {
  if (date.by === 'weekday' && weeksAhead !== undefined) {
    const day = startOfWeek(today, 0) + weeksAhead * 7 + weekdayOf(date.day);
    return { day: day < today ? day + 7 : day };
  }
  if (date.by === 'dayOfMonth' && earlier?.tag === 'date' && earlier.value.by === 'month') {
    return { day: dayInMonth(startOfMonth(earlier.value.day), partsOf(date.day).date) || date.day };
  }
  return date;
}

/** A weekday or "the 14th" is today only while its time is ahead. */
function rolledOn({ day, by }: DateSaid, time: TimeOfDay | null, now: WallTime): Day {
  const past = time !== null && at(day, time) < now;
  if (by === 'weekday' && day === dayOf(now) && (past || time === null)) return day + 7;
  return by === 'dayOfMonth' && past ? dayOfMonthFrom(day + 1, partsOf(day).date) : day;
}

/** The day and time, and the terms about them that went unused or need checking. */
export function whenOf({ terms, replaced }: Said, week: Week, now: WallTime): [When, Term[]] {
  const today = dayOf(now);
  const dates = tagged(terms, 'date');
  const times = tagged(terms, 'time');
  const weeks = tagged(terms, 'weeksAhead');
  const date = chooseDate(dates.filter(({ value }) => !Number.isNaN(value.day)));
  const time = times.pop();
  const part = date?.value.part ?? partFor(tagged(terms, 'dayPart'), date, time?.value);

  function timeOn(day: Day): TimeOfDay | null {
    if (!time) return null;
    const { value } = time;
    // "8 am, no, 8:30" is still in the morning.
    const earlier = replaced.get(time);
    const kept =
      earlier?.tag === 'time' && Math.abs((earlier.value.hour % 12) - (value.hour % 12)) <= 2
        ? earlier.value.part
        : undefined;
    const said = { ...value, part: value.part ?? (value.exact ? undefined : (kept ?? part)) };
    return (hourOf(said, openingHour(week, day)) * 60 + value.minute + DAY) % DAY;
  }

  const full =
    date && completed(date.value, replaced.get(date), weeks[weeks.length - 1]?.value, today);
  // A time alone is today's, but not beside a date that could not be read.
  const implied = time && dates.length + weeks.length === 0 ? (time.value.day ?? today) : null;
  const day = full ? rolledOn(full, timeOn(full.day), now) : implied;
  const unused = [
    ...times,
    ...dates.filter(
      ({ value }) => value.odd || weekdayOf(value.day) !== weekdayOf(date?.value.day ?? NaN),
    ),
    ...(date ? [] : weeks),
    ...tagged(terms, 'length'),
  ];
  return [{ day, time: timeOn(day ?? today), part: part ?? null }, unused];
}
