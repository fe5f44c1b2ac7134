import { dayOf, timeOf, type WallTime } from '../../time';
import type { PartOfDay } from '../languages/table';
import { LOSES_TIES, RELUCTANT, rule, WINS_TIES, type Calendar, type Rule } from '../rules';
import type { TimeSaid, Values } from '../terms';

const sure = (time: TimeSaid): TimeSaid => ({ ...time, unsure: false });

const during = (time: TimeSaid, part: PartOfDay): TimeSaid =>
  sure({ ...time, part: time.part ?? part });

const withMinutes = (time: TimeSaid, minute: number): TimeSaid | false =>
  time.minute === 0 && sure({ ...time, minute });

function clockAt(wall: WallTime): TimeSaid {
  const time = timeOf(wall);
  return { hour: Math.floor(time / 60), minute: time % 60, exact: true, day: dayOf(wall) };
}

const fromNow = (
  { minutes, days, months }: Values['length'],
  { now }: Calendar,
): TimeSaid | false => days + months === 0 && clockAt(now + minutes);

/** A booking starts at the first of two times, which shares the second's "pm" if it can. */
const firstOf = (first: TimeSaid, second: TimeSaid): TimeSaid => ({
  ...first,
  part: first.part ?? (first.hour % 12 <= second.hour % 12 ? second.part : undefined),
  unsure: first.unsure && second.unsure,
});

export const TIME_RULES: Rule[] = [
  rule(
    'hour',
    ['number'],
    ([{ value, digits }]) =>
      value <= 24 &&
      digits <= 2 && { hour: value, minute: 0, exact: digits === 2 && value < 10, unsure: true },
  ),
  // oh nine
  rule(
    'hour',
    ['zero', 'cardinal'],
    ([, hour]) => hour > 5 && hour < 10 && { hour, minute: 0, exact: true, unsure: true },
  ),
  rule('hour', ['twelve'], ([part]) => ({ hour: 12, minute: 0, part })),

  rule(
    'minutes',
    ['number'],
    ([number]) =>
      number.value < 60 &&
      (number.digits === 2 || number.value >= 10 || number.value === 5) &&
      number,
  ),
  // three minutes, oh five, a quarter
  rule(
    'minutes',
    ['number', 'unit'],
    ([number, unit]) => unit === 'minute' && number.value < 60 && number,
  ),
  rule('minutes', ['zero', 'number'], ([, { value }]) => value < 10 && { value, digits: 2 }),
  rule('minutes', ['fraction'], ([value]) => ({ value, digits: 0 })),

  rule('time', ['hour'], ([hour]) => hour),
  // 1030
  rule('time', ['number'], ([{ value, digits }]) => {
    const [hour, minute] = [Math.floor(value / 100), value % 100];
    const fits = (digits === 3 || digits === 4) && hour < 24 && minute < 60;
    return fits && { hour, minute, exact: digits === 4 && hour < 10, unsure: true };
  }),
  // 10:30 and 10.30, though 22.04 and 10-30 are more likely dates
  rule(
    'time',
    ['hour', 'sign', 'minutes'],
    ([hour, sign, { value, digits }]) => {
      const fits = digits === 2 && sign !== '/' && (sign !== '-' || value % 15 === 0);
      return (
        fits && { ...hour, minute: value, unsure: sign === '-' || (sign === '.' && value % 5 > 0) }
      );
    },
    WINS_TIES,
  ),
  // 10:30:00
  rule(
    'time',
    ['hour', 'sign', 'minutes', 'sign', 'minutes'],
    ([hour, first, { value }, second]) => first + second === '::' && withMinutes(hour, value),
  ),
  // ten thirty, 14h30
  rule(
    'time',
    ['hour', 'oclock?', 'minutes'],
    ([hour, , { value, digits, pause }]) => digits !== 1 && !pause && withMinutes(hour, value),
  ),
  // cinco y media, cinco menos cuarto
  rule('time', ['time', 'plus', 'minutes'], ([time, , { value }]) => withMinutes(time, value)),
  rule('time', ['time', 'minus', 'minutes'], ([time, , { value }]) => withMinutes(time, -value)),
  // ten past five, ten to five, half five
  rule('time', ['minutes', 'past', 'time'], ([{ value }, , time]) => withMinutes(time, value)),
  rule(
    'time',
    ['length', 'past', 'time'],
    ([{ minutes }, , time]) => minutes > 0 && withMinutes(time, minutes),
    WINS_TIES,
  ),
  rule(
    'time',
    ['minutes', 'to', 'time'],
    ([{ value }, , time]) => value < 30 && sure({ ...time, minute: time.minute - value }),
  ),
  rule(
    'time',
    ['fraction', 'hour'],
    ([minutes, hour]) => minutes === 30 && withMinutes(hour, 30),
    RELUCTANT,
  ),

  rule('time', ['at', 'time'], ([, time]) => sure(time)),
  rule('time', ['time', 'oclock'], ([time]) => sure(time)),
  rule('time', ['time', 'meridiem'], ([time, part]) => ({ ...during(time, part), meridiem: true })),
  // five in the afternoon, in the afternoon at five
  rule('dayPart', ['during', 'part'], ([, part]) => part),
  rule('time', ['time', 'during?', 'part'], ([time, , part]) => during(time, part)),
  rule('time', ['during?', 'part', 'time'], ([, part, time]) => during(time, part), LOSES_TIES),

  rule('time', ['now'], (_, { now }) => ({ ...clockAt(now), unsure: true }), LOSES_TIES),
  // in half an hour, two hours from now
  rule('time', ['in', 'length'], ([, length], calendar) => fromNow(length, calendar), WINS_TIES),
  rule('time', ['length', 'later'], ([length], calendar) => fromNow(length, calendar)),

  // 3 or 4 pm, 3-4 pm, from ten to eleven
  rule('time', ['time', 'or', 'time'], ([first, , second]) => firstOf(first, second), LOSES_TIES),
  rule(
    'time',
    ['time', 'sign', 'time'],
    ([first, sign, second]) => sign === '-' && firstOf(first, second),
    LOSES_TIES,
  ),
  rule(
    'time',
    ['between', 'time', 'until', 'time'],
    ([, first, , second]) => sure(firstOf(first, second)),
    RELUCTANT,
  ),
];
