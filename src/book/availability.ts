import {
  availability,
  freeSlots,
  type Availability,
  type Diary,
  type Slot,
} from '../domain/availability';
import type { Placement } from '../domain/busy';
import { shortestService } from '../domain/lines';
import type { Timing } from '../domain/model';
import { subtract } from '../domain/spans';
import { at, dayOf, type DayRange } from '../domain/time';
import { skippedSpans } from '../domain/zone';
import { listBarbers } from './barbers';
import { placementsDuring } from './bookings';
import { exceptionsOn } from './exceptions';
import { listServices } from './services';
import { readSettings } from './shop';
import type { Tx } from './tx';

export interface AvailabilityQuery extends DayRange {
  /** Absent or null is every active barber. */
  barberId?: string | null;
  /** An appointment being moved, whose own time counts as free. */
  ignoreId?: string;
}

async function emptyDiary(tx: Tx, { from, to, barberId }: AvailabilityQuery): Promise<Diary> {
  const [{ week }, barbers, exceptions] = await Promise.all([
    readSettings(tx),
    listBarbers(tx),
    exceptionsOn(tx, { from, to }),
  ]);
  return {
    from,
    to,
    week,
    barbers: barbers.filter(({ id, active }) => active && id === (barberId ?? id)),
    exceptions,
    bookings: [],
    skipped: skippedSpans({ from, to }, tx.zone),
  };
}

/** Open and free time for each barber on each day. */
export async function readAvailability(tx: Tx, query: AvailabilityQuery): Promise<Availability[]> {
  const [diary, taken] = await Promise.all([
    emptyDiary(tx, query),
    // The day after is read too, since a late slot's clean-up can run into it.
    placementsDuring(tx, { start: at(query.from), end: at(query.to + 2) }),
  ]);
  return availability({ ...diary, bookings: taken.filter(({ id }) => id !== query.ignoreId) });
}

/** The same days as if nothing were booked. */
export async function readOpenHours(tx: Tx, query: AvailabilityQuery): Promise<Availability[]> {
  return availability(await emptyDiary(tx, query));
}

/** Those of the placements that do not lie wholly in their barber's open time. */
export async function outsideHours(tx: Tx, placements: readonly Placement[]): Promise<Placement[]> {
  if (placements.length === 0) return [];
  const days = placements.flatMap(({ start, end }) => [dayOf(start), dayOf(end)]);
  const hours = await readOpenHours(tx, { from: Math.min(...days), to: Math.max(...days) });
  return placements.filter((placement) => {
    const near = hours.filter(
      ({ day, barberId }) =>
        barberId === placement.barberId && Math.abs(day - dayOf(placement.start)) <= 1,
    );
    return (
      subtract(
        [placement],
        near.flatMap(({ open }) => open),
      ).length > 0
    );
  });
}

export interface SlotQuery extends AvailabilityQuery {
  /** The services to fit. Absent means the shortest active service; empty means one slot step. */
  lines?: readonly Timing[];
}

/** Future start times, in order, that save without a clash. */
export async function findFreeSlots(tx: Tx, query: SlotQuery): Promise<Slot[]> {
  const [{ slotStepMin: stepMin }, services, days] = await Promise.all([
    readSettings(tx),
    listServices(tx),
    readAvailability(tx, query),
  ]);
  const shortest = shortestService(services);
  return freeSlots(days, {
    lines: query.lines ?? (shortest ? [shortest] : []),
    stepMin,
    now: tx.now,
    usableMin: shortest?.durationMin ?? stepMin,
  });
}
