import type { Settings } from '../domain/model';
import { at, dayOf, daysIn, type Day, type Instant, type WallTime } from '../domain/time';
import { instantAt } from '../domain/zone';
import { readSettings } from './shop';
import type { Tx } from './tx';

interface Visit {
  start: WallTime;
  /** Null for a walk-in, and empty for a deleted client. */
  name: string | null;
}

export interface Nights {
  settings: Settings;
  /** Each alert's moment, with the day after it and what is booked on that day. */
  nights: { at: Instant; day: Day; visits: Visit[] }[];
  /** The night after the last. */
  lapsesAt: Instant;
}

const NIGHTS_AHEAD = 7;

// Android can be this late with an alert, and opening the app meanwhile must not lose it.
const GRACE_MIN = 60;

export async function readNights(tx: Tx): Promise<Nights> {
  const settings = await readSettings(tx);
  const { now, zone } = tx;
  const nextListed = (after: WallTime): Day => dayOf(after - settings.alertTime) + 2;
  const eveOf = (day: Day): Instant => instantAt(at(day - 1, settings.alertTime), zone);
  const from = nextListed(now - GRACE_MIN);
  const to = nextListed(now) + NIGHTS_AHEAD - 1;
  const visits = await tx.all<Visit>(
    `SELECT start, (SELECT name FROM clients WHERE id = clientId) AS name FROM appointments
     WHERE start >= ? AND start < ? AND status = 'booked' ORDER BY start`,
    [at(from), at(to + 1)],
  );
  return {
    settings,
    nights: daysIn({ from, to }).map((day) => ({
      at: eveOf(day),
      day,
      visits: visits.filter(({ start }) => dayOf(start) === day),
    })),
    lapsesAt: eveOf(to + 1),
  };
}
