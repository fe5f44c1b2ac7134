import { busySpans, clashes, type Placement } from '../domain/busy';
import type { Booking } from '../domain/model';
import { bookingsDuring, getBookings } from './bookings';
import type { Tx } from './tx';

export interface Clash {
  placement: Placement;
  /** The booking in the way, where it would then stand. */
  taken: Booking;
}

/** Every clash there would be once all the placements, new or moved, stand where proposed. */
export async function findClashes(tx: Tx, placements: readonly Placement[]): Promise<Clash[]> {
  const proposed = new Map(placements.map((placement) => [placement.id, placement]));
  const saved = await getBookings(
    tx,
    placements.flatMap(({ id }) => id ?? []),
  );
  const moved = saved.map((booking): Booking => {
    const { start, end, barberId, status = 'booked' } = proposed.get(booking.id) ?? booking;
    return { ...booking, start, end, barberId, status };
  });

  const found: Clash[] = [];
  const checked = new Set<string | undefined>();
  for (const placement of placements) {
    // Two of the placements that clash with each other are listed once.
    checked.add(placement.id);
    const end = busySpans(placement).at(-1)?.end;
    if (end === undefined) continue;
    const staying = (await bookingsDuring(tx, { start: placement.start, end })).filter(
      ({ id }) => !proposed.has(id),
    );
    for (const taken of [...staying, ...moved.filter(({ id }) => !checked.has(id))]) {
      if (clashes(placement, taken)) found.push({ placement, taken });
    }
  }
  return found;
}
