import {
  dayOf,
  partsOf,
  startOfMonth,
  type Day,
  type DayRange,
  type WallTime,
} from '../domain/time';
import { capitalised, type Format } from './format';

/**
 * One line a day, as in "Tue 14: 10:00, 10:30", from slots in order of time. The month is named
 * when `range` crosses one, so give it from today.
 */
export function freeTimesText(
  slots: readonly { start: WallTime }[],
  range: DayRange,
  format: Format,
): string {
  const byDay = new Map<Day, Set<WallTime>>();
  for (const { start } of slots)
    byDay.set(dayOf(start), (byDay.get(dayOf(start)) ?? new Set<WallTime>()).add(start));
  const oneMonth = startOfMonth(range.from) === startOfMonth(range.to);
  return Array.from(byDay, ([day, starts]) => {
    const date = oneMonth ? partsOf(day).date : format.day(day, 'dayMonth');
    const label = `${format.day(day, 'weekdayShort')} ${date}`.replace(/\./g, '');
    return `${capitalised(label)}: ${Array.from(starts, format.time).join(', ')}`;
  }).join('\n');
}
