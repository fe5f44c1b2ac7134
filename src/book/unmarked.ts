import type { Booking } from '../domain/model';
import { setStatus } from './appointments';
import { selectBookings } from './bookings';
import { IN_SCOPE, scopeParams, type Scope } from './scope';
import type { Tx } from './tx';

// `isUnmarked`, as SQL.
const UNMARKED = `${IN_SCOPE} AND status = 'booked' AND end <= ?4`;

export async function countUnmarked(tx: Tx, scope: Scope): Promise<number> {
  const { count } = await tx.one<{ count: number }>(
    `SELECT count(*) AS count FROM appointments WHERE ${UNMARKED}`,
    [...scopeParams(scope), tx.now],
  );
  return count;
}

/** Newest first. */
export const listUnmarked = (tx: Tx, page: Scope & { limit: number }): Promise<Booking[]> =>
  selectBookings(tx, `WHERE ${UNMARKED} ORDER BY start DESC LIMIT ?5`, [
    ...scopeParams(page),
    tx.now,
    page.limit,
  ]);

export async function markAllDone(tx: Tx, scope: Scope): Promise<void> {
  const rows = await tx.all<{ id: string }>(`SELECT id FROM appointments WHERE ${UNMARKED}`, [
    ...scopeParams(scope),
    tx.now,
  ]);
  await setStatus(tx, { ids: rows.map(({ id }) => id), status: 'done' });
}
