import type { Availability } from '../domain/availability';
import { fullness } from '../domain/gaps';
import type { Booking, Exception } from '../domain/model';
import { at, DAY, daysIn, type DayRange } from '../domain/time';
import { readAvailability } from './availability';
import { bookingsOn, selectBookings } from './bookings';
import { exceptionsOn } from './exceptions';
import type { Tx } from './tx';

export interface AgendaQuery extends DayRange {
  /** Null is every barber. */
  barberId: string | null;
}

export interface Agenda {
  /** Those that start on these days, and so count on them. */
  bookings: Booking[];
  /** Those from the day before that run past midnight. */
  overnight: Booking[];
  timeOff: Exception[];
  availability: Availability[];
}

export async function readAgenda(tx: Tx, query: AgendaQuery): Promise<Agenda> {
  const shown = ({ barberId }: { barberId: string | null }): boolean =>
    barberId === null || barberId === (query.barberId ?? barberId);
  const [bookings, overnight, exceptions, availability] = await Promise.all([
    bookingsOn(tx, query),
    selectBookings(
      tx,
      `WHERE a.start >= ?1 - ${DAY} AND a.start < ?1 AND a.end > ?1 AND a.status <> 'cancelled' ORDER BY a.start`,
      [at(query.from)],
    ),
    exceptionsOn(tx, query),
    readAvailability(tx, query),
  ]);
  return {
    bookings: bookings.filter(shown),
    overnight: overnight.filter(shown),
    timeOff: exceptions.filter((exception) => exception.kind === 'off' && shown(exception)),
    availability,
  };
}

/** How full each day is, from 0 to 1. Null for a closed day. */
export async function readFullness(tx: Tx, query: AgendaQuery): Promise<(number | null)[]> {
  const days = await readAvailability(tx, query);
  return daysIn(query).map((day) => fullness(days.filter((own) => own.day === day)));
}
