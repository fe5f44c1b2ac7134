import type { Booking, Client } from '../domain/model';
import { at, type DayRange } from '../domain/time';
import { selectBookings } from './bookings';
import type { Tx } from './tx';

export type ExportedClient = Pick<Client, 'name' | 'phone' | 'notes' | 'rating'>;

export const allClients = (tx: Tx): Promise<ExportedClient[]> =>
  tx.all('SELECT name, phone, notes, rating FROM clients WHERE deleted = 0 ORDER BY folded');

export async function countBookings(tx: Tx, { from, to }: DayRange): Promise<number> {
  const { count } = await tx.one<{ count: number }>(
    'SELECT count(*) AS count FROM appointments WHERE start >= ? AND start < ?',
    [at(from), at(to + 1)],
  );
  return count;
}

interface PagedQuery extends DayRange {
  take: (page: Booking[], fraction: number) => Promise<void> | void;
}

const PAGE = 500;

/** Hands over the period's bookings a page at a time, so that memory does not grow with the book. */
export async function pageBookings(tx: Tx, { from, to, take }: PagedQuery): Promise<void> {
  const total = await countBookings(tx, { from, to });
  let last = { start: at(from), id: '' };
  for (let done = 0; done < total; done += PAGE) {
    const page = await selectBookings(
      tx,
      `WHERE a.start >= ?1 AND a.start < ?3 AND (a.start > ?1 OR a.id > ?2) ORDER BY a.start, a.id LIMIT ${PAGE}`,
      [last.start, last.id, at(to + 1)],
    );
    await take(page, done / total);
    last = page.at(-1) ?? last;
  }
}
