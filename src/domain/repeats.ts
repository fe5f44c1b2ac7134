import { DAY, dayFrom, dayOf, partsOf, type Day, type WallTime } from './time';

export type Repeat = { everyWeeks: number } & ({ count: number } | { until: Day });

/** The last day that a repeat may reach: two years on from today, or from its start if that is past. */
function repeatHorizon(start: WallTime, today: Day): Day {
  const { year, month, date } = partsOf(Math.min(today, dayOf(start)));
  return dayFrom(year + 2, month, date);
}

/** Every start, the first included, or why there can be none. */
export function repeatStarts(
  start: WallTime,
  repeat: Repeat,
  today: Day,
): WallTime[] | 'invalid' | 'endsBeforeStart' | 'repeatTooFar' {
  const step = repeat.everyWeeks * 7;
  if ('until' in repeat && repeat.until < dayOf(start)) return 'endsBeforeStart';
  const count =
    'count' in repeat ? repeat.count : Math.floor((repeat.until - dayOf(start)) / step) + 1;
  if (![repeat.everyWeeks, count].every((value) => Number.isInteger(value) && value >= 1))
    return 'invalid';
  if (dayOf(start) + (count - 1) * step > repeatHorizon(start, today)) return 'repeatTooFar';
  return Array.from({ length: count }, (_, index) => start + index * step * DAY);
}
