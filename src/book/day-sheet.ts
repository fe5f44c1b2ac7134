import type { Booking } from '../domain/model';
import { subtract, type Span } from '../domain/spans';
import { dayOf, daysIn, type Day, type DayRange } from '../domain/time';
import { readAvailability } from './availability';
import { bookingsOn } from './bookings';
import type { Tx } from './tx';

/** All that leaves the phone about an appointment: no phone, note, rating or price. */
interface Job extends Span {
  client: { name: string; deleted: boolean } | null;
  lines: { name: string }[];
}

export interface SheetDay {
  day: Day;
  working: boolean;
  jobs: Job[];
  /** Time off within the day's hours, without its reason. */
  away: Span[];
}

// People save contacts as "Ana 07700 900123", or under the bare number.
const PHONE_IN_NAME = /[+(]*\d(?:[\s().-]*\d){5,}\)?/g;

const jobOf = ({ start, end, client, lines }: Booking): Job => ({
  start,
  end,
  client: client && {
    name: client.name.replace(PHONE_IN_NAME, '…'),
    deleted: client.deleted,
  },
  lines: lines.map(({ name }) => ({ name })),
});

export async function readDaySheet(
  tx: Tx,
  query: DayRange & { barberId: string },
): Promise<SheetDay[]> {
  const hours = await readAvailability(tx, query);
  const jobs = (await bookingsOn(tx, query))
    .filter(({ barberId }) => barberId === query.barberId)
    .filter(({ status }) => status === 'booked' || status === 'done')
    .map(jobOf);
  return daysIn(query).map((day) => {
    const { shifts = [], open = [] } = hours.find((own) => own.day === day) ?? {};
    const working = open.length > 0;
    return {
      day,
      working,
      jobs: jobs.filter(({ start }) => dayOf(start) === day),
      away: working ? subtract(shifts, open) : [],
    };
  });
}
