import { availability, freeSlots, type Availability, type Slot } from '../domain/availability';
import type { Exception, Shop, Timing } from '../domain/model';
import { at, type DayRange } from '../domain/time';
import { skippedSpans } from '../domain/zone';
import { bookingsDuring } from './bookings';
import { readShop } from './shop';
import type { Tx } from './tx';

export interface AvailabilityQuery extends DayRange {
  /** Absent or null is every active barber. */
  barberId?: string | null;
  /** An appointment being moved, whose own time counts as free. */
  ignoreId?: string;
}

async function availabilityIn(tx: Tx, shop: Shop, { from, to, barberId, ignoreId }: AvailabilityQuery): Promise<Availability[]> {
  // The day after is read too, since a late slot's clean-up can run into it.
  const bookings = await bookingsDuring(tx, { start: at(from), end: at(to + 2) });
  return availability({
    from,
    to,
    week: shop.settings.week,
    barbers: shop.barbers.filter(({ id, active }) => active && id === (barberId ?? id)),
    exceptions: await tx.all<Exception>('SELECT * FROM exceptions WHERE end > ? AND start < ?', [at(from), at(to + 1)]),
    bookings: bookings.filter(({ id }) => id !== ignoreId),
    skipped: skippedSpans({ from, to }, tx.zone),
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
  const shortest = shop.services
    .filter(({ active }) => active)
    .sort((a, b) => a.durationMin - b.durationMin || a.cleanupMin - b.cleanupMin)
    .slice(0, 1);
  return freeSlots(await availabilityIn(tx, shop, query), {
    lines: query.lines ?? shortest,
    stepMin,
    now: tx.now,
    usableMin: shortest[0]?.durationMin ?? stepMin,
  });
}
