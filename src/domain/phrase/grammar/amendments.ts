import { partsOf } from '../../time';
import { dayOfMonthFrom, weekdayFrom } from '../calendar';
import type { PartOfDay } from '../languages/table';
import { rule, type Calendar, type Rule } from '../rules';
import type { DateSaid, TimeSaid } from '../terms';
import { dateIn } from './dates';

// What a second date would earn after a correction, which one date must make up for.
const SECOND_DATE = 3;

const movedTo = (time: TimeSaid, part: PartOfDay): TimeSaid | false =>
  time.part !== undefined && { ...time, part };

const weekAfter = ({ today }: Calendar, weekday: number, again = weekday): DateSaid | false =>
  again === weekday && { day: weekdayFrom(today, weekday) + 7 };

/** Corrections that say only the piece that changes, and so make no date or time of their own. */
export const AMENDMENT_RULES: Rule[] = [
  // no, sorry
  rule('correction', ['correction', 'correction'], ([cue]) => cue),

  // at five, no, half past; a las cinco, no, y media
  rule(
    'time',
    ['time', 'correction', 'plus?', 'minutes', 'past?'],
    ([time, , plus, { value }, past]) => (plus ?? past) !== undefined && { ...time, minute: value },
  ),
  rule('time', ['time', 'correction', 'minus', 'minutes'], ([time, , , { value }]) => ({
    ...time,
    minute: -value,
  })),
  // 7 am, sorry, pm; 7 in the morning, no, in the evening
  rule('time', ['time', 'correction', 'meridiem'], ([time, , part]) => movedTo(time, part)),
  rule('time', ['time', 'correction', 'dayPart'], ([time, , part]) => movedTo(time, part)),

  // the 5th of June, no, July
  rule(
    'date',
    ['date', 'correction', 'of?', 'month'],
    ([{ day, by }, , , month], calendar) =>
      by === 'month' && dateIn(month, partsOf(day).date, calendar),
  ),
  // el 20, perdón, 21
  rule(
    'date',
    ['date', 'correction', 'dayOfMonth'],
    ([{ by }, , { value }], { today }) =>
      by === 'dayOfMonth' && { day: dayOfMonthFrom(today, value), by },
  ),
  // this Friday, no, next Friday
  rule(
    'date',
    ['this', 'weekday', 'correction', 'the?', 'next', 'weekday?'],
    ([, weekday, , , , again], calendar) => weekAfter(calendar, weekday, again),
    SECOND_DATE,
  ),
  // not this Friday but the next, where "not" must not rule out the whole
  rule(
    'date',
    ['not', 'this', 'weekday', 'correction?', 'the?', 'next', 'weekday?'],
    ([, , weekday, , , , again], calendar) => weekAfter(calendar, weekday, again),
    SECOND_DATE + 1,
  ),
];
