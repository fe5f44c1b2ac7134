import type { Booking } from './model';
import { dayOf, timeOf, weekdayOf, type Day, type TimeOfDay, type Weekday } from './time';

/** What a client usually books. */
export interface Usual {
  serviceIds: string[];
  barberId: string;
  weekday: Weekday;
  time: TimeOfDay;
}

type Visit = Pick<Booking, 'barberId' | 'start' | 'lines'>;

/** The item whose key occurs most. Ties go to the earliest in the list. */
function commonest<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | number,
): Item | undefined {
  const keys = items.map(keyOf);
  const counts = keys.map((key) => keys.filter((other) => other === key).length);
  return items[counts.indexOf(Math.max(...counts))];
}

/** From a handful of recent visits, newest first. */
export function usualOf(visits: readonly Visit[]): Usual | null {
  const [latest] = visits;
  if (!latest) return null;
  const orders = visits
    .map(({ lines }) => lines.map((line) => line.serviceId))
    .filter((ids) => ids.length > 0);
  const typical = (keyOf: (visit: Visit) => string | number): Visit =>
    commonest(visits, keyOf) ?? latest;
  return {
    serviceIds: commonest(orders, (ids) => [...ids].sort().join()) ?? [],
    barberId: typical((visit) => visit.barberId).barberId,
    weekday: weekdayOf(dayOf(typical((visit) => weekdayOf(dayOf(visit.start))).start)),
    time: timeOf(typical((visit) => Math.floor(timeOf(visit.start) / 60)).start),
  };
}

/** The median gap in days between visits, or null with visits on fewer than three days. */
export function rhythmOf(visitDays: readonly Day[]): number | null {
  const days = [...new Set(visitDays)].sort((a, b) => a - b);
  if (days.length < 3) return null;
  const gaps = days
    .slice(1)
    .map((day, index) => day - (days[index] ?? day))
    .sort((a, b) => a - b);
  const middle = (gaps.length - 1) / 2;
  return ((gaps[Math.floor(middle)] ?? 0) + (gaps[Math.ceil(middle)] ?? 0)) / 2;
}

const USUAL_RHYTHM_DAYS = 28;

/** Whole weeks from a visit to the next: the client's rhythm, or more if that would already be past. */
export function weeksUntilNext(visit: Day, rhythmDays: number | null, today: Day): number {
  return Math.max(
    1,
    Math.round((rhythmDays ?? USUAL_RHYTHM_DAYS) / 7),
    Math.floor((today - visit) / 7) + 1,
  );
}
