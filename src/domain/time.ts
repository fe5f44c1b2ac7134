// The book keeps wall-clock time as plain integers. They carry no zone, so 10:00 stays 10:00
// through daylight saving, travel and a restore. `Date` appears here only as a UTC calendar.

/** Days since 1970-01-01. */
export type Day = number;
/** Minutes since 1970-01-01 00:00 on the shop's wall clock. */
export type WallTime = number;
/** Minutes since midnight; 1440 is the midnight that ends the day. */
export type TimeOfDay = number;
/** Milliseconds since the epoch: a real moment. */
export type Instant = number;
/** A real moment as ISO 8601 in UTC, for audit stamps. */
export type Stamp = string;
/** 0 is Monday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface DayParts {
  year: number;
  /** 1 is January. */
  month: number;
  date: number;
}

export const DAY = 1440;
export const MINUTE_MS = 60_000;
export const DAY_MS = DAY * MINUTE_MS;
export const WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];

export const at = (day: Day, time: TimeOfDay = 0): WallTime => day * DAY + time;
export const dayOf = (wall: WallTime): Day => Math.floor(wall / DAY);
export const timeOf = (wall: WallTime): TimeOfDay => wall - dayOf(wall) * DAY;
export const weekdayOf = (day: Day): Weekday => ((((day + 3) % 7) + 7) % 7) as Weekday;
export const stampOf = (instant: Instant): Stamp => new Date(instant).toISOString();

/** Overflow rolls on: month 13 is next January. */
export const dayFrom = (year: number, month: number, date: number): Day =>
  Date.UTC(year, month - 1, date) / DAY_MS;

export function partsOf(day: Day): DayParts {
  const utc = new Date(day * DAY_MS);
  return { year: utc.getUTCFullYear(), month: utc.getUTCMonth() + 1, date: utc.getUTCDate() };
}

export const startOfWeek = (day: Day, weekStart: Weekday): Day =>
  day - ((weekdayOf(day) - weekStart + 7) % 7);

export const weekdaysFrom = (weekStart: Weekday): Weekday[] =>
  WEEKDAYS.map((offset) => ((weekStart + offset) % 7) as Weekday);

export function startOfMonth(day: Day, monthsAhead = 0): Day {
  const { year, month } = partsOf(day);
  return dayFrom(year, month + monthsAhead, 1);
}

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const isoDay = (day: Day): string => stampOf(day * DAY_MS).slice(0, 10);
export const isoTime = (time: TimeOfDay): string =>
  `${twoDigits(Math.floor(time / 60))}:${twoDigits(time % 60)}`;
export const isoWall = (wall: WallTime): string =>
  `${isoDay(dayOf(wall))}T${isoTime(timeOf(wall))}`;

export function parseIsoDay(text: string): Day | null {
  const match = /^([12]\d{3})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.exec(text);
  if (!match) return null;
  const year = Number(match[1]);
  const month = Number(match[2]);
  const day = dayFrom(year, month, Number(match[3]));
  return day < dayFrom(year, month + 1, 1) ? day : null;
}

export function parseIsoTime(text: string): TimeOfDay | null {
  const match = /^(\d\d):([0-5]\d)$/.exec(text);
  if (!match) return null;
  const time = Number(match[1]) * 60 + Number(match[2]);
  return time <= DAY ? time : null;
}

export function parseIsoWall(text: string): WallTime | null {
  const day = parseIsoDay(text.slice(0, 10));
  const time = parseIsoTime(text.slice(11));
  return day === null || time === null || text[10] !== 'T' ? null : at(day, time);
}
