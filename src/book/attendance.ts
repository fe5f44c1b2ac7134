import { totalLength } from '../domain/spans';
import { at, dayOf, type Day, type WallTime } from '../domain/time';
import { wallAt } from '../domain/zone';
import { readOpenHours } from './availability';
import { listBarbers } from './barbers';
import { DONE_IN_SCOPE, IN_SCOPE, scopeParams, type Scope } from './scope';
import type { Tx } from './tx';

interface Turnout {
  noShows: number;
  /** The length of the active barbers' appointments up to today, cancelled ones aside. */
  bookedMin: number;
}

interface Clientele {
  /** Clients whose first done appointment in the shop falls in the period. */
  newClients: number;
  returningClients: number;
}

interface Attendance extends Turnout, Clientele {
  openMin: number;
}

type Query = Scope & { today: Day };

const readTurnout = (tx: Tx, query: Query): Promise<Turnout> =>
  tx.one(
    `SELECT total(status = 'noshow') AS noShows, total(end - start) FILTER
       (WHERE start < ?4 AND barberId NOT IN (SELECT id FROM barbers WHERE NOT active)) AS bookedMin
     FROM appointments WHERE ${IN_SCOPE} AND status <> 'cancelled'`,
    [...scopeParams(query), at(query.today + 1)],
  );

const readClientele = (tx: Tx, scope: Scope): Promise<Clientele> =>
  tx.one(
    `WITH seen AS MATERIALIZED (
       SELECT EXISTS (SELECT 1 FROM appointments
         WHERE clientId = visitor AND start < ?1 AND status = 'done') AS known
       FROM (SELECT DISTINCT clientId AS visitor FROM appointments INDEXED BY appointmentsByStart
         WHERE ${DONE_IN_SCOPE} AND clientId IS NOT NULL))
     SELECT total(NOT known) AS newClients, total(known) AS returningClients FROM seen`,
    scopeParams(scope),
  );

/** A barber's hours count from the day they were added, or from an earlier appointment in the period. */
async function openMinutes(tx: Tx, scope: Scope): Promise<number> {
  const firstDays = new Map<string, Day>();
  for (const { id, createdAt } of await listBarbers(tx)) {
    const added = dayOf(wallAt(Date.parse(createdAt), tx.zone));
    const [first] = await tx.all<{ start: WallTime }>(
      `SELECT start FROM appointments WHERE ${IN_SCOPE} ORDER BY start LIMIT 1`,
      scopeParams({ from: scope.from, to: Math.min(scope.to, added), barberId: id }),
    );
    firstDays.set(id, first ? dayOf(first.start) : added);
  }
  let minutes = 0;
  for (const { day, barberId, open } of await readOpenHours(tx, scope))
    if (day >= (firstDays.get(barberId) ?? day)) minutes += totalLength(open);
  return minutes;
}

/** Who came, and how full the chairs were. */
export async function readAttendance(tx: Tx, query: Query): Promise<Attendance> {
  return {
    ...(await readTurnout(tx, query)),
    ...(await readClientele(tx, query)),
    openMin: await openMinutes(tx, { ...query, to: Math.min(query.to, query.today) }),
  };
}
