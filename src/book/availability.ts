import {
  availability,
  freeSlots,
  type Availability,
  type Diary,
  type Slot,
} from '../domain/availability';
import type { Placement } from '../domain/busy';
import { shortestService } from '../domain/lines';
import type { Shop, Timing } from '../domain/model';
import { subtract } from '../domain/spans';
import { at, dayOf, type DayRange } from '../domain/time';
import { skippedSpans } from '../domain/zone';
import { placementsDuring } from './bookings';
import { exceptionsOn } from './exceptions';
import { readShop } from './shop';
import type { Tx } from './tx';

export interface AvailabilityQuery extends DayRange {
  /** Absent or null is every active barber. */
  barberId?: string | null;
  /** An appointment being moved, whose own time counts as free. */
  ignoreId?: string;
}

async function emptyDiary(
  tx: Tx,
  shop: Shop,
  { from, to, barberId }: AvailabilityQuery,
): Promise<Diary> {
  return {
    from,
    to,
    week: shop.settings.week,
    barbers: shop.barbers.filter(({ id, active }) => active && id === (barberId ?? id)),
    exceptions: await exceptionsOn(tx, { from, to }),
    bookings: [],
    skipped: skippedSpans({ from, to }, tx.zone),
  };
}

async function availabilityIn(
  tx: Tx,
  shop: Shop,
  query: AvailabilityQuery,
): Promise<Availability[]> {
  // The day after is read too, since a late slot's clean-up can run into it.
  const taken = await placementsDuring(tx, { start: at(query.from), end: at(query.to + 2) });
  return availability({
    ...(await emptyDiary(tx, shop, query)),
    bookings: taken.filter(({ id }) => id !== query.ignoreId),
  });
}

/** The same days as if nothing were booked. */
export async function readOpenHours(tx: Tx, query: AvailabilityQuery): Promise<Availability[]> {
  return availability(await emptyDiary(tx, await readShop(tx), query));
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

/** Open and free time for each barber on each day. */
export async function readAvailability(tx: Tx, query: AvailabilityQuery): Promise<Availability[]> {
  return availabilityIn(tx, await readShop(tx), query);
}

export interface SlotQuery extends AvailabilityQuery {
  /** The services to fit. Absent means the shortest active service; empty means one slot step. */
  lines?: readonly Timing[];
}

/** Future start times, in order, that save without a clash. */
export async function findFreeSlots(tx: Tx, query: SlotQuery): Promise<Slot[]> {
  const shop = await readShop(tx);
  const stepMin = shop.settings.slotStepMin;
  const shortest = shortestService(shop.services);
  return freeSlots(await availabilityIn(tx, shop, query), {
    lines: query.lines ?? (shortest ? [shortest] : []),
    stepMin,
    now: tx.now,
    usableMin: shortest?.durationMin ?? stepMin,
  });
}
