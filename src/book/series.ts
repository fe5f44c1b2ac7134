import type { Booking } from '../domain/model';
import { Refusal } from '../domain/refusal';
import { repeatStarts, type Repeat } from '../domain/repeats';
import { dayOf } from '../domain/time';
import { bookAppointment, type NewAppointment } from './appointments';
import { getBooking, selectBookings } from './bookings';
import type { Tx } from './tx';

/** Books every occurrence as an ordinary appointment. They share the first one's id as their series. */
export async function bookSeries(
  tx: Tx,
  { id = tx.newId(), repeat, ...draft }: NewAppointment & { repeat: Repeat },
): Promise<string> {
  const starts = repeatStarts(draft.start, repeat, dayOf(tx.now));
  if (typeof starts === 'string') throw new Refusal(starts);
  if (await getBooking(tx, id)) return id;
  await bookAppointment(tx, { ...draft, id, seriesId: id });
  const { clientId } = await tx.one<Pick<Booking, 'clientId'>>(
    'SELECT clientId FROM appointments WHERE id = ?',
    [id],
  );
  for (const start of starts.slice(1))
    await bookAppointment(tx, { ...draft, client: clientId, start, seriesId: id });
  return id;
}

/** The later occurrences of a repeat that are still booked. */
export const followingInSeries = (
  tx: Tx,
  { seriesId, start }: Pick<Booking, 'seriesId' | 'start'>,
): Promise<Booking[]> =>
  selectBookings(
    tx,
    `WHERE a.seriesId = ? AND a.start > ? AND a.status = 'booked' ORDER BY a.start`,
    [seriesId, start],
  );
