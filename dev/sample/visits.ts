import { shiftsOn } from '../../src/domain/hours';
import type { Day, WallTime } from '../../src/domain/time';
import type { Random } from './random';
import type { Size } from './sizes';
import { DEMAND, MENU, WEEK } from './trade';

export interface Visit {
  start: WallTime;
  barber: number;
  order: number[];
}

const DAYS_AHEAD = 10;

const chairTime = (order: number[]): number =>
  order.reduce(
    (sum, index) => sum + (MENU[index]?.durationMin ?? 0) + (MENU[index]?.cleanupMin ?? 0),
    0,
  );

/** Fills the chairs from next week backwards, so books of any length share their recent days. Oldest first. */
export function planVisits(size: Size, today: Day, random: Random): Visit[] {
  const visits: Visit[] = [];
  for (
    let day = today + DAYS_AHEAD;
    day >= today - size.daysBack && visits.length < size.appointments;
    day--
  ) {
    const load = day < today ? size.load : 0.72 - 0.05 * (day - today);
    for (let barber = 0; barber < size.barbers; barber++) {
      for (const shift of shiftsOn(WEEK, day)) {
        for (let start = shift.start; start < shift.end;) {
          const order = random.pick(DEMAND);
          const booked = random.chance(load) && start + chairTime(order) <= shift.end;
          if (booked) visits.push({ start, barber, order });
          start += booked ? chairTime(order) : 30;
        }
      }
    }
  }
  return visits.slice(0, size.appointments).sort((a, b) => a.start - b.start);
}
