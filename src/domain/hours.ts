import { merge, subtract, totalLength, type Span } from './spans';
import { at, weekdayOf, type Day, type TimeOfDay } from './time';

export interface DayHours {
  open: TimeOfDay;
  close: TimeOfDay;
  /** In minutes since midnight. */
  breaks: Span[];
}

/** Seven entries, Monday first. Null is a closed day. */
export type Week = (DayHours | null)[];

export type HoursFault =
  'closesBeforeOpening' | 'endsBeforeStart' | 'breakOutsideHours' | 'breaksOverlap';

const nineTo = (hour: number): DayHours => ({ open: 9 * 60, close: hour * 60, breaks: [] });

export const DEFAULT_WEEK: Week = [...[19, 19, 19, 19, 19, 14].map(nineTo), null];

export function hoursFault({ open, close, breaks }: DayHours): HoursFault | null {
  if (close <= open) return 'closesBeforeOpening';
  if (breaks.some(({ start, end }) => end <= start)) return 'endsBeforeStart';
  if (breaks.some(({ start, end }) => start <= open || end >= close)) return 'breakOutsideHours';
  return totalLength(merge(breaks)) < totalLength(breaks) ? 'breaksOverlap' : null;
}

/** The working stretches between breaks, in minutes since midnight. */
export const shiftsOf = (hours: DayHours | null | undefined): Span[] =>
  hours ? subtract([{ start: hours.open, end: hours.close }], hours.breaks) : [];

/** The same for one day, as wall times. */
export const shiftsOn = (week: Week, day: Day): Span[] =>
  shiftsOf(week[weekdayOf(day)]).map(({ start, end }) => ({
    start: at(day, start),
    end: at(day, end),
  }));
