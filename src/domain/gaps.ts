import type { Availability } from './availability';
import { totalLength, type Span } from './spans';
import type { WallTime } from './time';

export interface Gap extends Span {
  barberId: string;
}

// A gap that has already begun is offered from the next quarter hour.
const ROUND_TO_MIN = 15;

/** Free stretches still ahead that are long enough to sell, in order. */
export function gapsIn(days: readonly Availability[], now: WallTime, usableMin: number): Gap[] {
  const soonest = Math.ceil(now / ROUND_TO_MIN) * ROUND_TO_MIN;
  return days
    .flatMap(({ barberId, free }) =>
      free.map(({ start, end }) => ({ barberId, start: Math.max(start, soonest), end })),
    )
    .filter(({ start, end }) => end - start >= usableMin)
    .sort((a, b) => a.start - b.start || b.end - a.end);
}

/** Who is free at that moment, the one who stays free longest first. */
export const freeAt = (days: readonly Availability[], moment: WallTime): string[] =>
  days
    .flatMap(({ barberId, free }) =>
      free
        .filter(({ start, end }) => start <= moment && moment < end)
        .map(({ end }) => ({ barberId, end })),
    )
    .sort((a, b) => b.end - a.end)
    .map(({ barberId }) => barberId);

/** The share of open time that is taken, from 0 to 1. Null when nobody works. */
export function fullness(days: readonly Availability[]): number | null {
  const open = totalLength(days.flatMap((day) => day.open));
  return open === 0 ? null : 1 - totalLength(days.flatMap((day) => day.free)) / open;
}
