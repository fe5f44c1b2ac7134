import { rhythmOf, usualOf, type Usual } from '../domain/habits';
import type { Client } from '../domain/model';
import type { Money } from '../domain/money';
import { DAY, type Day, type WallTime } from '../domain/time';
import { selectBookings } from './bookings';
import { getClient } from './clients';
import type { Tx } from './tx';

export interface Habits {
  /** Done appointments. */
  visits: number;
  spent: Money;
  noShows: number;
  lastVisit: WallTime | null;
  /** The median days between visits. */
  rhythmDays: number | null;
  /** May name a service or barber that has since been archived. */
  usual: Usual | null;
}

// Enough to outvote a one-off, and few enough to follow a change of style.
const RECENT_VISITS = 6;

export async function clientHabits(tx: Tx, clientId: string): Promise<Habits> {
  const { days, ...totals } = await tx.one<Omit<Habits, 'rhythmDays' | 'usual'> & { days: string }>(
    `SELECT count(*) AS visits, coalesce(sum(totalPrice), 0) AS spent, max(start) AS lastVisit,
       json_group_array(start / ${DAY}) AS days,
       (SELECT count(*) FROM appointments WHERE clientId = ?1 AND status = 'noshow') AS noShows
     FROM appointments WHERE clientId = ?1 AND status = 'done'`,
    [clientId],
  );
  const recent = await selectBookings(
    tx,
    `WHERE a.clientId = ? AND a.status IN ('done', 'booked') ORDER BY a.start DESC LIMIT ${RECENT_VISITS}`,
    [clientId],
  );
  return { ...totals, rhythmDays: rhythmOf(JSON.parse(days) as Day[]), usual: usualOf(recent) };
}

export type Profile = Client & Habits;

export async function readProfile(tx: Tx, id: string): Promise<Profile | null> {
  const [client, habits] = await Promise.all([getClient(tx, id), clientHabits(tx, id)]);
  return client && { ...client, ...habits };
}
