import { busySpans, type Placement } from './busy';
import type { WallTime } from './time';

// After this long an unmarked booking is taken to be over, not overrunning.
const OVERRUN_MIN = 30;
// Once the day has begun, a chair that stays empty for longer than this absorbs any delay.
const IDLE_MIN = 60;

const freeAgain = (booking: Placement): WallTime => busySpans(booking).at(-1)?.end ?? booking.end;

/**
 * Which of one barber's bookings, given in order, must wait and for how long. Whoever is in the
 * chair stays put, and each gap after them takes its length off the delay.
 */
export function delays<Item extends Placement>(
  bookings: readonly Item[],
  now: WallTime,
  minutes: number,
): { booking: Item; by: number }[] {
  const booked = bookings.filter(({ status }) => status === 'booked');
  const waiting = booked.filter(({ start }) => start > now);
  const seated = booked.filter(({ start, end }) => start <= now && now < end + OVERRUN_MIN);
  const [next] = waiting;
  if (!next) return [];
  const dayBegun = bookings.some(({ start }) => start <= now);
  if (seated.length === 0 && dayBegun && next.start > now + IDLE_MIN) return [];

  const delayed = [];
  let busyUntil = seated.length > 0 ? Math.max(...seated.map(freeAgain)) : next.start;
  let by = minutes;
  for (const booking of waiting) {
    by -= Math.max(0, booking.start - busyUntil);
    if (by <= 0) break;
    delayed.push({ booking, by });
    busyUntil = Math.max(busyUntil, freeAgain(booking));
  }
  return delayed;
}
