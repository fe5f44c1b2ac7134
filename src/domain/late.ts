import { busySpans, type Placement } from './busy';
import type { WallTime } from './time';

// Once the day has begun, an empty chair for longer than this absorbs any delay.
const NEXT_CLIENT_WITHIN_MIN = 60;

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
  const queue = bookings.filter(({ status, end }) => status === 'booked' && end + minutes > now);
  const [first] = queue;
  const dayBegun = bookings.some(({ start }) => start < now);
  if (!first || (dayBegun && first.start > now + NEXT_CLIENT_WITHIN_MIN)) return [];

  const inChair = first.start < now;
  const delayed = [];
  let busyUntil = inChair ? freeAgain(first) : first.start;
  let by = minutes;
  for (const booking of queue.slice(inChair ? 1 : 0)) {
    by -= Math.max(0, booking.start - busyUntil);
    if (by <= 0) break;
    delayed.push({ booking, by });
    busyUntil = Math.max(busyUntil, freeAgain(booking));
  }
  return delayed;
}
