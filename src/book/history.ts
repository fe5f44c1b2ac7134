import type { Booking, ClientSummary } from '../domain/model';
import { DAY, type WallTime } from '../domain/time';
import { selectBookings } from './bookings';
import type { Tx } from './tx';

export interface History {
  /** Booked and still ahead, soonest first. */
  coming: Booking[];
  /** Everything else, newest first. */
  past: Booking[];
}

export async function clientHistory(
  tx: Tx,
  { id, limit }: { id: string; limit: number },
): Promise<History> {
  const isComing = `(a.status = 'booked' AND a.start >= ?)`;
  return {
    coming: await selectBookings(tx, `WHERE a.clientId = ? AND ${isComing} ORDER BY a.start`, [
      id,
      tx.now,
    ]),
    past: await selectBookings(
      tx,
      `WHERE a.clientId = ? AND NOT ${isComing} ORDER BY a.start DESC LIMIT ?`,
      [id, tx.now, limit],
    ),
  };
}

const LOOK_BACK = 70 * DAY;
const SUGGESTED = 5;

/** Recent clients with nothing booked, first those who come on that weekday, at that hour, to that barber. */
export async function likelyClients(
  tx: Tx,
  { start, barberId }: { start: WallTime; barberId: string },
): Promise<ClientSummary[]> {
  const rows = await tx.all<Omit<ClientSummary, 'deleted'>>(
    `WITH recent AS MATERIALIZED (
       SELECT clientId, max(start) AS lastVisit, sum(1 + (barberId = ?2) + 2 * (start / ${DAY} % 7 = ?1 / ${DAY} % 7)
         + 2 * (abs(start % ${DAY} - ?1 % ${DAY}) <= 90)) AS score
       FROM appointments INDEXED BY appointmentsByStart
       WHERE start BETWEEN ?3 - ${LOOK_BACK} AND ?3 AND status = 'done' GROUP BY clientId ORDER BY score DESC LIMIT 100)
     SELECT id, name, phone, rating FROM recent JOIN clients ON id = recent.clientId
     WHERE deleted = 0 AND NOT EXISTS
       (SELECT 1 FROM appointments WHERE clientId = recent.clientId AND start > ?3 AND status = 'booked')
     ORDER BY score DESC, lastVisit DESC LIMIT ${SUGGESTED}`,
    [start, barberId, tx.now],
  );
  return rows.map((row) => ({ ...row, deleted: false }));
}
