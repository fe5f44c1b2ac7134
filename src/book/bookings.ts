import type { Placement } from '../domain/busy';
import type { Booking, ClientSummary, Line } from '../domain/model';
import { MAX_CLEANUP_MIN, MAX_LINES } from '../domain/schemas';
import type { Span } from '../domain/spans';
import { at, DAY, type DayRange } from '../domain/time';
import type { SqlValue } from '../ports/database';
import { LIST, type Stored } from './rows';
import type { Tx } from './tx';

const TIMING = `'durationMin', durationMin, 'processingAfterMin', processingAfterMin,
  'processingMin', processingMin, 'cleanupMin', cleanupMin`;

const SELECT_BOOKINGS = `
  SELECT a.*,
    (SELECT json_group_array(json_object(
        'serviceId', serviceId, 'name', name, 'price', price, ${TIMING}) ORDER BY position)
      FROM lines WHERE appointmentId = a.id) AS lines,
    (SELECT json_object('id', id, 'name', name, 'phone', phone, 'rating', rating,
        'deleted', json(iif(deleted, 'true', 'false')))
      FROM clients WHERE id = a.clientId) AS client
  FROM appointments a`;

/** Whole bookings in one statement. `clauses` follows `FROM appointments a`. */
export async function selectBookings(
  tx: Tx,
  clauses: string,
  params: SqlValue[],
): Promise<Booking[]> {
  const rows = await tx.all<Stored<Booking>>(`${SELECT_BOOKINGS} ${clauses}`, params);
  return rows.map((row) => ({
    ...row,
    lines: JSON.parse(row.lines) as Line[],
    client: row.client === null ? null : (JSON.parse(row.client) as ClientSummary),
  }));
}

export const getBookings = (tx: Tx, ids: readonly string[]): Promise<Booking[]> =>
  selectBookings(tx, `WHERE a.id IN ${LIST} ORDER BY +a.start`, [JSON.stringify(ids)]);

export async function getBooking(tx: Tx, id: string): Promise<Booking | null> {
  return (await getBookings(tx, [id]))[0] ?? null;
}

/** The bookings that start on those days, whatever their status. */
export const bookingsOn = (tx: Tx, { from, to }: DayRange): Promise<Booking[]> =>
  selectBookings(tx, 'WHERE a.start >= ? AND a.start < ? ORDER BY a.start, a.createdAt, a.id', [
    at(from),
    at(to + 1),
  ]);

// No booking keeps a barber busy for longer. The bound keeps the index from scanning all history.
const LONGEST_REACH = DAY + MAX_LINES * MAX_CLEANUP_MIN;

const DURING = `
  WHERE a.start > ?1 - ${LONGEST_REACH} AND a.start < ?2 AND a.status <> 'cancelled'
    AND (a.end > ?1 OR a.end + (SELECT total(cleanupMin) FROM lines WHERE appointmentId = a.id) > ?1)
  ORDER BY a.start`;

/** The bookings, cancelled ones aside, whose time or clean-up reaches into the span. */
export const bookingsDuring = (tx: Tx, { start, end }: Span): Promise<Booking[]> =>
  selectBookings(tx, DURING, [start, end]);

/** The same, with only what decides busy time. Lines are left out unless one has processing or clean-up. */
export async function placementsDuring(tx: Tx, { start, end }: Span): Promise<Placement[]> {
  const { json } = await tx.one<{ json: string }>(
    `SELECT json_group_array(json_object('id', id, 'barberId', barberId, 'start', start, 'end', end, 'lines',
       json(coalesce((SELECT json_group_array(json_object(${TIMING}) ORDER BY position)
         FROM lines WHERE appointmentId = a.id HAVING total(processingMin + cleanupMin) > 0), '[]')))) AS json
     FROM appointments a ${DURING}`,
    [start, end],
  );
  return JSON.parse(json) as Placement[];
}
