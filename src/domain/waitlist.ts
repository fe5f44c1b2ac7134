import * as v from 'valibot';
import { freeSlots, type Availability, type Slot } from './availability';
import { gapsIn, type Gap } from './gaps';
import type { Timing } from './model';
import { id, LAST_DAY, MAX_LINES, whole } from './schemas';
import { clip, merge, subtract, type Span } from './spans';
import { at, DAY, type Day, type TimeOfDay, type WallTime } from './time';

export const PARTS_OF_DAY = ['any', 'morning', 'afternoon', 'evening'] as const;
type PartOfDay = (typeof PARTS_OF_DAY)[number];

const NOON = 12 * 60;
const EVENING = 17 * 60;

/** When an appointment may start. */
const HOURS: Record<PartOfDay, Span> = {
  any: { start: 0, end: DAY },
  morning: { start: 0, end: NOON },
  afternoon: { start: NOON, end: EVENING },
  evening: { start: EVENING, end: DAY },
};

export const partOfDayAt = (time: TimeOfDay): PartOfDay =>
  time < NOON ? 'morning' : time < EVENING ? 'afternoon' : 'evening';

export const wantSchema = v.object({
  /** Null is any barber. */
  barberId: v.nullable(id),
  serviceIds: v.pipe(v.array(id), v.maxLength(MAX_LINES, 'tooManyServices')),
  days: v.pipe(
    v.array(whole(0, LAST_DAY, 'badDate')),
    v.nonEmpty('required'),
    v.transform((days) => [...new Set(days)].sort((a, b) => a - b)),
  ),
  partOfDay: v.picklist(PARTS_OF_DAY),
});

/** What a client is waiting for. */
export type Want = v.InferOutput<typeof wantSchema>;

/** The wanted days whose wanted part is not over. With none left, the wait has ended. */
export const daysLeft = (
  { days, partOfDay }: Pick<Want, 'days' | 'partOfDay'>,
  now: WallTime,
): Day[] => days.filter((day) => at(day, HOURS[partOfDay].end) > now);

// Finer than the slot step, since a cancellation can free 10:50–11:20 between two bookings.
const GRID_MIN = 5;
const LONG_VISIT_MIN = 60;

/** Open time is still ahead, but bookings leave no room in it for the longest service, or for an hour. */
export function isFull(
  day: readonly Availability[],
  services: readonly Timing[],
  now: WallTime,
): boolean {
  const longest = Math.max(GRID_MIN, ...services.map(({ durationMin }) => durationMin));
  const hasRoom = (own: readonly Availability[]): boolean =>
    gapsIn(own, now, Math.min(longest, LONG_VISIT_MIN)).length > 0;
  return !hasRoom(day) && hasRoom(day.map((own) => ({ ...own, free: own.open })));
}

interface Fit extends Pick<Want, 'barberId' | 'days' | 'partOfDay'> {
  lines: readonly Timing[];
  stepMin: number;
  now: WallTime;
}

/** The stretches within which the wanted appointment could start. */
export function openingsFor(availability: readonly Availability[], fit: Fit): Gap[] {
  const { barberId, days, partOfDay, stepMin, now } = fit;
  const bare = { durationMin: stepMin, processingAfterMin: 0, processingMin: 0, cleanupMin: 0 };
  const lines = fit.lines.length > 0 ? fit.lines : [bare];
  return availability
    .filter((own) => own.barberId === (barberId ?? own.barberId) && days.includes(own.day))
    .flatMap((own) => {
      const { start, end } = HOURS[partOfDay];
      const starts = freeSlots([own], { lines, stepMin: GRID_MIN, now, usableMin: 0 }).map(
        (slot) => ({ start: slot.start, end: slot.start + GRID_MIN }),
      );
      return clip(merge(starts), { start: at(own.day, start), end: at(own.day, end) }).map(
        (span) => ({ ...span, barberId: own.barberId }),
      );
    });
}

export type Offer = Pick<Slot, 'start' | 'barberId'>;

/** The openings' times on the slot step, in order. One too tight for the step gives its own start. */
export function offersIn(openings: readonly Gap[], stepMin: number): Offer[] {
  const offers = new Map<WallTime, Offer>();
  for (const { barberId, start: first, end } of openings) {
    const last = end - GRID_MIN;
    const round = Math.ceil(first / stepMin) * stepMin;
    for (let start = round <= last ? round : first; start <= last; start += stepMin) {
      if (!offers.has(start)) offers.set(start, { start, barberId });
    }
  }
  return [...offers.values()].sort((a, b) => a.start - b.start);
}

export const stillOpen = (seen: readonly Span[], openings: readonly Span[]): Span[] =>
  subtract(seen, subtract(seen, openings));

export interface Match {
  /** The first few times that have come free or, failing those, that fit at all. */
  offers: Offer[];
  /** Time has come free since the owner last saw what was open. */
  isNews: boolean;
  /** Some of what they saw has since gone. */
  outdated: boolean;
}

const MOST_OFFERS = 6;

export function matchOf(openings: readonly Gap[], seen: readonly Span[], stepMin: number): Match {
  const unseen = openings.flatMap((opening) =>
    subtract([opening], seen).map((span) => ({ ...opening, ...span })),
  );
  const news = offersIn(unseen, stepMin);
  const isNews = news.length > 0;
  return {
    offers: (isNews ? news : offersIn(openings, stepMin)).slice(0, MOST_OFFERS),
    isNews,
    outdated: subtract(seen, openings).length > 0,
  };
}
