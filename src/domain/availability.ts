import { busySpans, type Placement } from './busy';
import { shiftsOn, type Week } from './hours';
import { totalDuration } from './lines';
import type { Barber, Exception, Timing } from './model';
import { clip, merge, subtract, type Span } from './spans';
import { at, dayOf, type Day, type DayRange, type WallTime } from './time';

/** Everything that decides who is free on a range of days. */
export interface Diary extends DayRange {
  week: Week;
  barbers: readonly Pick<Barber, 'id' | 'week'>[];
  exceptions: readonly Pick<Exception, 'barberId' | 'kind' | 'start' | 'end'>[];
  bookings: readonly Placement[];
  /** Times that the clock jumps over. */
  skipped: readonly Span[];
}

/** One barber's day. Each list is sorted and lies inside the one before it. */
export interface Availability {
  day: Day;
  barberId: string;
  /** Weekly hours less breaks, plus one-off openings. */
  shifts: Span[];
  /** The shifts less time off. */
  open: Span[];
  /** The open time less busy time. */
  free: Span[];
  /** Busy time on this day and the next, inside the hours or not. */
  busy: Span[];
}

function busyByDay(bookings: readonly Placement[], barberId: string): Map<Day, Span[]> {
  const byDay = new Map<Day, Span[]>();
  for (const booking of bookings) {
    if (booking.barberId !== barberId) continue;
    for (const span of busySpans(booking)) {
      for (let day = dayOf(span.start); at(day) < span.end; day++) {
        const spans = byDay.get(day);
        if (spans) spans.push(span);
        else byDay.set(day, [span]);
      }
    }
  }
  return byDay;
}

/** The one availability function: free times, the booking form and the agenda all start here. */
export function availability(diary: Diary): Availability[] {
  const days: Availability[] = [];
  for (const { id: barberId, week } of diary.barbers) {
    const own = diary.exceptions.filter((one) => (one.barberId ?? barberId) === barberId);
    const openings = own.filter(({ kind }) => kind === 'open');
    const away = [...own.filter(({ kind }) => kind === 'off'), ...diary.skipped];
    const taken = busyByDay(diary.bookings, barberId);
    for (let day = diary.from; day <= diary.to; day++) {
      const wholeDay = { start: at(day), end: at(day + 1) };
      const shifts = merge([...shiftsOn(week ?? diary.week, day), ...clip(openings, wholeDay)]);
      const open = subtract(shifts, clip(away, wholeDay));
      const today = taken.get(day) ?? [];
      const busy = today.concat(taken.get(day + 1) ?? []);
      days.push({ day, barberId, shifts, open, free: subtract(open, today), busy });
    }
  }
  return days;
}

export interface SlotRequest {
  /** The services to fit. None means one slot step. */
  lines: readonly Timing[];
  stepMin: number;
  /** Nothing earlier is offered. */
  now: WallTime;
  /** A leftover gap shorter than this cannot be sold. */
  usableMin: number;
}

export interface Slot {
  start: WallTime;
  barberId: string;
  /** Booking it leaves no unusable gap before or after. */
  snug: boolean;
}

const holding = (spans: readonly Span[], start: number, end: number): Span | undefined =>
  spans.find((span) => span.start <= start && end <= span.end);

/** Start times, aligned to each shift's opening, at which the services save without a clash. */
export function freeSlots(days: readonly Availability[], request: SlotRequest): Slot[] {
  const { lines, stepMin, now, usableMin } = request;
  const length = totalDuration(lines, stepMin);
  const needs = busySpans({ start: 0, end: length, lines });
  const firstWork = Math.min(needs[0]?.end ?? length, length);
  const reach = needs[needs.length - 1]?.end ?? length;
  const unbroken = firstWork === length && reach === length;
  const sellable = (gap: number): boolean => gap <= 0 || gap >= usableMin;

  // The client must be out by closing. Clean-up may run past it, but never into another booking,
  // nor beyond the two days whose bookings are known.
  const restFits = ({ day, open, busy }: Availability, start: WallTime): boolean =>
    holding(open, start, start + length) !== undefined &&
    start + reach <= at(day + 2) &&
    needs.every(
      (need) =>
        !busy.some((span) => span.start < start + need.end && start + need.start < span.end),
    );

  const slots: Slot[] = [];
  for (const day of days) {
    for (const gap of day.free) {
      const opening = holding(day.shifts, gap.start, gap.end)?.start ?? gap.start;
      const first = opening + Math.ceil((Math.max(gap.start, now) - opening) / stepMin) * stepMin;
      for (let start = first; start + firstWork <= gap.end; start += stepMin) {
        if (!unbroken && !restFits(day, start)) continue;
        const end = start + reach;
        const lastGap = unbroken ? gap : holding(day.free, end, end);
        const snug =
          sellable(start - Math.max(gap.start, now)) && sellable((lastGap?.end ?? end) - end);
        slots.push({ start, barberId: day.barberId, snug });
      }
    }
  }
  return slots.sort((a, b) => a.start - b.start);
}

/** For "any barber": keeps the first barber's slot at each time. */
export const oncePerTime = (slots: readonly Slot[]): Slot[] =>
  slots.filter((slot, index) => slot.start !== slots[index - 1]?.start);

/** The few slots closest to a wanted time, in order of time. */
export const nearestSlots = (slots: readonly Slot[], wanted: WallTime, count: number): Slot[] =>
  oncePerTime(slots)
    .sort((a, b) => Math.abs(a.start - wanted) - Math.abs(b.start - wanted))
    .slice(0, count)
    .sort((a, b) => a.start - b.start);
