import { oncePerTime, type Slot } from './availability';
import { rhythmOf, type Usual } from './habits';
import { dayOf, timeOf, weekdayOf, type Day } from './time';

export interface Lateness {
  rhythmDays: number;
  daysLate: number;
  /** Away so long that they have probably gone elsewhere. */
  drifted: boolean;
}

const DRIFTED_AFTER = { missedVisits: 3, days: 90 };

/** Null unless the client has a rhythm and has outstayed it. */
export function latenessOf(visitDays: readonly Day[], lastDay: Day, today: Day): Lateness | null {
  const rhythmDays = rhythmOf(visitDays);
  const away = today - lastDay;
  if (rhythmDays === null || away <= rhythmDays) return null;
  return {
    rhythmDays,
    daysLate: Math.ceil(away - rhythmDays),
    drifted: away > Math.max(DRIFTED_AFTER.missedVisits * rhythmDays, DRIFTED_AFTER.days),
  };
}

const OFFERED = 3;

// Being one weekday off, or three days later, is as bad as being an hour off.
const PER_WEEKDAY_MIN = 60;
const PER_DAY_MIN = 20;

/** Three slots close to the usual weekday and hour, on different days where possible, in order of time. */
export function slotsNearHabit(
  slots: readonly Slot[],
  usual: Pick<Usual, 'weekday' | 'time'>,
): Slot[] {
  const ranked = oncePerTime(slots)
    .map((slot) => {
      const day = dayOf(slot.start);
      const apart = Math.abs(weekdayOf(day) - usual.weekday);
      const cost =
        Math.abs(timeOf(slot.start) - usual.time) +
        Math.min(apart, 7 - apart) * PER_WEEKDAY_MIN +
        day * PER_DAY_MIN;
      return { slot, day, cost };
    })
    .sort((a, b) => a.cost - b.cost);
  const days = new Set<Day>();
  const bestOfEachDay = ranked.filter(({ day }) => !days.has(day) && days.add(day));
  return [...new Set([...bestOfEachDay, ...ranked])]
    .slice(0, OFFERED)
    .map(({ slot }) => slot)
    .sort((a, b) => a.start - b.start);
}
